import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { DEFAULT_LIMITS } from './config/limits';
import type { ApiOptions } from './config/options';
import type { Context } from './context';
import { createApp } from './createApp';
import { Accounts } from './services/accounts';
import { Broadcasts } from './services/broadcasts';
import { Crowds } from './services/crowds';
import { openDatabase } from './services/database';
import { listenForChanges } from './services/doorbell';
import { removeExpired } from './services/expiry';
import { repeat } from './services/repeat';
import { acceptSockets } from './websocket/acceptSockets';
import { Rooms } from './websocket/rooms';

const EXPIRY_INTERVAL_MS = 10 * 60_000;
const LAST_REQUESTS_MS = 5000;
/** Room for a grandstand that scans the code all at once. */
const CONNECTION_BACKLOG = 4096;

export interface RunningApi {
    port: number;
    /** Stops taking connections, tells sockets to come back, and lets requests in progress finish. */
    stop: () => Promise<void>;
}

async function closeServer(server: Server): Promise<void> {
    const impatience = setTimeout(() => server.closeAllConnections(), LAST_REQUESTS_MS);
    await new Promise((resolve) => server.close(resolve));
    clearTimeout(impatience);
}

export async function startApi(options: ApiOptions): Promise<RunningApi> {
    const { databaseUrl, host, log, trustedProxies = 0 } = options;
    const pool = await openDatabase(databaseUrl, log);
    const server = createServer().listen({ host, port: options.port, backlog: CONNECTION_BACKLOG });
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;

    const limits = { ...DEFAULT_LIMITS, ...options.limits };
    const accounts = new Accounts(pool, options.verifyIdToken, options.sessionSecret);
    const broadcasts = new Broadcasts(pool, limits);
    const crowds = new Crowds(pool);
    const rooms = new Rooms(broadcasts, crowds, log);
    const publicUrl = options.publicUrl ?? `http://${host}:${port}`;
    const context: Context = { pool, accounts, broadcasts, rooms, limits, publicUrl, trustedProxies, log };

    server.on('request', createApp(context, options));
    const stops = [
        () => closeServer(server),
        acceptSockets(server, context),
        listenForChanges(databaseUrl, log, {
            onRing: (broadcastId, revision) => rooms.catchUp(broadcastId, revision),
            onListening: () => rooms.catchUpAll(),
        }),
        repeat('crowds', limits.crowdIntervalMs, log, () => rooms.countCrowds()),
        repeat('expiry', EXPIRY_INTERVAL_MS, log, () => removeExpired(pool)),
    ];

    return {
        port,
        stop: async () => {
            await Promise.all(stops.map((stop) => stop()));
            // With no database, the reports lapse by themselves.
            await crowds.withdraw().catch(() => undefined);
            await pool.end();
        },
    };
}

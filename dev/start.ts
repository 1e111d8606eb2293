import { once } from 'node:events';
import { createServer } from 'node:net';
import { parseArgs } from 'node:util';
import type { RunningApi } from '@rosinbook/api';
import { lanNetwork } from 'lan-network';
import { apiUrlBeside } from './api/address';
import { prepareDevDatabase } from './api/database';
import { startDevApi } from './api/devApi';
import { spawnPageBuild } from './api/page';
import { spawnExpo } from './expo';

const USAGE = 'Usage: npm run dev -- [--demo] [--lan] [--port 8081]. The API listens on the next port.';
const MIN_PORT = 1024;
const MAX_PORT = 65_534;

interface DevOptions {
    demo?: boolean;
    lan?: boolean;
    port: number;
}

function parseOptions(): DevOptions {
    const { values } = parseArgs({
        options: { demo: { type: 'boolean' }, lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
    });
    const port = Number(values.port);
    if (!Number.isInteger(port) || port < MIN_PORT || port > MAX_PORT)
        throw new Error(`--port must be an integer from ${MIN_PORT} to ${MAX_PORT}, got "${values.port}".`);
    return { ...values, port };
}

/** Expo would offer another port, and the app would then look for the API on the wrong one. */
async function assertPortIsFree(port: number): Promise<void> {
    const server = createServer().listen(port, 'localhost');
    await once(server, 'listening').catch(() => {
        throw new Error(`Port ${port} is in use.`);
    });
    await once(server.close(), 'close');
}

/** The app runs without the API, so a failure only prints one line. */
async function startLiveSharing(appUrl: string, { lan, port }: DevOptions): Promise<RunningApi | undefined> {
    const publicUrl = apiUrlBeside(appUrl);
    const databaseUrl = await prepareDevDatabase().catch((error: Error) => console.log(error.message));
    if (!databaseUrl) return undefined;
    try {
        const api = await startDevApi({
            databaseUrl,
            publicUrl,
            host: lan ? '0.0.0.0' : '127.0.0.1',
            port: Number(new URL(publicUrl).port),
            appOrigins: [appUrl, `http://localhost:${port}`, `http://127.0.0.1:${port}`],
        });
        console.log(`API and spectator page: ${publicUrl}`);
        return api;
    } catch (error) {
        console.log(`Live sharing is off, because the API did not start: ${error instanceof Error ? error.message : error}`);
        return undefined;
    }
}

async function runDevServers(): Promise<void> {
    const options = parseOptions();
    const { demo, lan, port } = options;
    await assertPortIsFree(port);
    const appHost = `${lan ? (await lanNetwork()).address : 'localhost'}:${port}`;
    console.log(`App${demo ? ', with the demo season' : ''}: http://${appHost}`);
    if (lan) console.log(`App in Expo Go: exp://${appHost}`);
    const api = await startLiveSharing(`http://${appHost}`, options);

    process.env.EXPO_PUBLIC_DEMO = demo ? '1' : '';
    const expoProcess = spawnExpo(__dirname, ['start', '--web', lan ? '--lan' : '--localhost', '--port', String(port)]);
    const pageBuildProcess = api && spawnPageBuild('--watch');
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => expoProcess.kill());

    const [exitCode] = await once(expoProcess, 'exit');
    pageBuildProcess?.kill();
    await api?.stop();
    process.exitCode = exitCode ?? 0;
}

runDevServers().catch((error: Error) => {
    console.error(`${error.message}\n${USAGE}`);
    process.exitCode = 1;
});

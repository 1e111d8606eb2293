import type { Cancel } from '@rosinbook/shared/protocol';
import pg from 'pg';
import type { Logger } from 'pino';
import { connectionOptions } from './database';
import { describeError } from './logs';
import { after } from './timers';

const RETRY_MS = 500;

interface DoorbellHandlers {
    onRing: (broadcastId: string, revision: number) => void;
    /** Rings are lost while nobody listens, so this is the moment to catch up from the tables. */
    onListening: () => void;
}

/** Listens for changed broadcasts on a connection of its own, until the returned function is called. */
export function listenForChanges(databaseUrl: string, log: Logger, { onRing, onListening }: DoorbellHandlers): () => Promise<void> {
    let current: pg.Client | undefined;
    let cancelRetry: Cancel | undefined;

    function listen(): void {
        const client = new pg.Client(connectionOptions(databaseUrl));
        current = client;

        function lose(error: unknown): void {
            if (current !== client) return;
            log.warn(describeError(error), 'Lost the database listener');
            current = undefined;
            void client.end();
            cancelRetry = after(RETRY_MS, listen);
        }

        client.on('error', lose);
        client.on('notification', ({ payload = '' }) => {
            const [broadcastId = '', revision] = payload.split(' ');
            onRing(broadcastId, Number(revision));
        });
        client
            .connect()
            .then(() => client.query('LISTEN broadcast_changed'))
            .then(onListening, lose);
    }

    listen();

    return async () => {
        const client = current;
        current = undefined;
        cancelRetry?.();
        await client?.end();
    };
}

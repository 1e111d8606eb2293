import { runner } from 'node-pg-migrate';
import pg from 'pg';
import type { Logger } from 'pino';
import { MIGRATIONS_DIR } from '../paths';
import { describeError } from './logs';

const TIMEOUT_MS = 5000;

export const connectionOptions = (databaseUrl: string): pg.ClientConfig => ({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: TIMEOUT_MS,
});

/** Migrates, waiting for any other process that is doing so, and opens the pool. */
export async function openDatabase(databaseUrl: string, log: Logger): Promise<pg.Pool> {
    const migrator = new pg.Client(connectionOptions(databaseUrl));
    await migrator.connect().catch((error: unknown) => {
        throw new Error(`PostgreSQL did not accept a connection at DATABASE_URL (${describeError(error).error}).`);
    });
    try {
        const applied = await runner({
            dbClient: migrator,
            dir: MIGRATIONS_DIR,
            direction: 'up',
            migrationsTable: 'migrations',
            advisoryLockMode: 'wait',
            log: (message) => log.debug(message),
        });
        for (const { name } of applied) log.info({ migration: name }, 'Migrated');
    } finally {
        await migrator.end();
    }

    const pool = new pg.Pool({ ...connectionOptions(databaseUrl), statement_timeout: TIMEOUT_MS, query_timeout: 2 * TIMEOUT_MS });
    pool.on('error', (error) => log.warn(describeError(error), 'Lost an idle database connection'));
    // A connection lost while checked out also fails its query, which reports it. With no listener the process would end.
    pool.on('connect', (client) => client.on('error', () => undefined));
    return pool;
}

export async function inTransaction<Result>(pool: pg.Pool, work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> {
    const client = await pool.connect();
    try {
        await client.query('BEGIN');
        const result = await work(client);
        await client.query('COMMIT');
        client.release();
        return result;
    } catch (error) {
        // Closing the connection rolls back, whatever state it is in.
        client.release(true);
        throw error;
    }
}

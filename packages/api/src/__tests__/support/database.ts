import { randomBytes } from 'node:crypto';
import pg from 'pg';

export async function query(url: string, sql: string, values: unknown[] = []) {
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
    await client.connect();
    return (await client.query(sql, values).finally(() => client.end())).rows;
}

/** A database of a test file's own, on the server that DATABASE_URL names. */
export async function createDatabase() {
    const server = process.env.DATABASE_URL ?? '';
    const name = `rosinbook_test_${randomBytes(6).toString('hex')}`;
    await query(server, `CREATE DATABASE ${name}`);
    const url = Object.assign(new URL(server), { pathname: name }).href;
    const sessions = "FROM pg_stat_activity WHERE datname = $1 AND backend_type = 'client backend'";
    return {
        url,
        query: (sql: string, values?: unknown[]) => query(url, sql, values),
        listeners: async () =>
            (await query(server, `SELECT ${sessions} AND query LIKE 'LISTEN%' AND state = 'idle'`, [name])).length,
        cutConnections: () => query(server, `SELECT pg_terminate_backend(pid) ${sessions}`, [name]),
        allowConnections: (allowed: boolean) => query(server, `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${allowed}`),
        drop: () => query(server, `DROP DATABASE ${name}`),
    };
}

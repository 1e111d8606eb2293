import { randomBytes } from 'node:crypto';
import pg from 'pg';

const LOCAL_DATABASE_URL = 'postgres://rosinbook:rosinbook@127.0.0.1:5432/rosinbook_dev';
const NO_SUCH_DATABASE = '3D000';

export const databaseUrl = process.env.DATABASE_URL || LOCAL_DATABASE_URL;

const urlOfDatabase = (name: string): string => Object.assign(new URL(databaseUrl), { pathname: name }).href;

async function run(url: string, sql: string): Promise<void> {
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
    await client.connect();
    await client.query(sql).finally(() => client.end());
}

/** Creates the dev database if it is missing. Rejects with one line that says what is needed. */
export async function ensureDatabase(): Promise<void> {
    const { host, pathname, username } = new URL(databaseUrl);
    try {
        await run(databaseUrl, 'SELECT 1').catch((error: unknown) => {
            if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
            return run(urlOfDatabase('postgres'), `CREATE DATABASE ${pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))}`);
        });
    } catch (error) {
        const reason = error instanceof pg.DatabaseError ? error.message : 'no answer';
        throw new Error(
            `Live sharing needs PostgreSQL at ${host} with a role "${username}" that may create databases, or another DATABASE_URL (${reason}).`
        );
    }
}

export interface ScratchDatabase {
    url: string;
    drop: () => Promise<void>;
}

/** An empty database on the same server, for one run of the browser tests or a benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
    const name = `rosinbook_scratch_${randomBytes(6).toString('hex')}`;
    await ensureDatabase();
    await run(databaseUrl, `CREATE DATABASE ${name}`);
    return { url: urlOfDatabase(name), drop: () => run(databaseUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

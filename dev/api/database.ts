import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DATABASE_NAME = 'rosinbook_dev';
const DATABASE_NOT_FOUND_CODE = '3D000';
const CONNECTION_TIMEOUT_MS = 5000;
/** The defaults of Linux packages, and of Homebrew and Postgres.app. */
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const CREATE_ROLE_SQL = "CREATE ROLE rosinbook LOGIN CREATEDB PASSWORD 'rosinbook'";

const replaceDatabaseName = (url: string, name: string): string => Object.assign(new URL(url), { pathname: name }).href;

async function runSql(url: string, sql: string): Promise<void> {
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    try {
        await client.connect();
        await client.query(sql);
    } finally {
        await client.end();
    }
}

async function createDatabaseIfMissing(url: string): Promise<void> {
    try {
        await runSql(url, 'SELECT 1');
    } catch (error) {
        if (!(error instanceof pg.DatabaseError) || error.code !== DATABASE_NOT_FOUND_CODE) throw error;
        const name = decodeURIComponent(new URL(url).pathname.slice(1));
        await runSql(replaceDatabaseName(url, 'postgres'), `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
    }
}

async function prepareConfiguredDatabase(url: string): Promise<string> {
    if (!/^postgres(ql)?:\/\//.test(url) || !URL.canParse(url))
        throw new Error('Live sharing needs DATABASE_URL in the form postgres://user:password@host:port/database.');
    try {
        await createDatabaseIfMissing(url);
        return url;
    } catch (error) {
        const reason = error instanceof pg.DatabaseError ? error.message : 'connection failed';
        throw new Error(
            `Live sharing needs PostgreSQL at DATABASE_URL (${new URL(url).host}) and a role with CREATEDB: ${reason}.`
        );
    }
}

/** The development role, then the operating system's user over the Unix socket, as `psql` connects by default. */
function listLocalUrls(port: string): string[] {
    const urls = [`postgres://rosinbook:rosinbook@127.0.0.1:${port}/${DATABASE_NAME}`];
    const socketDirectory = SOCKET_DIRECTORIES.find((directory) => existsSync(`${directory}/.s.PGSQL.${port}`));
    if (socketDirectory) {
        const username = encodeURIComponent(userInfo().username);
        urls.push(`postgres://${username}@localhost:${port}/${DATABASE_NAME}?host=${socketDirectory}`);
    }
    return urls;
}

async function prepareLocalDatabase(port: string): Promise<string> {
    let isServerRunning = false;
    for (const url of listLocalUrls(port)) {
        try {
            await createDatabaseIfMissing(url);
            return url;
        } catch (error) {
            if (error instanceof pg.DatabaseError) isServerRunning = true;
        }
    }
    const psqlCommand = process.platform === 'linux' ? 'sudo -u postgres psql' : 'psql -U postgres';
    throw new Error(
        isServerRunning
            ? `Live sharing needs a PostgreSQL role. Set DATABASE_URL, or run once: ${psqlCommand} -p ${port} -c "${CREATE_ROLE_SQL}"`
            : `Live sharing needs PostgreSQL: start it on 127.0.0.1:${port}, or set DATABASE_URL.`
    );
}

/** Resolves to the URL of the development database, creating it if necessary. Rejects with a one-line instruction. */
export function prepareDevDatabase(): Promise<string> {
    const configuredUrl = process.env.DATABASE_URL;
    return configuredUrl ? prepareConfiguredDatabase(configuredUrl) : prepareLocalDatabase(process.env.PGPORT || '5432');
}

interface ScratchDatabase {
    url: string;
    drop: () => Promise<void>;
}

/** An empty database on the same server, for one run of the browser tests or a benchmark. */
export async function createScratchDatabase(): Promise<ScratchDatabase> {
    const name = `rosinbook_scratch_${randomBytes(6).toString('hex')}`;
    const devUrl = await prepareDevDatabase();
    await runSql(devUrl, `CREATE DATABASE ${name}`);
    // Without FORCE, which an ordinary role may not use while an autovacuum worker is connected.
    return { url: replaceDatabaseName(devUrl, name), drop: () => runSql(devUrl, `DROP DATABASE ${name}`) };
}

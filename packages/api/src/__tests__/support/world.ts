import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { after, afterEach } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { startApi, type ApiOptions } from '../..';
import { createDatabase } from './database';

const sessionSecret = randomBytes(32).toString('hex');
const cleanups: (() => unknown)[] = [];

export const database = await createDatabase();
export const afterTest = (cleanup: () => unknown) => cleanups.push(cleanup);

afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});
after(() => database.drop());

/** Retries an assertion until it holds. */
export async function eventually(assertion: () => unknown) {
    const deadline = Date.now() + 40_000;
    for (;;) {
        try {
            return await assertion();
        } catch (error) {
            if (Date.now() > deadline) throw error;
            await pause(10);
        }
    }
}

/** An API in this process. Unless given a verifier, it takes an ID token for its user's name. */
export async function serve(options: Partial<ApiOptions> = {}) {
    const logs: string[] = [];
    const api = await startApi({
        databaseUrl: database.url,
        host: '127.0.0.1',
        port: 0,
        sessionSecret,
        verifyIdToken: async (subject) => ({ subject, expiresAt: new Date() }),
        pageDir: fileURLToPath(new URL('page', import.meta.url)),
        log: pino({ level: 'debug' }, { write: (line) => logs.push(line) }),
        ...options,
        limits: { crowdIntervalMs: 30, ...options.limits },
    });
    afterTest(api.stop);
    return { url: `http://127.0.0.1:${api.port}`, logs };
}

/** The production entry point, in a process of its own. */
export function spawnProduction(env: NodeJS.ProcessEnv = {}) {
    const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(new URL('../../main.ts', import.meta.url))], {
        stdio: ['ignore', 'pipe', 'inherit'],
        env: {
            DATABASE_URL: database.url,
            PUBLIC_URL: 'https://live.example.test',
            SESSION_SECRET: sessionSecret,
            GOOGLE_CLIENT_ID: 'our-client',
            PORT: '0',
            ...env,
        },
    });
    const logs = [];
    createInterface(child.stdout).on('line', (line) => logs.push(JSON.parse(line)));
    const exited = once(child, 'close').then(([code]) => code);
    const kill = (signal: NodeJS.Signals) => (child.kill(signal), exited);
    afterTest(() => kill('SIGKILL'));
    const url = async () => `http://127.0.0.1:${await eventually(() => logs.find(({ msg }) => msg === 'Listening').port)}`;
    return { url, logs, exited, kill };
}

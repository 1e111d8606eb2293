import { once } from 'node:events';
import { parseArgs } from 'node:util';
import type { RunningApi } from '@rosinbook/api';
import { lanNetwork } from 'lan-network';
import { apiUrlBeside } from './api/address';
import { databaseUrl, ensureDatabase } from './api/database';
import { startDevApi } from './api/devApi';
import { spawnPageBuild } from './api/page';
import { spawnExpo } from './expo';

const { demo, lan, port } = parseArgs({
    options: { demo: { type: 'boolean' }, lan: { type: 'boolean' }, port: { type: 'string', default: '8081' } },
}).values;

/** The app runs without it, so a failure is one line and no more. */
async function startLiveSharing(appUrl: string): Promise<RunningApi | undefined> {
    const publicUrl = apiUrlBeside(appUrl);
    try {
        await ensureDatabase();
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
        console.log(error instanceof Error ? error.message : error);
        return undefined;
    }
}

async function start(): Promise<void> {
    const appUrl = `http://${lan ? (await lanNetwork()).address : 'localhost'}:${port}`;
    console.log(`App${demo ? ', with the demo season' : ''}: ${appUrl}`);
    const api = await startLiveSharing(appUrl);

    process.env.EXPO_PUBLIC_DEMO = demo ? '1' : '';
    const app = spawnExpo(__dirname, ['start', '--web', lan ? '--lan' : '--localhost', '--port', port]);
    const page = api && spawnPageBuild('--watch');
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => app.kill());

    const [code] = await once(app, 'exit');
    page?.kill();
    await api?.stop();
    process.exitCode = code ?? 0;
}

void start();

import { once } from 'node:events';
import { apiUrlBeside } from '../api/address';
import { createScratchDatabase } from '../api/database';
import { spawnPageBuild } from '../api/page';
import { spawnApi } from '../api/spawnApi';
import { APP_URL } from './appBuild';

export async function buildPage(): Promise<void> {
    const [code] = await once(spawnPageBuild(), 'exit');
    if (code !== 0) throw new Error('The spectator page did not build.');
}

/** Serves the API and the built page beside the app, on a database of their own, until the returned function is called. */
export async function serveLiveSharing(): Promise<() => Promise<void>> {
    const publicUrl = apiUrlBeside(APP_URL);
    const database = await createScratchDatabase();
    const api = await spawnApi({
        databaseUrl: database.url,
        port: Number(new URL(publicUrl).port),
        publicUrl,
        appOrigins: [APP_URL],
    });
    return () => api.stop().then(database.drop);
}

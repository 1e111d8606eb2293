import express from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';
import path from 'node:path';
import { spawnExpo } from '../expo';

const PROJECT = path.join(__dirname, '..');
const OUTPUT = path.join(PROJECT, 'dist');

const APP_PORT = Number(process.env.APP_PORT ?? 4310);
export const APP_URL = `http://localhost:${APP_PORT}`;

/** A production build of the dev entry, for a browser. `SKIP_BUILD=1` reuses the last one. */
export async function buildApp(): Promise<void> {
    if (process.env.SKIP_BUILD) return;
    const [code] = await once(spawnExpo(PROJECT, ['export', '-p', 'web'], ['ignore', 'ignore', 'inherit']), 'exit');
    if (code !== 0) throw new Error('The app did not build.');
}

export async function serveApp(): Promise<Server> {
    const server = express()
        .use(express.static(OUTPUT))
        .use((_request, response) => response.sendFile('index.html', { root: OUTPUT }))
        .listen(APP_PORT, 'localhost');
    await once(server, 'listening');
    return server;
}

import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { ApiOptions } from '@rosinbook/api';

export type ProcessOptions = Pick<ApiOptions, 'databaseUrl' | 'port' | 'publicUrl' | 'appOrigins' | 'limits'>;

export interface ApiProcess {
    url: string;
    peakMemoryMb: () => Promise<number>;
    stop: () => Promise<unknown>;
}

/** The dev API in a process of its own, which ends with this one. */
export async function spawnApi(options: ProcessOptions): Promise<ApiProcess> {
    const env = { ...process.env, API_OPTIONS: JSON.stringify(options) };
    const child = fork(path.join(__dirname, 'serve.ts'), { execArgv: ['--import', 'tsx'], env });
    const exited = once(child, 'exit');
    const nextFigure = async (): Promise<number> => Number((await once(child, 'message'))[0]);
    const port = await Promise.race([nextFigure(), exited.then(() => undefined)]);
    if (!port) throw new Error('The API did not start.');

    return {
        url: `http://127.0.0.1:${port}`,
        peakMemoryMb: () => {
            child.send('memory');
            return nextFigure();
        },
        stop: () => {
            if (child.connected) child.disconnect();
            return exited;
        },
    };
}

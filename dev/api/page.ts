import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

const PROJECT = path.join(__dirname, '../../packages/web');
const VITE = path.join(path.dirname(require.resolve('vite/package.json')), 'bin/vite.js');

/** Builds the spectator page where the API looks for it. */
export const spawnPageBuild = (...flags: string[]): ChildProcess =>
    spawn(process.execPath, [VITE, 'build', '--logLevel', 'warn', ...flags], {
        cwd: PROJECT,
        stdio: ['ignore', 'inherit', 'inherit'],
    });

import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';

const CONTACT_NOTHING = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };

export function spawnExpo(project: string, args: string[], stdio: StdioOptions = 'inherit'): ChildProcess {
    return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
        cwd: project,
        stdio,
        env: { ...process.env, ...CONTACT_NOTHING },
    });
}

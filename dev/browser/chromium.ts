import type { LaunchOptions } from '@playwright/test';
import which from 'which';

// The headless shell has no browser UI to load, so it opens a context faster.
const COMMANDS = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function chromiumOptions(): LaunchOptions {
    const executablePath =
        process.env.CHROMIUM_PATH ?? COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
    if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');
    return {
        executablePath,
        args: [
            '--disable-gpu',
            '--disable-quic',
            '--no-first-run',
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
            '--font-render-hinting=none',
        ],
    };
}

export const VIEWPORTS = {
    tiny: { width: 320, height: 568 },
    small: { width: 360, height: 640 },
    phone: { width: 390, height: 844 },
    tablet: { width: 820, height: 1180 },
    desktop: { width: 1280, height: 800 },
};

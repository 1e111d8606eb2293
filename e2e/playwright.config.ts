import { defineConfig } from '@playwright/test';
import { APP_URL } from '../dev/browser/appBuild';
import { chromiumOptions, VIEWPORTS } from '../dev/browser/chromium';

export default defineConfig({
    globalSetup: './support/globalSetup.ts',
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        baseURL: APP_URL,
        viewport: VIEWPORTS.phone,
        hasTouch: true,
        locale: 'en-US',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: chromiumOptions(),
    },
});

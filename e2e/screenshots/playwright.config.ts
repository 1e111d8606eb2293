import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig({
    ...baseConfig,
    globalSetup: '../support/globalSetup.ts',
    testMatch: 'captureScenes.ts',
    timeout: 600_000,
    use: { ...baseConfig.use, screenshot: 'off' },
});

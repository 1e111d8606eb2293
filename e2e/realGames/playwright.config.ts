import { defineConfig } from '@playwright/test';
import everyday from '../playwright.config';

// Apart from `npm test`, since it needs a games file that is not in the repository.
export default defineConfig({ ...everyday, globalSetup: '../support/globalSetup.ts', testMatch: '*.check.ts' });

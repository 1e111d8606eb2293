import type { Page } from '@playwright/test';
import { storedEntries, type RecordSet } from '@rosinbook/shared/storage';
import { APP_URL } from './appBuild';

/** Puts records in the browser's storage, as if the app had saved them. */
export async function seedStorage(page: Page, records: Partial<RecordSet>): Promise<void> {
    // A page of the app's origin that does not start the app.
    await page.goto(`${APP_URL}/metadata.json`);
    await page.evaluate((entries) => {
        localStorage.clear();
        for (const [key, text] of entries) localStorage.setItem(`rosinbook/${key}`, text);
    }, storedEntries(records));
}

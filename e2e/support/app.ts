import { test as base, expect, type Locator, type Page } from '@playwright/test';
import type { RecordSet } from '@rosinbook/shared/storage';
import { seedStorage } from '../../dev/browser/seedStorage';
import { FOXES, FOXES_PLAYERS } from '../../dev/demo/foxes';

export { expect };

/** Every test also fails on an error that the app did not catch. */
export const test = base.extend({
    page: async ({ page }, use) => {
        const errors: string[] = [];
        page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
        await use(page);
        expect(errors).toEqual([]);
    },
});

/** Opens the app with the Foxes and their twelve players, and any other records given. */
export async function openApp(page: Page, path = '/', records: Partial<RecordSet> = {}) {
    await seedStorage(page, { team: [FOXES], player: FOXES_PLAYERS, ...records });
    await page.goto(path);
}

type Scope = Page | Locator;
type Name = string | RegExp;

const byRole = (role: Parameters<Page['getByRole']>[0]) => (scope: Scope, name: Name) =>
    scope.getByRole(role, { name, exact: true });

export const button = byRole('button');
export const tab = byRole('tab');
export const radio = byRole('radio');
export const checkbox = byRole('checkbox');
export const textbox = byRole('textbox');
export const dialog = byRole('dialog');

/** Text that the coach can see. Other tabs, and screens under this one, stay mounted. */
export function shown(page: Page, text: Name) {
    return page.getByText(text, { exact: true }).and(page.locator(':visible:not([aria-hidden="true"] *)'));
}

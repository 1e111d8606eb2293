import type { Page } from '@playwright/test';
import { button, radio } from './app';

export const table = (page: Page, name: string) => page.getByRole('table', { name, exact: true });

/** One row of a table, by column head. */
export async function readRow(page: Page, tableName: string, name: string) {
    const rows = table(page, tableName).getByRole('row');
    const row = rows.filter({ has: page.getByRole('rowheader', { name, exact: true }) });
    await row.waitFor();
    const heads = (await rows.first().getByRole('columnheader').allInnerTexts()).slice(1);
    const cells = await row.getByRole('cell').allInnerTexts();
    return Object.fromEntries(heads.map((head, index) => [head.split('\n')[0], cells[index]]));
}

export const figure = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const day = (page: Page, date: string) => page.getByRole('radio').and(page.getByTestId(`day-${date}`));

export async function pickTime(page: Page, field: 'Start' | 'End', ...choices: string[]) {
    await button(page, new RegExp(`^${field}: \\d`)).click();
    for (const choice of choices) await radio(page, choice).click();
    await button(page, 'Done').click();
}

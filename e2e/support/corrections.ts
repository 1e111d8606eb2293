import type { Page } from '@playwright/test';
import { button, dialog, expect, radio } from './app';

/** A row of the play log, by the start of its text. */
export const logRow = (page: Page, text: string) =>
    page.getByTestId('play-log').getByRole('button', { name: new RegExp(`^${text}`) });

export const editor = (page: Page) => dialog(page, 'Correct this play');

export async function closeEditor(page: Page) {
    await button(editor(page), 'Done').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function correctResult(page: Page, row: string, result: string) {
    await logRow(page, row).tap();
    await radio(editor(page).getByRole('radiogroup', { name: 'Result' }), result).tap();
    await closeEditor(page);
}

import type { Page } from '@playwright/test';
import { button, expect, tab, textbox } from './app';

/** From a fresh install to the Home tabs. */
export async function createTeam(page: Page, name: string) {
    await page.goto('/');
    await textbox(page, 'Team name').fill(name);
    await button(page, 'Create team').tap();
    await expect(tab(page, 'Team')).toBeVisible();
}

/** Fills an empty roster, and ends on the Team tab. */
export async function addPlayers(page: Page, players: [number: number, name: string][]) {
    await tab(page, 'Team').tap();
    await button(page, 'Add players').tap();
    for (const [number, name] of players) {
        await textbox(page, 'Name').fill(name);
        await textbox(page, 'Number').fill(String(number));
        await button(page, 'Save and add another').tap();
        await expect(textbox(page, 'Name')).toHaveValue('');
    }
    await button(page, 'Done').tap();
}

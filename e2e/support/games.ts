import type { Page } from '@playwright/test';
import { button, expect, radio, tab, textbox } from './app';

interface Setup {
    opponent: string;
    homeAway?: 'home' | 'away';
    innings?: number;
    /** A saved lineup's name, or "Auto". */
    lineup?: string;
    everyoneBats?: boolean;
}

export const toggle = (page: Page, name: string) => page.getByRole('switch', { name });

/** A row of the open sheet, by part of its text. */
export const sheetRow = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name });

export const gameCard = (page: Page, opponent: string) => page.getByRole('button', { name: new RegExp(`^(vs|at) ${opponent} ·`) });

/** From any Home tab to the live screen. */
export async function startGame(page: Page, { opponent, homeAway, innings, lineup, everyoneBats }: Setup) {
    await tab(page, 'Games').tap();
    await button(page, 'Create game').tap();
    await textbox(page, 'Opponent').fill(opponent);
    if (homeAway === 'away') await radio(page, 'Away').tap();
    if (innings) {
        const usual = [6, 7].find((count) => count >= innings) ?? 9;
        await radio(page, `${usual} innings`).tap();
        for (let count = usual; count > innings; count--) await button(page, 'Decrease Innings').tap();
    }
    if (lineup) await radio(page, lineup).tap();
    if (everyoneBats) await toggle(page, 'Everyone bats').setChecked(true);
    await button(page, 'Start game').tap();
    await expect(page).toHaveURL(/\/live$/);
}

export async function pickPlayer(page: Page, fullName: string) {
    await sheetRow(page, fullName).tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

/** With a number, the player is new to the roster. */
export async function arriveLate(page: Page, name: string, number?: number) {
    await button(page, 'Sub').tap();
    await sheetRow(page, 'Late arrival').tap();
    if (number === undefined) return pickPlayer(page, name);
    await sheetRow(page, 'Someone not on the roster').tap();
    await textbox(page, 'Number').fill(String(number));
    await textbox(page, 'Name').fill(name);
    await button(page, 'Save').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function setTheirBatters(page: Page, wanted: number) {
    await button(page, 'Sub').tap();
    await sheetRow(page, 'Their batting order').tap();
    const count = Number(await page.getByRole('group', { name: 'Batters' }).getByText(/^\d+$/).textContent());
    for (let step = 0; step < Math.abs(wanted - count); step++)
        await button(page, `${wanted > count ? 'Increase' : 'Decrease'} Batters`).tap();
    await button(page, 'Save').tap();
    await expect(page).toHaveURL(/\/live$/);
}

/** From the ratings that follow End game to the summary. */
export async function finishRatings(page: Page, ratings: number[] = []) {
    await expect(page).toHaveURL(/\/ratings/);
    for (const rating of ratings) await radio(page, String(rating)).tap();
    await button(page, 'Done').tap();
    await expect(page).toHaveURL(/\/summary$/);
}

/** On a phone's summary: "Ortiz 3 1 2 1 0 0" (AB R H RBI BB SO) or "Tanaka 4.0 3 2 2 1 6 61" (IP H R ER BB SO NP), totals last. */
export async function boxRows(page: Page, teamName: string, name: 'Batting' | 'Pitching') {
    await radio(page, teamName).check();
    const rows = page
        .getByRole('table', { name })
        .getByRole('row')
        .filter({ has: page.getByRole('cell') });
    return rows.evaluateAll((all) =>
        all.map((row) => {
            const player = row.querySelector<HTMLElement>('[role=rowheader]')?.innerText.split('\n')[0];
            return [player, ...Array.from(row.querySelectorAll('[role=cell]'), (cell) => cell.textContent)].join(' ');
        })
    );
}

import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES_PLAYERS } from '../dev/demo/foxes';
import { button, checkbox, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { chooseFile, download } from './support/files';

const csvOf = async (control: Locator) => Papa.parse(readFileSync(await download(control), 'utf8').trim()).data;

async function textAt(page: Page, address: string, landmark: string) {
    await page.goto(address);
    await expect(shown(page, landmark).first()).toBeVisible();
    return page.getByRole('main').ariaSnapshot();
}

test.describe('data', { tag: '@data' }, () => {
    test('twelve pasted players make a full lineup in at most six taps', async ({ page }) => {
        await openApp(page, '/', { player: [] });
        await page.evaluate(() =>
            addEventListener('touchend', () => (sessionStorage.taps = Number(sessionStorage.taps ?? 0) + 1), true)
        );
        await button(page, 'Import a roster').tap();
        await textbox(page, 'Paste your players').tap();
        await page.keyboard.insertText(FOXES_PLAYERS.map(({ number, name }) => `#${number} ${name}`).join('\n'));
        await button(page, 'Preview').tap();
        await button(page, 'Import 12 players').tap();
        await expect(button(page, /: choose a player$/).first()).toBeVisible();
        await button(page, 'Auto').tap();

        await expect(shown(page, 'Bench · 3')).toBeVisible();
        expect(await page.evaluate(() => Number(sessionStorage.taps))).toBe(5);
    });

    test('the preview lets the coach fix columns and numbers, and saves nothing until confirmed', async ({ page }) => {
        await openApp(page, '/import');
        const csv =
            'Owls\nName,Age,Shirt,Role\nBo Hart,11,7,Player\nPat Hart,40,,Coach\nIvy Cole,12,140,Player\nAl Poe,10,,Player\nJun Kim,11,4,Player';
        await chooseFile(button(page, /Choose a file/), { name: 'owls.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
        await expect(shown(page, 'Staff, not a player')).toBeVisible();
        await button(page, 'Number').tap();
        await radio(page, /^Shirt/).tap();
        for (const problem of ['A teammate already wears this number.', 'Enter a number from 0 to 99.', 'Needs a number.'])
            await expect(shown(page, problem)).toBeVisible();
        await button(page, 'Import 3 players').tap();
        expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('player:')).length)).toBe(12);

        await textbox(page, 'Number of Bo Hart').fill('1');
        await textbox(page, 'Number of Ivy Cole').fill('3');
        await checkbox(page, 'Al Poe').tap();
        await button(page, 'Import 2 players').tap();
        await tab(page, 'Team').tap();
        await expect(shown(page, 'Roster · 14')).toBeVisible();
        await expect(button(page, /^Ivy Cole, number 3,/)).toBeVisible();
    });

    test('back up, wipe and restore: the same roster, photo, stats and game in progress', async ({ page }) => {
        await openApp(page, '/player/ortiz/edit', demoSeason({ games: 3, inProgress: true }));
        await chooseFile(button(page, 'Add photo'), path.join(__dirname, '../packages/mobile/assets/icon.png'));
        await expect(button(page, 'Change photo')).toBeVisible();
        await button(page, 'Save').tap();
        await expect(tab(page, 'Team')).toBeVisible();
        const screens = async () => [
            await textAt(page, '/game/game-live/live', 'Strikeout'),
            await textAt(page, '/stats', 'Totals').then(() => page.getByRole('table').innerText()),
        ];
        const before = await screens();

        await page.goto('/settings');
        const backup = await download(button(page, /^Save a backup/));
        await expect(shown(page, /^Last backup: /)).toBeVisible();
        await expect(shown(page, /^\d+ kB$/)).toBeVisible();

        await openApp(page, '/team', { team: [], player: [] });
        await chooseFile(button(page, 'Restore a backup'), backup);
        await expect(shown(page, /To be added: Teams 1 · Players 12 · Lineups 1 · Games 4/)).toBeVisible();
        await button(page, 'Restore').tap();
        await expect(shown(page, 'Roster · 12')).toBeVisible();
        await expect(button(page, /^Mateo Ortiz/).locator('img')).toHaveJSProperty('naturalWidth', 256);
        expect(await screens()).toEqual(before);
    });

    test('the roster, the season and a box score export as CSV', async ({ page }) => {
        const [ortiz, kim, ...others] = FOXES_PLAYERS;
        await openApp(page, '/team', {
            ...demoSeason({ games: 1 }),
            player: [{ ...ortiz, name: '=1+1' }, { ...kim, name: '김민준' }, ...others],
        });
        expect((await csvOf(button(page, 'Export roster as CSV'))).slice(1, 3).map((row) => row.slice(0, 3))).toEqual([
            ['2', "'=1+1", 'SS/2B'],
            ['4', '김민준', '2B/SS'],
        ]);

        await tab(page, 'Stats').tap();
        await button(page, 'Export stats').tap();
        const season = await csvOf(button(page, 'Batting'));
        await page.goto('/game/game-1/summary');
        await button(page, 'More options').tap();
        const box = await csvOf(button(page, 'Export box score as CSV'));

        const [runs, hits] = ['R', 'H'].map((head) => season.at(-1)[season[0].indexOf(head)]);
        expect(box.find(([name]) => name === 'Riverside Foxes').slice(-3, -1)).toEqual([runs, hits]);
        expect(season.map(([name]) => name)).toEqual(expect.arrayContaining(["'=1+1", '김민준', 'Totals']));
    });
});

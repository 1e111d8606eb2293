import type { Locator, Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES_PLAYERS } from '../dev/demo/foxes';
import { button, checkbox, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { chooseFile, downloadFile } from './support/files';
import { fielders } from './support/lineup';

const PHOTO_PATH = path.join(__dirname, '../packages/mobile/assets/icon.png');

test.describe('roster import', { tag: '@data' }, () => {
    async function previewCsv(page: Page, rows: string[]) {
        await openApp(page, '/import');
        const file = { name: 'owls.csv', mimeType: 'text/csv', buffer: Buffer.from(rows.join('\n')) };
        await chooseFile(button(page, /Choose a file/), file);
    }

    test('twelve pasted players make a full lineup in five taps', async ({ page }) => {
        await openApp(page, '/', { player: [] });
        await button(page, 'Import a roster').tap();
        await textbox(page, 'Paste your players').tap();
        await page.keyboard.insertText(FOXES_PLAYERS.map(({ number, name }) => `#${number} ${name}`).join('\n'));
        await button(page, 'Preview').tap();
        await button(page, 'Import 12 players').tap();
        await button(page, 'Auto').tap();

        await expect(fielders(page)).toHaveCount(9);
        await expect(shown(page, 'Bench · 3')).toBeVisible();
    });

    test('the preview maps a field to another column', async ({ page }) => {
        await previewCsv(page, ['Name,Age,Shirt', 'Bo Hart,11,1']);
        await button(page, 'Number').tap();
        await radio(page, /^Shirt/).tap();
        await expect(textbox(page, 'Number for Bo Hart')).toHaveValue('1');
    });

    test('invalid numbers block the import until they are corrected or excluded', async ({ page }) => {
        await previewCsv(page, ['Name,Number', 'Bo Hart,7', 'Ivy Cole,140', 'Al Poe,']);
        await button(page, 'Import 3 players').tap();
        await expect(shown(page, 'A teammate already wears this number.')).toBeVisible();
        await expect(shown(page, 'Enter a number from 0 to 99.')).toBeVisible();
        await expect(shown(page, 'Needs a number.')).toBeVisible();

        await textbox(page, 'Number for Bo Hart').fill('1');
        await textbox(page, 'Number for Ivy Cole').fill('3');
        await checkbox(page, 'Al Poe').tap();
        await button(page, 'Import 2 players').tap();
        await tab(page, 'Team').tap();
        await expect(shown(page, 'Roster · 14')).toBeVisible();
        await expect(button(page, /^Ivy Cole, number 3,/)).toBeVisible();
    });

    test('a preview saves nothing', async ({ page }) => {
        await previewCsv(page, ['Name,Number', 'Bo Hart,1']);
        await button(page, 'Start over').tap();
        await page.goto('/team');
        await expect(shown(page, 'Roster · 12')).toBeVisible();
    });
});

test.describe('backup', { tag: '@data' }, () => {
    async function captureScreenContents(page: Page) {
        await page.goto('/game/game-live/live');
        await button(page, 'Strikeout').waitFor();
        const liveScreen = await page.getByRole('main').ariaSnapshot();
        await page.goto('/stats');
        const battingTable = await page.getByRole('table').first().innerText();
        return { liveScreen, battingTable };
    }

    test('a restore after a wipe returns the roster, photo, stats and game in progress', async ({ page }) => {
        await openApp(page, '/player/ortiz/edit', demoSeason({ games: 3, inProgress: true }));
        await chooseFile(button(page, 'Add photo'), PHOTO_PATH);
        await button(page, 'Change photo').waitFor();
        await button(page, 'Save').tap();
        await tab(page, 'Team').waitFor();
        const expectedContents = await captureScreenContents(page);
        await page.goto('/settings');
        const backupPath = await downloadFile(button(page, /^Save a backup/));

        await openApp(page, '/team', { team: [], player: [] });
        await chooseFile(button(page, 'Restore a backup'), backupPath);
        await button(page, 'Restore').tap();

        await expect(shown(page, 'Roster · 12')).toBeVisible();
        await expect(button(page, /^Mateo Ortiz/).locator('img')).toHaveJSProperty('naturalWidth', 256);
        expect(await captureScreenContents(page)).toEqual(expectedContents);
    });

    test('Settings shows the last backup and the storage in use', async ({ page }) => {
        await openApp(page, '/settings');
        await downloadFile(button(page, /^Save a backup/));
        await expect(shown(page, /^Last backup: /)).toBeVisible();
        await expect(shown(page, /^\d+ kB$/)).toBeVisible();
    });
});

test.describe('CSV export', { tag: '@data' }, () => {
    async function downloadCsv(control: Locator) {
        return Papa.parse(readFileSync(await downloadFile(control), 'utf8').trim()).data;
    }

    test('the roster keeps formula-like and CJK names as text', async ({ page }) => {
        const [ortiz, kim] = FOXES_PLAYERS;
        await openApp(page, '/team', {
            player: [
                { ...ortiz, name: '=1+1' },
                { ...kim, name: '김민준' },
            ],
        });
        const rows = await downloadCsv(button(page, 'Export roster as CSV'));
        expect(rows.map(([, name]) => name)).toEqual(['Name', "'=1+1", '김민준']);
    });

    test("a one-game season has the runs and hits of the game's box score", async ({ page }) => {
        await openApp(page, '/stats', demoSeason({ games: 1 }));
        await button(page, 'Export stats').tap();
        const [headers, ...seasonRows] = await downloadCsv(button(page, 'Batting'));
        await page.goto('/game/game-1/summary');
        await button(page, 'More options').tap();
        const boxScoreRows = await downloadCsv(button(page, 'Export box score as CSV'));

        const seasonTotals = seasonRows.at(-1);
        const [runs, hits] = boxScoreRows.find(([teamName]) => teamName === 'Riverside Foxes').slice(-3);
        expect(Number(hits)).toBeGreaterThan(0);
        expect([seasonTotals[headers.indexOf('R')], seasonTotals[headers.indexOf('H')]]).toEqual([runs, hits]);
    });
});

import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { createPlannedLineup } from '../dev/demo/foxesPlan';
import { button, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { downloadFile } from './support/files';
import { arriveLate } from './support/games';
import { batterNames, dragPlayer, field, slot } from './support/lineup';
import { endGame, panel, score } from './support/live';
import { readRow } from './support/season';

const INNINGS = { tag: '@innings' };
const FAIR_MESSAGE = 'Fair to everyone: every rule holds.';
const SIX_OUTS = 'out out out out out out';

const getPlanRows = (page) => page.getByRole('button').and(page.getByTestId('plan-row'));

test(
    'a plan for twelve is applied in the game, replanned for a late arrival, and counted as playing time',
    INNINGS,
    async ({ page }) => {
        await openApp(page);

        await test.step('plan six innings', async () => {
            await button(page, 'Plan innings').tap();
            for (let inningCount = 9; inningCount > 6; inningCount--) await button(page, 'Decrease Innings').tap();
            await button(page, 'Fill the innings').tap();
            await expect(shown(page, FAIR_MESSAGE)).toBeVisible();
            await expect(getPlanRows(page)).toHaveCount(12);
            await expect(getPlanRows(page).first()).toHaveAccessibleName(/^Chidi Okafor, 1st Center field, .*6th [^,]+, Infield/);
        });

        await test.step('start the game', async () => {
            await button(page, 'Back').tap();
            await button(page, 'Start game').tap();
            await expect(shown(page, 'The innings plan comes with this lineup.')).toBeVisible();
            await textbox(page, 'Opponent').fill('Hawks');
            await button(page, 'Start game').tap();
            await score(page, SIX_OUTS);
        });

        await test.step('apply the second inning, undo it and apply it again', async () => {
            await expect(panel(page)).toContainText(/Plan for the 2nd: .*Novak/);
            await button(panel(page), 'Apply').tap();
            await expect(button(panel(page), 'Apply')).toBeHidden();
            await button(panel(page), 'Undo').tap();
            await button(panel(page), 'Apply').tap();
        });

        await test.step('add a late arrival and replan', async () => {
            await arriveLate(page, 'Bo Hart', 1);
            await button(panel(page), 'Replan').tap();
            await button(panel(page), 'View plan').tap();
            await expect(getPlanRows(page)).toHaveCount(13);
            await expect(getPlanRows(page).last()).toHaveAccessibleName(/^Bo Hart, 2nd Bench, 3rd (?!Bench)/);
            await button(page, 'Back').tap();
        });

        await test.step('field the third inning and read the playing time', async () => {
            await score(page, SIX_OUTS);
            await button(panel(page), 'Apply').tap();
            await score(page, 'out out out');
            await endGame(page);
            await expect(page).toHaveURL(/\/ratings/);
            await page.goto('/stats');
            await radio(page, 'Playing time').tap();
            expect(await readRow(page, 'Playing time', 'Tanaka')).toMatchObject({ P: '2' });
            expect(await readRow(page, 'Playing time', 'Novak')).toMatchObject({ Bench: '1', 'Bench %': '33%' });
            expect(await readRow(page, 'Playing time', 'Hart')).toMatchObject({ Bench: '1', 'Bench %': '50%' });
        });
    }
);

test('a pitcher dragged into a later inning is locked there, and Auto plans around the lock', INNINGS, async ({ page }) => {
    await openApp(page, '/', { lineup: [createPlannedLineup()] });
    await tab(page, 'Batting Order').tap();
    await expect(batterNames(page)).toHaveCount(12);
    const expectedOrder = await batterNames(page).allTextContents();
    await tab(page, 'Defense').tap();

    await radio(page, 'Inning 2').tap();
    await dragPlayer(button(field(page), /Theo Novak/), slot(page, 'Pitcher'));
    await button(page, 'Auto').tap();
    await expect(slot(page, 'Pitcher')).toHaveAccessibleName(/^Pitcher: Theo Novak, Locked/);

    await radio(page, 'Inning 1').tap();
    await expect(slot(page, 'Pitcher')).toHaveAccessibleName('Pitcher: Haru Tanaka');
    await tab(page, 'Batting Order').tap();
    await expect(batterNames(page)).toHaveText(expectedOrder);
});

test('the dugout card is a black and white image', INNINGS, async ({ page }) => {
    await openApp(page, '/innings', { lineup: [createPlannedLineup()] });
    await button(page, 'Dugout card').tap();
    const { width, height, data } = PNG.sync.read(await readFile(await downloadFile(button(page, 'Save image'))));

    const pixelCounts = { colored: 0, black: 0, white: 0 };
    for (let offset = 0; offset < data.length; offset += 4) {
        if (data[offset] !== data[offset + 1] || data[offset] !== data[offset + 2]) pixelCounts.colored += 1;
        else if (data[offset] === 0) pixelCounts.black += 1;
        else if (data[offset] === 255) pixelCounts.white += 1;
    }
    expect([width, height]).toEqual([1080, 1350]);
    expect(pixelCounts.colored).toBe(0);
    expect(pixelCounts.black / (width * height)).toBeGreaterThan(0.07);
    expect(pixelCounts.white / (width * height)).toBeGreaterThan(0.6);
});

import { foxesGame } from '../dev/demo/foxesGame';
import { button, checkbox, dialog, expect, openApp, radio, test } from './support/app';
import { choose, chooseFromMore, expectCount, expectHalf, expectRow, lastPlay, panel, press, score } from './support/live';

const openGame = (page, options = {}) => openApp(page, '/', { game: [foxesGame(options)] });

test(
    'acceptance 7: a single and a home run are 2 runs on 2 hits, also after a force-quit',
    { tag: '@core' },
    async ({ page, context }) => {
        await openGame(page);
        await score(page, 'single homeRun ball strike ball');
        await expectRow(page, 'line-away', '2');
        await expectRow(page, 'totals-us', '2 2 0');
        await expectCount(page, 2, 1, 0);
        await page.close();

        const reopened = await context.newPage();
        await reopened.goto('/');
        await expectRow(reopened, 'line-away', '2');
        await expectRow(reopened, 'totals-us', '2 2 0');
        await expectCount(reopened, 2, 1, 0);
        await expect(reopened.getByTestId('batter-card')).toContainText('2 Ortiz');

        for (let taps = 0; taps < 5; taps++) await button(reopened, 'Undo').tap();
        await expectRow(reopened, 'totals-us', '0 0 0');
        await expect(button(reopened, 'Undo')).toBeDisabled();
    }
);

test.describe('on a small phone', { tag: '@scoring' }, () => {
    test.use({ viewport: { width: 360, height: 640 } });

    test('a pitch, a hit, an out and Undo take one tap; a steal, a double play, a sacrifice fly and a new pitcher two', async ({
        page,
    }) => {
        await openGame(page);
        for (const [taps, said] of [
            ['ball', 'Ball. 1-0 to Okafor.'],
            ['double', 'Okafor doubles.'],
            ['runner-2 runner-play-steal', 'Okafor steals third.'],
            ['out variant-sacrificeFly', 'Kim hits a sacrifice fly. Okafor scores.'],
            ['single', 'Ortiz singles.'],
            ['out', 'Brooks is out.'],
        ]) {
            await score(page, taps);
            await expect(lastPlay(page)).toContainText(said);
        }
        await button(page, 'Undo').tap();
        await expect(lastPlay(page)).toContainText('Ortiz singles.');
        await score(page, 'out variant-doublePlay');
        await expect(lastPlay(page)).toContainText('Brooks hits into a double play.');
        await expectHalf(page, 'Bottom 1st');

        await choose(page, 'pitcher-card');
        await button(page, /^Mia Lin/).tap();
        await expect(page.getByTestId('pitcher-card')).toContainText('30 Lin');
    });

    test('with the bases full, any runner can be chosen in the panel or on the field, and the sheet has the rest', async ({
        page,
    }) => {
        await openGame(page, { keys: ['walk', 'walk', 'walk'] });
        await score(page, 'single base-2-home base-1-third next-runner base-0-second');
        await expect(button(page, 'Brooks on second.')).toBeVisible();
        await score(page, 'runner-3 base-1-home');
        await expectRow(page, 'totals-us', '3 1 0');

        await button(page, 'Adjust this play').tap();
        await checkbox(page.getByRole('group', { name: '2 Ortiz' }), 'On error').tap();
        await button(dialog(page, 'Brooks singles.'), 'Close').last().tap();
        await expectRow(page, 'totals-them', '0 0 1');
    });

    test('after the third out Run is refused, End half asks, and one Undo brings the half back', async ({ page }) => {
        await openGame(page, { keys: ['triple', 'out', 'out', 'ball', 'strike'] });
        await press(page, 'out', 'run');
        await expect(panel(page).getByRole('alert')).toContainText('No run scores');
        await press(page, 'endHalf');
        await button(dialog(page, 'Skip this half-inning?'), 'Cancel').tap();
        await expectHalf(page, 'Bottom 1st');
        await expectRow(page, 'totals-them', '0 0 0');

        await button(page, 'Undo').tap();
        await expectHalf(page, 'Top 1st');
        await expectCount(page, 1, 1, 2);
        await expect(button(page, 'Okafor on third.')).toBeVisible();
        await button(page, 'Redo').tap();
        await expectHalf(page, 'Bottom 1st');
    });

    test('a correction that leaves a later play without its runner is marked, and the game can be suspended', async ({ page }) => {
        await openGame(page, { keys: ['single', 'double'] });
        await chooseFromMore(page, 'Play log');
        await button(page, /^Okafor singles/).tap();
        await radio(page, 'Strikeout').tap();
        await button(page, 'Done').tap();
        await button(page, 'Back').tap();
        await expect(button(page, 'Play log: 1 play no longer fits')).toBeVisible();

        await chooseFromMore(page, 'Suspend game');
        await expect(page).toHaveURL(/\/games$/);
    });

    test('home and away swap before the first pitch, and our errors go to a fielder', async ({ page }) => {
        await openGame(page);
        await chooseFromMore(page, 'Swap home and away');
        await score(page, 'error fielder-SS');
        await expect(lastPlay(page)).toContainText('Error by the shortstop.');
        await expectRow(page, 'totals-us', '0 0 1');
    });
});

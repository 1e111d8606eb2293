import type { Page } from '@playwright/test';
import { foxesGame } from '../dev/demo/foxesGame';
import { button, expect, openApp, radio, test } from './support/app';
import { arriveLate, boxRows, finishRatings, pickPlayer, setTheirBatters, startGame } from './support/games';
import { choose, expectCount, expectHalf, expectRow, panel, score } from './support/live';
import { addPlayers, createTeam } from './support/team';

const TEAM = 'Riverside Foxes';

/** IP H R ER BB SO, without the pitch count. */
const pitchingRows = async (page: Page) => (await boxRows(page, TEAM, 'Pitching')).map((row) => row.replace(/ \S+$/, ''));

test('a whole game by taps, from a fresh install to its box score', { tag: '@core' }, async ({ page }) => {
    const surnames = ['Ames', 'Bell', 'Cruz', 'Dunn', 'Eng', 'Ford', 'Gray', 'Hall', 'Ito'];
    await createTeam(page, TEAM);
    await addPlayers(
        page,
        surnames.map((surname, index) => [index + 1, `Alex ${surname}`])
    );
    await startGame(page, { opponent: 'Harbor Hawks', homeAway: 'away', innings: 6 });

    for (const half of [
        'ball strike single homeRun strike foul strike out out',
        'out out strikeout',
        'ball ball ball ball runner-1 runner-play-steal out single out variant-doublePlay',
        'double single base-2-home out out out',
        'triple out variant-sacrificeFly out strikeout',
        'error fielder-SS homeRun strikeout strikeout strikeout',
        'out out strikeout',
        'walk runner-1 runner-play-caughtStealing out out',
        'double error ball variant-wildPitch strikeout out out',
        'out out out',
        'single strikeout out out',
        'strikeout out out',
    ]) {
        await score(page, half);
    }
    await button(panel(page), 'End game').tap();
    await finishRatings(page, [8]);

    await expectRow(page, 'line-away', '2 1 1 0 1 0');
    await expectRow(page, 'line-home', '0 1 2 0 0 0');
    await expectRow(page, 'totals-us', '5 6 1');
    await expectRow(page, 'totals-them', '3 3 1');
    expect(await boxRows(page, TEAM, 'Batting')).toEqual([
        'Ames 3 2 2 0 0 1',
        'Bell 2 1 1 3 0 0',
        'Cruz 3 0 0 0 0 1',
        'Dunn 3 0 1 0 0 1',
        'Eng 3 0 0 0 0 1',
        'Ford 2 1 0 0 1 0',
        'Gray 3 0 0 0 0 1',
        'Hall 2 1 2 1 0 0',
        'Ito 2 0 0 0 0 0',
        'Totals 23 5 6 4 1 5',
    ]);
    expect(await pitchingRows(page)).toEqual(['Ames 6.0 3 3 1 1 5', 'Totals 6.0 3 3 1 1 5']);
});

test('a six-inning youth game, with all that befalls one', { tag: '@scoring' }, async ({ page }) => {
    const game = foxesGame({ homeAway: 'home', everyoneBats: true, absent: ['lin'], rules: { runCap: 5 } });
    await openApp(page, '/', { game: [game] });
    await setTheirBatters(page, 12);

    await test.step('first: a courtesy runner for the catcher, and the run cap with one out', async () => {
        await score(page, 'strikeout out single out');
        await score(page, 'single runner-1 runner-play-steal walk homeRun double walk runner-1 runner-play-replace');
        await pickPlayer(page, 'Theo Novak');
        await score(page, 'strikeout triple');
        await button(panel(page), 'Change sides').tap();
        await expectHalf(page, 'Top 2nd');
    });

    await test.step('second: a twelfth batter arrives, and a single three batters back becomes an error', async () => {
        await arriveLate(page, 'Mia Lin');
        await score(page, 'walk homeRun strikeout strikeout out');
        await score(page, 'single strikeout walk strikeout');
        await expectRow(page, 'totals-us', '5 5 0');
        await button(page, 'Play log').tap();
        await button(page, /^Walsh singles/).tap();
        await radio(page, 'Error').tap();
        await button(page, 'Done').tap();
        await button(page, 'Back').tap();
        await expectRow(page, 'totals-us', '5 4 0');
        await expect(page.getByTestId('batter-card')).toContainText('30 Lin');
        await score(page, 'out');
    });

    await test.step('third and fourth: a new pitcher, and a reload in mid-count', async () => {
        await score(page, 'single out variant-doublePlay out');
        await score(page, 'out out strikeout pitcher-card');
        await pickPlayer(page, 'Mia Lin');
        await score(page, 'double double homeRun out out strikeout');
        await score(page, 'triple out variant-sacrificeFly ball ball strike');
        await expectCount(page, 2, 1, 1);
        await page.reload();
        await expectCount(page, 2, 1, 1);
        await score(page, 'strike strike out');
    });

    await test.step('fifth: a change at 2-0 leaves the walk, and both runners, with the first pitcher', async () => {
        await score(page, 'walk ball ball');
        await choose(page, 'pitcher-card');
        await pickPlayer(page, 'Wei Chen');
        await score(page, 'ball ball homeRun out out out');
        await score(page, 'out walk variant-hitByPitch out variant-doublePlay');
    });

    await test.step('sixth: a walk-off', async () => {
        await score(page, 'error fielder-SS strikeout strikeout out');
        await score(page, 'single walk out double base-1-home single');
        await expect(panel(page)).toContainText('Walk-off!');
        await button(panel(page), 'End game').tap();
        await finishRatings(page);
    });

    await expectRow(page, 'line-away', '0 2 0 3 3 0');
    await expectRow(page, 'line-home', '5 0 0 1 0 3');
    await expectRow(page, 'totals-them', '8 7 1');
    await expectRow(page, 'totals-us', '9 8 1');
    expect(await boxRows(page, TEAM, 'Batting')).toEqual([
        'Okafor 3 1 1 0 0 0',
        'Kim 2 2 1 2 1 0',
        'Ortiz 3 1 2 4 0 1',
        'Brooks 2 2 2 0 0 0',
        'Rivera 0 0 0 1 1 0',
        'Chen 2 0 0 0 0 2',
        'Tanaka 2 0 1 2 0 0',
        'Walsh 2 0 0 0 0 0',
        'Silva 1 0 0 0 0 1',
        'Diaz 1 0 0 0 1 0',
        'Novak 2 2 1 0 0 1',
        'Lin 1 1 0 0 1 0',
        'Totals 21 9 8 9 4 5',
    ]);
    expect(await pitchingRows(page)).toEqual([
        'Tanaka 3.0 3 2 2 1 3',
        'Lin 1.0 3 5 5 2 1',
        'Chen 2.0 1 1 1 0 2',
        'Totals 6.0 7 8 8 3 6',
    ]);
});

import { ratePlayer } from '@rosinbook/shared/game';
import { FOXES_PLAYERS } from '../dev/demo/foxes';
import { createLargeRoster } from '../dev/demo/largeRoster';
import { scriptedGame } from '../dev/demo/scriptedGame';
import { button, expect, openApp, radio, shown, test } from './support/app';
import { figure, readRow, table } from './support/season';

test('acceptance 8: 3 for 10 with a walk and five bases is .300, .364 and .864 @season', async ({ page }) => {
    const game = [
        scriptedGame('first', '2026-04-04T10:00', { ortiz: ['single', 'out', 'strikeout'] }),
        scriptedGame('second', '2026-04-11T10:00', { ortiz: ['walk', 'double', 'out'] }),
        scriptedGame('third', '2026-04-18T10:00', { ortiz: ['out', 'error', 'double'] }),
        scriptedGame('fourth', '2026-04-25T10:00', { ortiz: ['out', 'out'] }),
    ];
    await openApp(page, '/stats', { game });
    expect(await readRow(page, 'Batting', 'Ortiz')).toMatchObject({
        H: '3',
        AB: '10',
        BB: '1',
        AVG: '.300',
        OBP: '.364',
        OPS: '.864',
    });

    await button(table(page, 'Batting'), 'Ortiz').click();
    for (const name of ['AVG .300', 'OBP .364', 'OPS .864']) await expect(figure(page, name)).toBeVisible();
});

test('acceptance 9: 18 outs, 2 earned runs, a walk and 4 hits is 6.0, 3.00 and 0.83 @season', async ({ page }) => {
    const outs = (count) => Array(count).fill('out');
    const them = ['walk', 'homeRun', 'single', ...outs(3), 'single', ...outs(3), 'single', ...outs(12)];
    await openApp(page, '/stats', { game: [scriptedGame('first', '2026-04-04T10:00', { them })] });
    await radio(page, 'Pitching').click();
    expect(await readRow(page, 'Pitching', 'Tanaka')).toMatchObject({
        ER: '2',
        BB: '1',
        H: '4',
        IP: '6.0',
        ERA: '3.00',
        WHIP: '0.83',
    });

    await radio(page, 'Playing time').click();
    expect(await readRow(page, 'Playing time', 'Tanaka')).toMatchObject({ Infield: '6', P: '6', Bench: '0' });
    expect(await readRow(page, 'Playing time', 'Novak')).toMatchObject({ Bench: '6', 'Bench %': '100%' });
});

test('Stats opens on the latest season, keeps an archived player, and leads to each game @season', async ({ page }) => {
    const old = ratePlayer(scriptedGame('old', '2024-05-04T10:00', { ortiz: ['homeRun'] }), 'ortiz', {
        rating: 9,
        note: 'Crushed it.',
    });
    await openApp(page, '/stats', {
        player: FOXES_PLAYERS.map((player) => ({ ...player, archived: player.id === 'ortiz' })),
        game: [old, scriptedGame('new', '2025-05-03T10:00', { them: ['homeRun'], ortiz: ['out'] })],
    });
    expect(await readRow(page, 'Batting', 'Ortiz')).toMatchObject({ AVG: '.000', G: '1' });

    await button(page, 'Season: 2025').click();
    await radio(page, 'All time').click();
    await expect(shown(page, 'Win rate .500')).toBeVisible();
    await page.getByRole('img', { name: 'Runs by game' }).tap({ position: { x: 130, y: 80 } });
    await expect(page.getByRole('status').first()).toContainText('For 1 · Against 0');

    await button(table(page, 'Batting'), 'Ortiz').click();
    await expect(figure(page, 'AVG .500')).toBeVisible();
    await expect(shown(page, 'Crushed it.')).toBeVisible();
    await button(page, /May 4, 2024.*1 for 1/).click();
    await expect(page).toHaveURL('/game/old/summary');
});

test('forty players at 320 px: the names stay put, and a dash sorts last both ways @season', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/stats', createLargeRoster());

    const batting = table(page, 'Batting');
    const rows = batting.getByRole('row').filter({ hasText: 'Montgomery' });
    await expect(rows).toHaveCount(40);
    for (const direction of ['descending', 'ascending']) {
        await button(batting, 'SLG').first().click();
        await expect(batting.getByRole('columnheader', { name: 'SLG' }).first()).toHaveAttribute('aria-sort', direction);
        const figures = await rows.locator(':nth-child(17)').allInnerTexts();
        const rates = figures
            .filter((text) => text !== '—')
            .sort((one, other) => (direction === 'ascending' ? one - other : other - one));
        expect(figures).toEqual([...rates, '—', ...Array(39 - rates.length).fill('—')]);
    }
    await expect(page.getByText('Slugging: total bases ÷ at-bats')).toBeVisible();
    expect((await rows.first().getByRole('rowheader').boundingBox()).x).toBeGreaterThan(0);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});

test('the name column sorts in both directions @season', async ({ page }) => {
    await openApp(page, '/stats', { game: [scriptedGame('first', '2026-04-04T10:00', { ortiz: ['single'] })] });
    const batting = table(page, 'Batting');

    for (const expectedFirstName of ['Brooks', 'Walsh']) {
        await button(batting, 'Player').click();
        await expect(batting.getByRole('rowheader').first()).toHaveText(expectedFirstName);
    }
});

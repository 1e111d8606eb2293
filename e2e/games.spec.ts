import { END_GAME, recordEvent } from '@rosinbook/shared/game';
import { readFile } from 'node:fs/promises';
import { demoSeason } from '../dev/demo/demoSeason';
import { foxesGame } from '../dev/demo/foxesGame';
import { button, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { boxRows, finishRatings, gameCard, sheetRow, startGame, toggle } from './support/games';
import { chooseFromMore, endGame, expectCount, expectRow, press } from './support/live';

// Okafor doubles and Kim homers; the Hawks get one back.
const WON = recordEvent(
    foxesGame({ keys: ['double', 'homeRun', 'strikeout', 'out', 'out', 'homeRun', 'walk', 'strikeout', 'out', 'out'] }),
    END_GAME
);

async function chooseFromMenu(page, action) {
    await button(page, 'More options').tap();
    await sheetRow(page, action).tap();
}

test('setup offers Auto, wants an opponent and starts on the team’s rules @core', async ({ page }) => {
    await openApp(page, '/games');
    await button(page, 'Create game').tap();
    await expect(radio(page, 'Auto')).toBeChecked();
    await expect(radio(page, '9 innings')).toBeChecked();
    await button(page, 'Start game').tap();
    await expect(shown(page, 'Enter a name.')).toBeVisible();

    await textbox(page, 'Opponent').fill('Harbor Hawks');
    await radio(page, 'Away').tap();
    await button(page, /^Team rules/).tap();
    await radio(page, '6 innings').tap();
    await toggle(page, 'Run cap').tap();
    await button(page, 'Back').tap();
    await button(page, 'Start game').tap();

    await expect(page.getByTestId('line-away')).toHaveCount(6);
    await expect(page.getByTestId('batter-card')).toContainText('Okafor');
    await press(page, 'homeRun', 'homeRun', 'homeRun', 'homeRun', 'homeRun');
    await expect(button(page, 'Change sides')).toBeVisible();
    await button(page, 'Back').tap();
    await expect(gameCard(page, 'Harbor Hawks')).toHaveAccessibleName(/In progress · 5–0/);
});

test('setup takes a saved lineup, fills in for an absent starter and remembers opponents @core', async ({ page }) => {
    await openApp(page, '/game/new', { lineup: demoSeason({ games: 0 }).lineup, game: [WON] });
    await expect(radio(page, 'Saturday starters')).toBeChecked();
    await button(page, 'Harbor Hawks').tap();
    await expect(textbox(page, 'Opponent')).toHaveValue('Harbor Hawks');
    await button(page, /^Who is here/).tap();
    await toggle(page, 'Mateo Ortiz').tap();
    await button(page, 'Done').tap();
    await expect(page.getByTestId('setup-batter').nth(2)).toHaveText('3NovakSS');

    await radio(page, 'Away').tap();
    await button(page, 'Start game').tap();
    await press(page, 'out', 'out');
    await expect(page.getByTestId('batter-card')).toContainText('Novak');
    await page.goto('/game/new?lineupId=saturday');
    await expect(page.getByTestId('setup-batter').nth(2)).toHaveText('3OrtizSS');
});

test('a final score alone is entered, edited, deleted and brought back @scoring', async ({ page }) => {
    await openApp(page, '/games');
    await button(page, 'Create game').tap();
    await tab(page, 'Final score only').tap();
    await textbox(page, 'Opponent').fill('Mesa Coyotes');
    await textbox(page, 'Our runs').fill('１２');
    await button(page, 'Save result').tap();
    await expect(shown(page, 'Enter a number from 0 to 99.')).toBeVisible();
    await textbox(page, 'Their runs').fill('0');
    await button(page, 'Save result').tap();
    await expect(page.getByTestId('summary-runs-us')).toHaveText('12');

    await chooseFromMenu(page, 'Edit game');
    await textbox(page, 'Their runs').fill('13');
    await radio(page, 'Away').tap();
    await button(page, 'Save').tap();
    await chooseFromMenu(page, 'Delete game');
    await expect(shown(page, 'No games yet')).toBeVisible();
    await button(page, 'Undo').tap();
    await expect(gameCard(page, 'Mesa Coyotes')).toBeVisible();
    await page.reload();
    await expect(gameCard(page, 'Mesa Coyotes')).toHaveAccessibleName(/^at Mesa Coyotes · Loss · 12–13/);

    await gameCard(page, 'Mesa Coyotes').tap();
    await chooseFromMenu(page, 'Edit game');
    await button(page, 'Delete game').tap();
    await expect(shown(page, 'No games yet')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'No games yet')).toBeVisible();
});

test('a suspended game waits while another is scored, then resumes at its count @scoring', async ({ page }) => {
    await openApp(page, '/', { game: [foxesGame({ keys: ['homeRun', 'out', 'ball', 'ball', 'strike'] })] });
    await chooseFromMore(page, 'Suspend game');
    await expect(gameCard(page, 'Harbor Hawks')).toHaveAccessibleName(/Suspended · 1–0/);

    await page.goto('/');
    await startGame(page, { opponent: 'Mesa Coyotes' });
    await press(page, 'homeRun');
    await endGame(page);
    await finishRatings(page);
    await button(page, 'Back').tap();
    await expect(gameCard(page, 'Mesa Coyotes')).toHaveAccessibleName(/Loss · 0–1/);

    await gameCard(page, 'Harbor Hawks').tap();
    await button(page, 'Resume game').tap();
    await press(page, 'ball');
    await expectCount(page, 3, 1, 1);
});

test('a final game shows both box scores and its scoring plays, and can be edited and reopened @scoring', async ({ page }) => {
    await openApp(page, '/games', { game: [WON] });
    await gameCard(page, 'Harbor Hawks').tap();
    await expect(shown(page, 'Final/1')).toBeVisible();
    expect(await boxRows(page, 'Riverside Foxes', 'Batting')).toEqual(
        expect.arrayContaining(['Kim 1 1 1 2 0 0', 'Totals 5 2 2 2 0 1'])
    );
    expect(await boxRows(page, 'Riverside Foxes', 'Pitching')).toContain('Tanaka 1.0 1 1 1 1 1 10+');
    expect(await boxRows(page, 'Harbor Hawks', 'Batting')).toContain('Totals 4 1 1 1 1 1');
    await tab(page, 'Plays').tap();
    await expect(shown(page, 'Kim homers.')).toBeVisible();
    await expect(shown(page, 'Okafor doubles.')).toBeHidden();
    await radio(page, 'All plays').tap();
    await expect(shown(page, 'Okafor doubles.')).toBeVisible();

    await chooseFromMenu(page, 'Edit game');
    await textbox(page, 'Opponent').fill('Bayview Rays');
    await radio(page, '7 innings').tap();
    await button(page, 'Save').tap();
    await expect(page.getByTestId('line-away')).toHaveCount(7);

    await chooseFromMenu(page, 'Reopen game');
    await press(page, 'homeRun');
    await expectRow(page, 'line-away', '2 1');
    await endGame(page);
    await finishRatings(page);
    await button(page, 'Back').tap();
    await expect(gameCard(page, 'Bayview Rays')).toHaveAccessibleName(/Win · 3–1 · .* · Final\/2/);
});

test('ratings take a tap each, keep a note and can be changed later @core', async ({ page }) => {
    await openApp(page, '/game/hawks/ratings', { game: [WON] });
    await button(page, 'Note for Jun Kim').tap();
    await textbox(page, 'Note').fill('Drove the ball');
    await button(page, 'Save').tap();
    await finishRatings(page, [7, 10, 4]);
    await page.reload();
    await tab(page, 'Ratings').tap();
    await expect(button(page, 'Jun Kim · 10 out of 10 · 1 for 1 · 1 HR · 2 RBI · 1 R · “Drove the ball”')).toBeVisible();

    await button(page, /^Mateo Ortiz · 4 out of 10/).tap();
    await button(page, 'Clear').tap();
    await radio(page, /^Chidi Okafor/).tap();
    await finishRatings(page, [8]);
    await expect(button(page, /^Mateo Ortiz · Not rated/)).toBeVisible();
    await expect(button(page, /^Chidi Okafor · 8 out of 10/)).toBeVisible();
});

test('the result is shared as an image @scoring', async ({ page }) => {
    await openApp(page, '/game/hawks/summary', { game: [WON] });
    await button(page, 'Share result').tap();
    const square = page.getByRole('radio', { name: '1:1' });
    await expect(square).toContainText(/Riverside Foxes2Harbor Hawks1.*Jun Kim1\sfor\s1 · 1\sHR/);
    await square.tap();
    const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share image').tap()]);
    const png = await readFile(await download.path());
    expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1080]);
});

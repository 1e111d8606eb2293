import { foxesGame } from '../dev/demo/foxesGame';
import { button, dialog, expect, openApp, radio, shown, test, textbox } from './support/app';
import { arriveLate, boxRows, pickPlayer, setTheirBatters, sheetRow } from './support/games';
import { chooseFromMore, expectCount, lastPlay, press } from './support/live';

async function sub(page, ...rows) {
    await press(page, 'sub');
    for (const row of rows) await sheetRow(page, row).tap();
}

test('pinch and courtesy runners, a pinch hitter and a re-entry reach the box score @scoring', async ({ page }) => {
    await openApp(page, '/', { game: [foxesGame({ keys: ['single', 'single'] })] });
    await sub(page, 'Run for Okafor', 'Theo Novak');
    await sub(page, 'Run for Kim');
    await radio(page, 'Courtesy runner').tap();
    await pickPlayer(page, 'Mia Lin');
    await page.getByTestId('batter-card').tap();
    await pickPlayer(page, 'Ana Diaz');
    await press(page, 'homeRun');
    await sub(page, 'Our batting order', 'Ana Diaz', 'Mateo Ortiz Re-entry');
    await expect(lastPlay(page)).toContainText('Ortiz replaces Diaz.');

    await chooseFromMore(page, 'Box score');
    const expected = ['Okafor 1 0 1 0 0 0', 'Novak 0 1 0 0 0 0', 'Kim 1 0 1 0 0 0', 'Lin 0 1 0 0 0 0', 'Diaz 1 1 1 3 0 0'];
    expect(await boxRows(page, 'Riverside Foxes', 'Batting')).toEqual(expect.arrayContaining(expected));
});

test('players arrive and leave, and a pitcher who leaves is replaced at once @scoring', async ({ page }) => {
    await openApp(page, '/', { game: [foxesGame({ everyoneBats: true })] });
    await arriveLate(page, 'Noor Haddad', 44);
    await expect(page.getByTestId('batter-card')).toContainText('1 of 13');
    await sub(page, 'A player leaves', 'Jun Kim', 'Take an out each time');
    await expect(dialog(page, 'Open: Second base')).toBeVisible();
    await pickPlayer(page, 'Theo Novak');
    await sub(page, 'A player leaves', 'Haru Tanaka', 'Skip it');
    await expect(dialog(page, 'Change our pitcher')).toBeVisible();
    await pickPlayer(page, 'Noor Haddad');

    await press(page, 'out');
    await button(page, 'Record the out').tap();
    await expectCount(page, 0, 0, 2);
    await press(page, 'out');
    await expect(page.getByTestId('pitcher-card')).toContainText('44 Haddad');
    await page.goto('/team');
    await expect(page.getByRole('heading', { name: /13/ })).toBeVisible();
});

test('the opponent’s order takes any length and optional names, and its pitcher changes in two taps @scoring', async ({ page }) => {
    await openApp(page, '/', { game: [foxesGame({ homeAway: 'home' })] });
    await setTheirBatters(page, 11);
    await sub(page, 'Their batting order');
    const leadoff = page.getByRole('group', { name: 'Batter 1', exact: true });
    await textbox(leadoff, 'Number').fill('123');
    await textbox(leadoff, 'Name').fill('Max Weber');
    await button(page, 'Save').tap();
    await expect(shown(page, 'Enter a number from 0 to 99.')).toBeVisible();
    await textbox(leadoff, 'Number').fill('0');
    await button(page, 'Save').tap();
    await expect(page.getByTestId('batter-card')).toContainText(/1 of 11.*0 Weber/);

    await press(page, 'out', 'out', 'out', 'ball');
    await page.getByTestId('pitcher-card').tap();
    await pickPlayer(page, 'New pitcher');
    await expect(page.getByTestId('pitcher-card')).toContainText(/Pitcher 2.*0 pitches/);
    await expectCount(page, 1, 0, 0);
});

test('a position change and a shift are one event, which one Undo takes back @scoring', async ({ page }) => {
    await openApp(page, '/', { game: [foxesGame({ homeAway: 'home', keys: ['single'] })] });
    await sub(page, 'Positions and formation');
    await radio(page, 'Shift Left').tap();
    await page.getByRole('button', { name: /Haru Tanaka/ }).tap();
    await pickPlayer(page, 'Wei Chen');
    await button(page, 'Save').tap();
    await expect(lastPlay(page)).toContainText(/Chen comes in to pitch.*Tanaka to third base.*shifts left/);
    await button(page, 'Undo').tap();
    await expect(page.getByTestId('pitcher-card')).toContainText('Tanaka');
    await expect(lastPlay(page)).toContainText('singles');
});

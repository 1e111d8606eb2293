import { FOXES_PLAYERS } from '../dev/demo/foxes';
import { button, dialog, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { AUTO_ORDER, batter, batterNames, benched, dragBatter, fielders, openAutoLineup, slot } from './support/lineup';

test('acceptance 2: Auto fills nine slots and the order from twelve players', { tag: '@core' }, async ({ page }) => {
    await openApp(page);
    await button(page, 'Auto').tap();
    await expect(fielders(page)).toContainText(['Tanaka', 'Rivera', 'Brooks', 'Kim', 'Chen', 'Ortiz', 'Walsh', 'Okafor', 'Silva']);
    await expect(fielders(page)).toHaveCount(9);

    await button(page, 'Undo').tap();
    await expect(fielders(page)).toHaveCount(0);
    await button(page, 'Redo').tap();
    await tab(page, 'Batting Order').tap();
    await expect(batterNames(page)).toHaveText(AUTO_ORDER);
    await expect(batter(page, 'Okafor')).toContainText('Leads off: speed 93, eye 82');
});

test('with seven players, Auto marks the open positions and warns', { tag: '@lineup' }, async ({ page }) => {
    const missing = ['diaz', 'novak', 'lin', 'walsh', 'silva'];
    await openAutoLineup(page, { player: FOXES_PLAYERS.filter(({ id }) => !missing.includes(id)) });
    await expect(shown(page, '2 open')).toBeVisible();
    await expect(slot(page, 'Left field')).toHaveAccessibleName('Left field: choose a player');
    await tab(page, 'Batting Order').tap();
    await expect(shown(page, 'Still open: LF, RF')).toBeVisible();
});

test('taps alone place, lock and excuse players, and Auto works around them', { tag: '@lineup' }, async ({ page }) => {
    await openApp(page);
    await slot(page, 'Shortstop').tap();
    const candidates = page.getByTestId('candidates').getByRole('button');
    await expect(candidates).toContainText([/Ortiz.*Primary81ARM/, /Novak.*Primary58ARM/, /Kim.*Secondary60ARM/, /Tanaka/]);
    await candidates.nth(1).tap();
    await slot(page, 'Shortstop').tap();
    await button(page, 'Lock').tap();
    await benched(page, 'Jun Kim').tap();
    await button(page, 'Mark absent').tap();

    await button(page, 'Auto').tap();
    await expect(slot(page, 'Second base')).toHaveAccessibleName('Second base: Mateo Ortiz');
    await expect(slot(page, 'Shortstop')).toHaveAccessibleName('Shortstop: Theo Novak, Locked');

    await benched(page, 'Ana Diaz').tap();
    await button(dialog(page, 'Ana Diaz'), /^Shortstop/).tap();
    await button(dialog(page, 'Theo Novak is locked at SS.'), 'Move anyway').tap();
    await expect(slot(page, 'Shortstop')).toHaveAccessibleName('Shortstop: Ana Diaz, Out of position');
});

test('the order is dragged around a locked spot, and follows its mode', { tag: '@lineup' }, async ({ page }) => {
    await openAutoLineup(page);
    await tab(page, 'Batting Order').tap();
    await batter(page, 'Kim').getByRole('button').tap();
    await button(page, 'Lock').tap();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await dragBatter(page, 'Brooks', 'Okafor');
    const order = ['Brooks', 'Kim', 'Okafor', 'Ortiz', ...AUTO_ORDER.slice(4)];
    await expect(batterNames(page)).toHaveText(order);

    await radio(page, 'With DH').tap();
    await expect(batterNames(page)).toHaveText([...order, 'Diaz']);
    await page.getByRole('switch', { name: 'DH bats for the pitcher' }).tap();
    await expect(batter(page, 'Tanaka')).toHaveCount(0);
    await radio(page, 'Everyone').tap();
    await expect(batterNames(page)).toHaveCount(12);
});

test('a draft survives a restart, and lineups are saved, copied, switched and deleted', { tag: '@lineup' }, async ({ page }) => {
    const name = async (text: string) => {
        await textbox(page, 'Name').fill(text);
        await button(page.getByRole('dialog'), 'Save').tap();
    };
    const menu = async (action: string) => {
        await button(page, 'More options').tap();
        await button(page, action).tap();
    };

    await openAutoLineup(page);
    await page.reload();
    await expect(fielders(page)).toHaveCount(9);
    await button(page, 'Save').tap();
    await name('Saturday');
    await menu('Duplicate');
    await name('Against lefties');
    await radio(page, 'Shift Right').tap();

    await button(page, 'Switch lineup: Against lefties').tap();
    await expect(radio(page, /^Against lefties/)).toContainText('Shift Right · 9 batters');
    await radio(page, /^Saturday/).tap();
    await expect(radio(page, 'Standard')).toBeChecked();
    await page.reload();
    await menu('Rename');
    await expect(textbox(page, 'Name')).toHaveValue('Saturday');
    await name('Sunday');

    await menu('Delete');
    await expect(radio(page, 'Shift Right')).toBeChecked();
    await page.getByRole('button', { name: 'Undo', disabled: false }).tap();
    await expect(button(page, 'Switch lineup: Sunday')).toBeVisible();

    await button(page, 'Start game').tap();
    await expect(radio(page, 'Sunday')).toBeChecked();
});

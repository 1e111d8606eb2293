import { END_GAME, recordEvent } from '@rosinbook/shared/game';
import { foxesGame } from '../dev/demo/foxesGame';
import { button, checkbox, dialog, expect, openApp, radio, shown, test } from './support/app';
import { closeEditor, correctResult, editor, logRow } from './support/corrections';
import { boxRows } from './support/games';
import { chooseFromMore, expectCount, expectRow, lastPlay, press } from './support/live';

const LOG = '/game/hawks/log';

test('a single three batters ago becomes an error, and can be undone and redone', { tag: '@scoring' }, async ({ page }) => {
    await openApp(page, LOG, { game: [foxesGame({ keys: ['single', 'walk', 'strikeout', 'double'] })] });
    await expectRow(page, 'totals-us', '1 2 0');
    await correctResult(page, 'Okafor singles', 'Error');
    await expectRow(page, 'totals-us', '1 1 0');
    await expectRow(page, 'totals-them', '0 0 1');
    await expect(logRow(page, 'Brooks doubles. Okafor scores. Kim to third.')).toBeVisible();

    await button(page, 'Undo').tap();
    await expect(logRow(page, 'Okafor singles')).toBeVisible();
    await page.reload();
    await button(page, 'Redo').tap();
    await expect(logRow(page, 'Okafor reaches on an error')).toBeVisible();
});

test('plays that no longer fit are marked until they are put right', { tag: '@scoring' }, async ({ page }) => {
    await openApp(page, LOG, { game: [foxesGame({ keys: ['single', 'homeRun', 'out', 'out', 'strikeout', 'double'] })] });
    await correctResult(page, 'Okafor singles', 'Out');
    await expect(shown(page, '2 plays no longer fit.')).toBeVisible();
    await expect(logRow(page, 'Rivera strikes out')).toContainText('The half was already over, so this does not count.');
    await expectRow(page, 'totals-us', '1 1 0');
    await expectRow(page, 'totals-them', '0 1 0');

    await button(page, 'Review').tap();
    await expect(editor(page)).toContainText('A runner in this play is no longer on base.');
    await button(page, 'Keep it this way').tap();
    await expect(editor(page)).toContainText('Rivera strikes out.');
    await button(editor(page), 'Delete').tap();
    await expect(shown(page, 'Tap a play to correct it.')).toBeVisible();

    await correctResult(page, 'Brooks is out', 'Walk');
    await logRow(page, 'Brooks walks. This half now ends without its third out.').tap();
    await button(page, 'Add the missing play').tap();
    await button(dialog(page, 'Add a missed play'), 'Strikeout').tap();
    await closeEditor(page);
    await expect(logRow(page, 'Rivera strikes out. 3 outs.')).toBeVisible();
    await expect(shown(page, 'Tap a play to correct it.')).toBeVisible();
});

test('a final game’s batter, pitcher, RBI and earned runs are corrected', { tag: '@scoring' }, async ({ page }) => {
    const played = foxesGame({ keys: ['triple', 'single', 'out', 'endHalf', 'walk', 'ball', 'homeRun', 'out'] });
    await openApp(page, LOG, { game: [recordEvent(played, END_GAME)] });

    await logRow(page, 'Batter 2 homers').tap();
    await checkbox(editor(page).getByRole('group', { name: 'Batter 1' }), 'Earned').tap();
    await button(page, 'Pitcher: 18 Tanaka').tap();
    await radio(page, '13 Chen').tap();
    await button(page, 'Add a pitch: Foul').tap();
    await closeEditor(page);

    await logRow(page, 'Kim singles').tap();
    await checkbox(editor(page), 'RBI').tap();
    await button(page, 'Insert before').tap();
    await button(page, 'Strikeout').tap();
    await button(page, 'Batter: 4 Kim').tap();
    await radio(page, '25 Brooks').tap();
    await closeEditor(page);

    await page.goto('/game/hawks/summary');
    expect((await boxRows(page, 'Riverside Foxes', 'Batting')).slice(0, 4)).toEqual([
        'Okafor 1 1 1 0 0 0',
        'Kim 1 0 1 0 0 0',
        'Ortiz 1 0 0 0 0 0',
        'Brooks 1 0 0 0 0 1',
    ]);
    expect((await boxRows(page, 'Riverside Foxes', 'Pitching')).slice(0, 2)).toEqual([
        expect.stringMatching(/^Tanaka 0\.0 0 1 0 1 0 \D?4\D?$/),
        'Chen 0.1 1 1 1 0 0 4',
    ]);
});

test('a scorer who looked away catches up', { tag: '@scoring' }, async ({ page }) => {
    await openApp(page, '/game/hawks/live', { game: [foxesGame()] });
    await chooseFromMore(page, 'Catch up');
    const sheet = dialog(page, 'Catch up');
    await radio(sheet.getByRole('radiogroup', { name: 'Balls' }), '2').tap();
    await radio(sheet.getByRole('radiogroup', { name: 'Outs' }), '1').tap();
    await button(sheet, 'Increase Missed runs').tap();
    await button(sheet, 'On third: Nobody').tap();
    await radio(sheet, '2 Ortiz').tap();
    await button(sheet, 'At bat: 7 Okafor').tap();
    await radio(sheet, '25 Brooks').tap();
    await button(sheet, 'Save').tap();

    await expectCount(page, 2, 0, 1);
    await press(page, 'single');
    await expect(lastPlay(page)).toContainText('Brooks singles. Ortiz scores.');
    await expectRow(page, 'totals-us', '2 1 0');
});

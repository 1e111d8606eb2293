import path from 'node:path';
import { FOXES_PLAYERS } from '../dev/demo/foxes';
import { button, dialog, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { chooseFile } from './support/files';
import { field, fielders } from './support/lineup';
import { addPlayers, createTeam } from './support/team';

const rosterRows = (page) => button(page, /, number \d+, overall/);

test.describe('team', { tag: '@core' }, () => {
    test('acceptance 1', async ({ page }) => {
        await createTeam(page, 'Riverside Foxes');
        await addPlayers(
            page,
            FOXES_PLAYERS.slice(0, 9).map(({ number, name }) => [number, name])
        );
        await expect(shown(page, 'Roster · 9')).toBeVisible();
        await expect(rosterRows(page)).toHaveCount(9);

        await tab(page, 'Lineup').tap();
        await expect(button(field(page), 'Shortstop: choose a player')).toBeVisible();
        await expect(fielders(page)).toHaveCount(0);
    });

    test('the player form keeps what was typed beside an error, and saves every field', async ({ page }) => {
        await openApp(page, '/player/new');
        await textbox(page, 'Name').fill("<b>Pat</b> O'Neil");
        await textbox(page, 'Number').fill('100');
        await button(page, 'Save').tap();
        await expect(page.getByRole('alert')).toHaveText('Enter a number from 0 to 99.');
        await expect(textbox(page, 'Name')).toHaveValue("<b>Pat</b> O'Neil");

        await button(page, 'Back').tap();
        await button(dialog(page, 'Discard changes?'), 'Keep editing').tap();
        await textbox(page, 'Number').fill('0');
        await chooseFile(button(page, 'Add photo'), path.join(__dirname, '../packages/mobile/assets/icon.png'));
        await expect(button(page, 'Change photo')).toBeVisible();
        await radio(page, 'Switch').tap();
        await radio(page, 'Catcher').tap();
        await page.getByRole('group', { name: 'Secondary positions' }).getByLabel('Left field').tap();
        for (let taps = 0; taps < 3; taps++) await button(page, 'Increase Power').tap();
        await button(page, 'Save').tap();
        await tab(page, 'Team').tap();

        await page.reload();
        const row = button(page, "<b>Pat</b> O'Neil, number 0, overall 51");
        await expect(row).toContainText('C · LF · Bats S');
        await expect(row.locator('img')).toHaveJSProperty('naturalWidth', 256);
    });

    test('deleting a player can be undone', async ({ page }) => {
        await openApp(page, '/player/kim/edit');
        await button(page, 'Delete player').tap();
        await expect(shown(page, 'Roster · 11')).toBeVisible();
        await button(page, 'Undo').tap();
        await expect(shown(page, 'Roster · 12')).toBeVisible();
    });

    test('an archived player whose number was given away comes back with a new one', async ({ page }) => {
        const [ortiz] = FOXES_PLAYERS;
        await openApp(page, '/team', { player: [ortiz, { ...ortiz, id: 'old', name: 'Lee Park', archived: true }] });
        await button(page, 'Restore Lee Park').tap();
        await textbox(page, 'Number').fill('3');
        await button(page, 'Restore').tap();
        await expect(shown(page, 'Roster · 2')).toBeVisible();
        await expect(button(page, /^Lee Park, number 3,/)).toBeVisible();
    });

    test('teams are added, renamed, switched and deleted', async ({ page }) => {
        await openApp(page, '/team');
        await button(page, 'Switch team: Riverside Foxes').tap();
        await button(page, 'New team').tap();
        await textbox(page, 'Name').fill('Cubs');
        await button(page, 'Create team').tap();
        await expect(shown(page, 'No players yet')).toBeVisible();

        await button(page, 'Switch team: Cubs').tap();
        await button(page, 'Rename Cubs').tap();
        await textbox(page, 'Name').fill('Fox Cubs');
        await button(page, 'Save').tap();
        await button(page, 'Switch team: Fox Cubs').tap();
        await radio(page, /Riverside Foxes/).tap();
        await expect(shown(page, 'Roster · 12')).toBeVisible();

        await button(page, 'Switch team: Riverside Foxes').tap();
        for (const name of ['Riverside Foxes', 'Fox Cubs']) {
            await button(page, `Delete ${name}`).tap();
            await button(dialog(page, `Delete ${name}?`), 'Delete team').tap();
        }
        await expect(textbox(page, 'Team name')).toBeVisible();
        expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => /(team|player):/.test(key)))).toEqual([]);
    });
});

import { button, expect, openApp, radio, tab, test, textbox } from './support/app';
import { activateByKeyboard } from './support/keyboard';
import { batterNames, slot } from './support/lineup';

test('a lineup is set and saved by keyboard and labels alone', { tag: '@release' }, async ({ page }) => {
    const sheet = page.getByRole('dialog');
    await openApp(page);

    await activateByKeyboard(button(page, 'Shortstop: choose a player'));
    await activateByKeyboard(button(sheet, /^Theo Novak/));
    await activateByKeyboard(button(page, 'Shortstop: Theo Novak'));
    await activateByKeyboard(button(sheet, 'Lock'));
    await activateByKeyboard(button(page, 'Auto'));
    await activateByKeyboard(radio(page, 'Shift Left'));
    await expect(slot(page, 'Shortstop')).toHaveAccessibleName('Shortstop: Theo Novak, Locked');
    await expect(radio(page, 'Shift Left')).toBeChecked();

    await activateByKeyboard(tab(page, 'Batting Order'));
    await activateByKeyboard(button(page, /Novak/));
    await activateByKeyboard(radio(sheet, 'Spot 1'));
    await expect(batterNames(page).first()).toHaveText('Novak');
    await expect(batterNames(page)).toHaveCount(9);

    await activateByKeyboard(button(page, 'Save'));
    await expect(textbox(page, 'Name')).toBeFocused();
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.type('Sunday\n');
    await expect(button(page, 'Switch lineup: Sunday')).toBeVisible();
});

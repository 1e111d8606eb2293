import { button, dialog, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { centerOf, touchPath } from './support/touch';

const preview = (page, side) => page.getByTestId('jersey-stage').getByTestId(`jersey-${side}`);

test.describe('the uniform designer', { tag: '@board' }, () => {
    test('a saved uniform dresses the roster, and is still there after a force-quit', async ({ page }) => {
        await openApp(page, '/team');
        await button(page, 'Uniform').tap();
        await expect(preview(page, 'front').getByTestId('lettering')).toHaveText('RIVERSIDEFOXES2');
        await button(page, /Show the next player/).tap();
        await expect(preview(page, 'back').getByTestId('lettering')).toHaveText('KIM4');

        await radio(page, 'Orchard').tap();
        await radio(page, 'Pattern and colors').tap();
        await radio(page, 'Sash').tap();
        await expect(preview(page, 'front').getByTestId('pattern-sash')).toHaveAttribute('fill', '#F6BE2C');
        await radio(page, 'Navy').tap();
        await button(page, 'Save to team').tap();

        const initials = button(page, /Haru Tanaka/).getByText('HT', { exact: true });
        await expect(initials).toHaveCSS('color', 'rgb(246, 190, 44)');
        await expect(initials.locator('..')).toHaveCSS('background-color', 'rgb(20, 40, 75)');

        await page.goto('/uniform');
        await expect(preview(page, 'back').getByTestId('cloth')).toHaveAttribute('fill', '#14284B');
        await expect(preview(page, 'back').getByTestId('pattern-sash')).toBeVisible();
    });

    test('any colour comes from the spectrum or its code, and a wrong code is refused beside the field', async ({ page }) => {
        await openApp(page, '/uniform');
        await radio(page, 'Pattern and colors').tap();
        await button(page, 'Custom color').tap();
        const code = textbox(page, 'Hex code');
        await touchPath(page, [await centerOf(page.getByRole('slider', { name: 'Hue' }))]);
        await expect(code).toHaveValue(/^#20[AB].[AB].$/);

        await code.fill('#12');
        await button(page, 'Done').tap();
        await expect(dialog(page, 'Custom color').getByRole('alert')).toHaveText('Enter a color code such as #1749B3.');
        await code.fill('0a7');
        await button(page, 'Done').tap();
        await expect(preview(page, 'front').getByTestId('cloth')).toHaveAttribute('fill', '#00AA77');
    });

    test('a number that would not read gets an outline, and leaving unsaved asks first', async ({ page }) => {
        await openApp(page, '/team');
        await button(page, 'Uniform').tap();
        await radio(page, 'Pattern and colors').tap();
        const outline = preview(page, 'back').getByTestId('lettering-outline');
        await expect(outline).toHaveCount(0);
        await tab(page, 'Number').tap();
        await radio(page, 'Red').tap();
        await expect(outline).toBeVisible();

        await button(page, 'Back').tap();
        await expect(shown(page, 'Discard changes?')).toBeVisible();
    });
});

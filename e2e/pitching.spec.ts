import { foxesGame } from '../dev/demo/foxesGame';
import { button, expect, openApp, radio, shown, test, textbox } from './support/app';
import { finishRatings, pickPlayer, sheetRow, startGame } from './support/games';
import { endGame, press } from './support/live';

test('pitch limits warn on the card, carry rest into the next game and never block @scoring', async ({ page }) => {
    const card = page.getByTestId('pitcher-card');
    await page.clock.setSystemTime('2026-09-12T11:00');
    await openApp(page, '/rules', { game: [foxesGame({ homeAway: 'home', keys: ['strikeout'] })] });
    await expect(radio(page, 'Off')).toBeChecked();
    await radio(page, 'Ages 9–10').tap();
    await button(page, 'Daily maximum Up to 75').tap();
    await textbox(page, 'Maximum pitches').fill('67');
    await button(page, 'Save').tap();
    await expect(button(page, 'Daily maximum Up to 67')).toBeVisible();

    await page.goto('/');
    await expect(card).toContainText(/At least 3 of 67.*Check count for rest/);
    await card.tap();
    await button(page, 'Correct the count for Tanaka').tap();
    await textbox(page, 'Pitches in this game').fill('65');
    await button(page, 'Save').tap();
    await sheetRow(page, 'Close').tap();
    await expect(card).toContainText(/65 of 67 pitches.*2 left · 3 days of rest/);
    await press(page, 'ball', 'ball');
    await expect(card).toContainText('At limit · 4 days of rest');
    await press(page, 'out');
    await expect(card).toContainText(/68 of 67 pitches.*Over limit/);
    await endGame(page);
    await finishRatings(page);
    await expect(shown(page, /68 pitches\sCan pitch again on Thu, Sep 17/)).toBeVisible();

    await page.clock.setSystemTime('2026-09-16T17:00');
    await page.goto('/');
    await startGame(page, { opponent: 'Mesa Coyotes', lineup: 'Auto' });
    await expect(card).toContainText('Lin');
    await card.tap();
    await expect(sheetRow(page, 'Haru Tanaka')).toContainText('Resting until Thu, Sep 17');
    await pickPlayer(page, 'Haru Tanaka');
    await expect(card).toContainText(/Tanaka.*Should be resting today/);
});

import { foxesGame } from '../dev/demo/foxesGame';
import { button, checkbox, expect, openApp, radio, test } from './support/app';
import { activateByKeyboard } from './support/keyboard';
import { expectHalf, key } from './support/live';

test('an inning is scored by keyboard and labels alone', { tag: '@release' }, async ({ page }) => {
    await openApp(page, '/', { game: [foxesGame()] });
    const topHalfControls = [
        button(page, 'Ball'),
        button(page, 'Single'),
        button(page, 'Okafor on first.'),
        button(page, 'Steal'),
        button(page, 'Single'),
        radio(page.getByRole('radiogroup', { name: '7 Okafor' }), 'Home'),
        button(page, 'Strikeout'),
        button(page, 'Out'),
        checkbox(page, 'Double play'),
    ];
    const bottomHalfControls = [
        button(page, /^Pitching/),
        button(page, /^Mia Lin/),
        button(page, 'HR'),
        button(page, 'Undo'),
        button(page, 'Out'),
        button(page, 'Out'),
        button(page, 'Strikeout'),
    ];

    for (const control of [...topHalfControls, ...bottomHalfControls]) await activateByKeyboard(control);

    await expectHalf(page, 'Top 2nd');
    await expect(page.getByRole('img', { name: 'Riverside Foxes: runs 1, hits 2, errors 0' })).toBeVisible();
    await expect(page.getByRole('img', { name: 'Harbor Hawks: runs 0, hits 0, errors 0' })).toBeVisible();
});

// A browser enlarges text by zooming, which divides the viewport's size in CSS pixels.
for (const { device, width, height, zoom } of [
    { device: 'phone', width: 390, height: 844, zoom: 1.5 },
    { device: 'desktop', width: 1280, height: 800, zoom: 2 },
]) {
    test.describe(`on a ${device} at ${zoom * 100}% zoom`, { tag: '@release' }, () => {
        test.use({ viewport: { width: Math.round(width / zoom), height: Math.round(height / zoom) }, locale: 'es-MX' });

        test('large text hides no key and clips no key label', async ({ page }) => {
            await openApp(page, '/game/hawks/live', { game: [foxesGame({ keys: ['walk', 'walk', 'single'] })] });
            await key(page, 'more').scrollIntoViewIfNeeded();
            const keys = page.getByTestId(/^key-/);

            await expect(keys).toHaveCount(16);
            for (const scoringKey of await keys.all()) await expect(scoringKey).toBeInViewport({ ratio: 0.98 });
            const clippedLabels = await keys
                .locator('[dir]')
                .evaluateAll((labels) =>
                    labels.filter((label) => label.scrollWidth > label.clientWidth).map((label) => label.textContent)
                );
            expect(clippedLabels).toEqual([]);
        });
    });
}

import type { Page } from '@playwright/test';
import { foxesGame } from '../dev/demo/foxesGame';
import { expect, openApp, test } from './support/app';
import { key, keyBoxes, score } from './support/live';

const STATES = ['walk walk walk', 'single', 'runner-2', 'ball', 'out', 'more-choices', 'error', 'homeRun', 'out out run', 'error'];

/** Controls that are out of view, covered or too small for a thumb, and key and chip labels that are cut short. */
const faults = (page: Page) =>
    page.locator(':is(button, [role=radio], [role=checkbox]):visible:not([disabled])').evaluateAll((controls) =>
        controls
            .filter((control) => {
                const { left, top, right, bottom, width, height } = control.getBoundingClientRect();
                const inView = left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
                const onTop = control.contains(document.elementFromPoint(left + width / 2, top + height / 2));
                const labels = /^(key|variant|base|mark|runner-play)-/.test(control.dataset.testid ?? '')
                    ? [...control.querySelectorAll('[dir]')]
                    : [];
                const cut = labels.some(
                    (label) => label.scrollWidth > label.clientWidth || label.scrollHeight > label.clientHeight + 4
                );
                return !inView || !onTop || Math.min(width, height) < 43.5 || cut;
            })
            .map((control) => control.ariaLabel ?? control.textContent)
    );

// The shorter heights are what a phone's status and home bars leave of 640 and of 568.
for (const [width, height, locale] of [
    [360, 640, 'en-US'],
    [360, 568, 'ja-JP'],
    [320, 548, 'es-MX'],
] as const) {
    test.describe(`${width}x${height} in ${locale}`, { tag: '@scoring' }, () => {
        test.use({ viewport: { width, height }, locale });

        test('no key moves and nothing takes a scroll', async ({ page }) => {
            await openApp(page, '/game/hawks/live', { game: [foxesGame({ rules: { runCap: 5 } })] });
            await key(page, 'ball').tap({ trial: true });
            const keys = await keyBoxes(page);
            expect(Object.keys(keys)).toHaveLength(16);

            for (const taps of STATES) {
                await score(page, taps);
                expect(await keyBoxes(page), taps).toEqual(keys);
                expect(await faults(page), taps).toEqual([]);
            }
        });
    });
}

test('twelve innings at 320 px can all be reached, and R H E stay in view', { tag: '@scoring' }, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/game/hawks/live', { game: [foxesGame({ keys: Array(11 * 6 + 1).fill('out') })] });
    const inning = (number) => page.getByRole('img', { name: `Inning ${number}:` });

    await expect(inning(12)).toBeInViewport({ ratio: 0.95 });
    await inning(1).scrollIntoViewIfNeeded();
    await expect(inning(1)).toBeInViewport({ ratio: 0.95 });
    await expect(page.getByRole('img', { name: 'Riverside Foxes: runs 0, hits 0, errors 0' })).toBeInViewport({ ratio: 1 });
});

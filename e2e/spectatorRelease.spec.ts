import { LANGUAGES } from '@rosinbook/shared/i18n';
import { gzipSync } from 'node:zlib';
import { sampleGame } from '../dev/api/sampleGame';
import { VIEWPORTS } from '../dev/browser/chromium';
import { FOXES, FOXES_PLAYERS } from '../dev/demo/foxes';
import { simulateGame } from '../dev/demo/simulateGame';
import { expect } from './support/app';
import { test } from './support/spectator';

const SCRIPT_BUDGET = 130_000;

const midGame = (fields = {}) =>
    simulateGame(sampleGame(fields), { seed: 3, until: (now) => now.inning > 1 && now.batting === 'us' && now.runners.length > 0 });

test.describe('the spectator page', { tag: '@release' }, () => {
    for (const locale of LANGUAGES) {
        test.describe(locale, () => {
            test.use({ locale, viewport: VIEWPORTS.tiny });

            test('loads at most 130 kB of gzipped JavaScript, and fits long names in 320 px', async ({ page, watch }) => {
                const scripts: Promise<Buffer>[] = [];
                page.on('response', (response) => response.request().resourceType() === 'script' && scripts.push(response.body()));
                const name = 'W'.repeat(30);
                await watch(midGame({ opponent: name, players: FOXES_PLAYERS.map((fox) => ({ ...fox, name })) }), {
                    ...FOXES,
                    name,
                });

                for (const each of await page.getByRole('tab').all()) {
                    await each.click();
                    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(VIEWPORTS.tiny.width);
                }
                // A text from an area that the page does not load would show as its key.
                await expect(page.getByText(/^[a-z]+\.[a-z][\w.]+$/)).toHaveCount(0);

                const sizes = (await Promise.all(scripts)).map((script) => gzipSync(script).length);
                expect(sizes, 'the page and one language').toHaveLength(2);
                expect(sizes[0] + sizes[1]).toBeLessThanOrEqual(SCRIPT_BUDGET);
            });
        });
    }
});

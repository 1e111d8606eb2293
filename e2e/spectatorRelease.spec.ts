import { END_GAME, recordEvent, SUSPEND_GAME } from '@rosinbook/shared/game';
import { LANGUAGES } from '@rosinbook/shared/i18n';
import { gzipSync } from 'node:zlib';
import { sampleGame } from '../dev/api/sampleGame';
import { VIEWPORTS } from '../dev/browser/chromium';
import { FOXES, FOXES_PLAYERS } from '../dev/demo/foxes';
import { simulateGame } from '../dev/demo/simulateGame';
import { findSeriousViolations } from './support/accessibility';
import { expect, tab } from './support/app';
import { API_URL, headline, notice, switchableSocket, test, VIDEO_ID } from './support/spectator';

const SCRIPT_BUDGET = 130_000;

const midGame = (fields = {}) =>
    simulateGame(sampleGame(fields), { seed: 3, until: (now) => now.inning > 1 && now.batting === 'us' && now.runners.length > 0 });

async function expectAccessible(page, state) {
    expect.soft(await findSeriousViolations(page), state).toEqual([]);
}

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

    for (const [colorScheme, size] of [
        ['light', 'phone'],
        ['dark', 'desktop'],
    ] as const) {
        test.describe(`${colorScheme}, ${size}`, () => {
            test.use({ colorScheme, viewport: VIEWPORTS[size], contextOptions: { reducedMotion: 'reduce' } });

            test('axe finds nothing serious on any tab or in any state', async ({ page, watch }) => {
                async function checkTabs(state) {
                    for (const name of ['Cheer', 'Lineup', 'YouTube', 'Stats', 'Live']) {
                        await tab(page, name).click();
                        await expectAccessible(page, `${name}, ${state}`);
                    }
                }
                async function checkState(locator, text) {
                    await expect(locator).toContainText(text);
                    await expectAccessible(page, text);
                }

                const socket = await switchableSocket(page);
                const coach = await watch(sampleGame());
                await checkTabs('before the first pitch');

                const game = midGame();
                coach.show(game, { youtubeId: VIDEO_ID });
                await expect(page.getByRole('heading', { name: 'Top 2nd' })).toBeVisible();
                await checkTabs('in play');

                coach.disconnect();
                await checkState(notice(page), 'The coach’s phone is offline');
                coach.show(game, { stoppedAtSeq: game.journal.length });
                await checkState(notice(page), 'The coach stopped sharing');
                const suspended = recordEvent(game, SUSPEND_GAME);
                coach.show(suspended);
                await checkState(notice(page), 'The game is suspended');
                coach.show(recordEvent(suspended, END_GAME));
                await checkState(page.getByRole('tabpanel'), 'Thanks for following');
                await socket.cut();
                await checkState(notice(page), 'Your connection is down');
                await page.reload();
                await checkState(headline(page), 'Reconnecting');
                await coach.remove();
                socket.mend();
                await checkState(headline(page), 'This game isn’t here');
                await page.goto(API_URL);
                await checkState(headline(page), 'Follow a game live');
            });
        });
    }
});

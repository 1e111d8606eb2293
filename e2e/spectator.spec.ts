import {
    changeDefense,
    END_GAME,
    foldGame,
    insertEvent,
    mapNames,
    pinchHit,
    recordEvent,
    SUSPEND_GAME,
    UNDO,
} from '@rosinbook/shared/game';
import { FOXES } from '../dev/demo/foxes';
import { foxesGame } from '../dev/demo/foxesGame';
import { button, expect, tab } from './support/app';
import { API_URL, headline, LANGUAGE_CHUNK_GLOB, notice, plays, switchableSocket, test, VIDEO_ID } from './support/spectator';

const twoRunHomer = (...then) => foxesGame({ keys: ['single', 'homeRun', ...then] });

const items = (page, name) => page.getByRole('list', { name, exact: true }).getByRole('listitem');
const cells = (page, table, row) => page.getByRole('group', { name: table }).getByRole('row', { name: row }).getByRole('cell');

test.describe('the spectator page', { tag: '@live' }, () => {
    test('Live follows plays, runners, the count and an undo', async ({ page, watch }) => {
        const coach = await watch(foxesGame());
        await expect(page.getByText('No plays yet')).toBeVisible();

        const keys = ['strikeout', 'double', 'ball', 'ball', 'strike'];
        coach.show(twoRunHomer(...keys));
        await expect(page.getByRole('img', { name: 'The count is 2-1. 1 out.' })).toBeVisible();
        await expect(page.getByRole('img', { name: 'Top 1st' })).toBeVisible();
        await expect(page).toHaveTitle('Riverside Foxes 2, Harbor Hawks 0');
        await expect(cells(page, 'Score by inning', 'Foxes')).toHaveText(['2', '', '', '', '', '', '2', '3', '0']);
        await expect(items(page, 'Runners on base')).toHaveText([/Eli B\. on second/]);
        await expect(page.getByRole('region', { name: 'At bat' })).toContainText(/8 Luz R\..*On deck: Wei C\./);
        await expect(plays(page)).toHaveText([
            /2-1 to Luz R\.$/,
            /doubles/,
            /strikes out/,
            /Jun K\. homers.*2–0/,
            /Chidi O\. singles/,
        ]);

        await button(page, 'Scoring plays').click();
        const homer = twoRunHomer(...keys, 'homeRun');
        coach.show(homer);
        await expect(plays(page)).toHaveText([/4–0/, /2–0/]);
        coach.show(recordEvent(homer, UNDO));
        await expect(plays(page)).toHaveText([/2–0/]);
    });

    test('a play that a correction puts past the third out is left out', async ({ page, watch }) => {
        const game = foxesGame({ keys: ['out', 'out', 'homeRun'] });
        const coach = await watch(game);
        await expect(headline(page)).toHaveText('Riverside Foxes 1, Harbor Hawks 0');

        const strikeout = foxesGame({ keys: ['out', 'out', 'strikeout'] }).journal.at(-1).event;
        coach.show(recordEvent(game, insertEvent(foldGame(game).steps.at(-1).id, strikeout)));
        await expect(headline(page)).toHaveText('Riverside Foxes 0, Harbor Hawks 0');
        await expect(plays(page)).toHaveText([/strikes out/, /is out/, /is out/]);
    });

    test('the score is on every tab, and the keyboard and a reload keep the place', async ({ page, watch }) => {
        await watch(twoRunHomer());
        await tab(page, 'Live').focus();
        for (const name of ['YouTube', 'Stats', 'Cheer', 'Lineup']) {
            await page.keyboard.press('ArrowRight');
            await expect(page.getByRole('tabpanel')).toHaveAccessibleName(name);
            await expect(page.getByRole('banner').locator('p', { hasText: /^2$/ })).toBeInViewport();
        }
        await items(page, 'Not in the batting order').last().scrollIntoViewIfNeeded();
        await expect(page.getByRole('banner').locator('p', { hasText: /^2$/ })).toBeInViewport();
        await page.reload();
        await expect(page.getByRole('tabpanel')).toHaveAccessibleName('Lineup');
    });

    test('Lineup shows who is up, a shift and a substitute', async ({ page, watch }) => {
        let game = twoRunHomer();
        const coach = await watch(game);
        await tab(page, 'Lineup').click();
        const order = items(page, 'Batting Order');
        await expect(items(page, 'In the field')).toHaveCount(9);
        await expect(order).toContainText([/Chidi O\..*1 for 1/, /Mateo O\..*At bat/, /Eli B\..*On deck/]);
        const centerFielder = items(page, 'In the field').filter({ hasText: 'Center field: Chidi O.' });
        const { x } = await centerFielder.boundingBox();

        game = recordEvent(game, changeDefense(foldGame(game).now, 'us', { formation: 'shiftLeft' }));
        coach.show(recordEvent(game, pinchHit(foldGame(game).now, { id: 'novak', name: 'Theo Novak', number: 11 })));
        await expect(page.getByText('Shift Left')).toBeVisible();
        await expect.poll(async () => (await centerFielder.boundingBox()).x).toBeLessThan(x - 30);
        await expect(order.nth(2)).toContainText(/Theo N\..*At bat/);

        await button(page, 'Harbor Hawks').click();
        await expect(order.first()).toContainText(/Batter 1.*Up next/);
    });

    test('Stats has the box score of each team', async ({ page, watch }) => {
        await watch(twoRunHomer('strikeout', 'walk'));
        await tab(page, 'Stats').click();
        await expect(cells(page, 'Batting', 'Jun K.')).toHaveText(['1', '1', '1', '2', '0', '0']);
        await expect(cells(page, 'Batting', 'Totals')).toHaveText(['3', '2', '2', '2', '1', '1']);
        await expect(page.getByRole('tabpanel').getByRole('definition')).toHaveText(['Jun K.', '1']);
        await button(page, 'Harbor Hawks').click();
        await expect(cells(page, 'Pitching', 'Pitcher 1')).toHaveText(['0.1', '2', '2', '2', '1', '1', '9+']);
    });

    test('cheers are shared, and a burst of taps counts once', async ({ page, context, watch }) => {
        const coach = await watch(foxesGame());
        const other = await context.newPage();
        await other.goto(`${coach.link}#cheer`);
        await tab(page, 'Cheer').click();
        await expect(page.getByText('2 watching')).toBeVisible();

        await button(page, 'Love it! 0').evaluate(async (tile: HTMLElement) => {
            for (let tap = 0; tap < 5; tap += 1) await Promise.resolve(tile.click());
        });
        await button(other, 'Love it! 1').click();
        for (const spectator of [page, other]) await expect(button(spectator, 'Love it! 2')).toBeEnabled();
    });

    test('YouTube loads when its tab opens and never again', async ({ page, watch, outsideRequests }) => {
        const coach = await watch(foxesGame());
        coach.show(twoRunHomer(), { youtubeId: VIDEO_ID });
        await expect(plays(page)).toHaveCount(2);
        expect(outsideRequests).toEqual([]);

        await tab(page, 'YouTube').click();
        await expect(page.getByRole('link', { name: 'Open in YouTube' })).toHaveAttribute(
            'href',
            `https://www.youtube.com/watch?v=${VIDEO_ID}`
        );
        const position = page.frameLocator('iframe').getByLabel('Position');
        await position.fill('12:34');

        await tab(page, 'Live').click();
        coach.show(twoRunHomer(), { youtubeId: VIDEO_ID, names: 'numbers' });
        await expect(plays(page)).toContainText(['#4 homers.']);
        await page.setViewportSize({ width: 844, height: 390 });
        await page.getByLabel('Language').selectOption('es');
        await expect(tab(page, 'Animar')).toBeVisible();
        await expect(page.getByRole('tabpanel')).toContainText(/#4.*jonrón/);
        await tab(page, 'YouTube').click();
        await expect(position).toHaveValue('12:34');
        expect(outsideRequests).toEqual([`https://www.youtube-nocookie.com/embed/${VIDEO_ID}?playsinline=1`]);
    });

    test('"No stream" gives way when the coach adds a video', async ({ page, watch }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        const coach = await watch(foxesGame());
        await tab(page, 'YouTube').click();
        await expect(page.getByRole('heading', { name: 'No stream' })).toBeVisible();
        coach.show(foxesGame(), { youtubeId: VIDEO_ID });
        const { width, height } = await page.getByTitle('The game on YouTube').boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(200);
    });

    test('"Reconnecting" says whose connection is down, and the game catches up', async ({ page, watch }) => {
        const socket = await switchableSocket(page);
        const coach = await watch(foxesGame({ keys: ['single'] }));
        await expect(plays(page)).toHaveCount(1);

        coach.disconnect();
        await expect(notice(page)).toContainText(/Reconnecting.*The coach’s phone is offline/);
        await socket.cut();
        await expect(notice(page)).toContainText(/Reconnecting.*Your connection is down/);
        coach.show(twoRunHomer());
        await expect(plays(page)).toHaveCount(1);
        await tab(page, 'Cheer').click();
        await expect(button(page, 'Love it! 0')).toBeDisabled();

        socket.mend();
        await expect(notice(page)).toBeEmpty();
        await expect(headline(page)).toHaveText('Riverside Foxes 2, Harbor Hawks 0');
        await expect(button(page, 'Love it! 0')).toBeEnabled();
    });

    test('one link goes through stopped, live again, suspended, final and deleted', async ({ page, watch }) => {
        const game = twoRunHomer('out', 'out', 'out', 'out', 'out', 'out');
        const coach = await watch(game);
        coach.show(game, { stoppedAtSeq: game.journal.length });
        await expect(notice(page)).toContainText('The coach stopped sharing');
        await expect(headline(page)).toHaveText('Riverside Foxes 2, Harbor Hawks 0');
        coach.show(game);
        await expect(notice(page)).toBeEmpty();

        const suspended = recordEvent(game, SUSPEND_GAME);
        coach.show(suspended);
        await expect(notice(page)).toContainText('The game is suspended');

        coach.show(recordEvent(suspended, END_GAME));
        await expect(page.getByRole('heading', { name: 'Riverside Foxes won' })).toBeVisible();
        await expect(page.getByText('Final/1')).toBeVisible();
        await expect(notice(page)).toBeEmpty();
        await button(page, 'See the box score').click();
        await expect(page.getByRole('tabpanel')).toHaveAccessibleName('Stats');

        await coach.remove();
        await expect(headline(page)).toHaveText('This game isn’t here');
        await expect(page.getByText('Foxes')).toHaveCount(0);
        await expect(page).toHaveTitle('Rosinbook');
    });

    test('an unknown link, a cut-off link and no link each say what to do', async ({ page }) => {
        for (const id of ['A'.repeat(22), 'AAA']) {
            await page.goto(`${API_URL}/watch/${id}`);
            await expect(headline(page)).toHaveText('This game isn’t here');
        }
        await page.goto(API_URL);
        await expect(headline(page)).toHaveText('Follow a game live');
    });

    test('the page reloads itself when its language fails to load', async ({ page, watch }) => {
        await page.route(LANGUAGE_CHUNK_GLOB, (route) => route.abort(), { times: 1 });
        const failedRequest = page.waitForEvent('requestfailed');
        await watch(twoRunHomer());
        expect((await failedRequest).url()).toContain('/assets/page-');
        await expect(headline(page)).toHaveText('Riverside Foxes 2, Harbor Hawks 0');
    });

    test('markup in a name stays text', async ({ page, watch }) => {
        const [team, opponent, player] = ['<b>Foxes</b> {{home}}', '</title><i>Hawks &amp; $&', '<img/src=x>$t(baseball.bench)'];
        const plain = foxesGame({ keys: ['double'] });
        const game = { ...plain, opponent, setup: mapNames(plain.setup, (name, { id }) => (id === 'okafor' ? player : name)) };
        const coach = await watch(game, { ...FOXES, name: team });
        coach.show(game, { names: 'full' });

        await expect(plays(page)).toContainText([`${player} doubles.`]);
        await expect(page).toHaveTitle(`${team} 0, ${opponent} 0`);
        for (const name of ['Cheer', 'Lineup', 'YouTube', 'Stats']) {
            await tab(page, name).click();
            await expect(page.getByRole('tabpanel')).toContainText(player);
        }
        await expect(page.locator('b, i, img')).toHaveCount(0);
    });

    test.describe('in a Hong Kong browser', () => {
        test.use({ locale: 'zh-HK' });

        test('it opens in Traditional Chinese, and remembers another language once chosen', async ({ page, watch }) => {
            await watch(twoRunHomer());
            await expect(page.getByRole('heading', { name: '1局上' })).toBeVisible();
            for (const [language, half] of Object.entries({ es: 'Alta de la 1.ª', ja: '1回表', en: 'Top 1st', ko: '1회초' })) {
                await page.getByRole('combobox').selectOption(language);
                await expect(page.getByRole('heading', { name: half })).toBeVisible();
                await expect(page.locator('html')).toHaveAttribute('lang', language);
            }
            await page.reload();
            await expect(tab(page, '응원')).toBeVisible();
        });
    });
});

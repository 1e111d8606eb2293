import type { Page } from '@playwright/test';
import { en } from '@rosinbook/shared/locales/en';
import { FOXES } from '../../dev/demo/foxes';
import { readRealGames, type RealGame } from '../../dev/tools/replay/realGames';
import { expect, openApp, test } from '../support/app';
import { boxRows, finishRatings } from '../support/games';
import { endGame, expectRow, press, type Key } from '../support/live';
import { perform } from './perform';
import { gameBeforeFirstPitch, scoringScript, surname } from './scoringScript';

type Official = Record<'away' | 'home', { line: number[]; errors: number; batting: Record<string, Record<string, number>> }>;

const MOST_TAPS_A_TURN = 1.25;
const IN_TABLE = ['ab', 'r', 'h', 'rbi', 'bb', 'so'];
const IN_NOTES = ['double', 'triple', 'hr', 'hbp', 'sf', 'sh', 'sb', 'cs'] as const;

/** Those that GAME_IDS lists, with commas between; otherwise the file's first, middle and last. */
function chosenGames() {
    const games = readRealGames(process.env.GAMES_FILE) as (RealGame & { official: Official })[];
    const ids = process.env.GAME_IDS?.split(',') ?? [0, games.length >> 1, games.length - 1].map((index) => games[index].id);
    const chosen = games.filter(({ id }) => ids.includes(id));
    expect(new Set(chosen.map(({ id }) => id))).toEqual(new Set(ids));
    return chosen;
}

/** Adds the taps that the plays took to `taps`. Pitches and substitutions are not counted. */
async function enter(page: Page, real: RealGame, taps: { results: number; between: number }) {
    const keys: Key[] = [];
    const pressKeys = async () => keys.length > 0 && press(page, ...(keys.splice(0) as [Key, ...Key[]]));

    await openApp(page, '/', { game: [gameBeforeFirstPitch(real)] });
    for (const action of scoringScript(real).actions) {
        const kind = 'betweenPitches' in action && action.betweenPitches ? 'between' : 'results';
        if ('pitch' in action) keys.push(action.pitch);
        else if ('key' in action) {
            keys.push(action.key);
            taps[kind] += 1;
        } else {
            await pressKeys();
            taps[kind] += await perform(page, action);
        }
    }
    await pressKeys();
    await endGame(page);
    await finishRatings(page);
}

async function expectOfficial(page: Page, { away, home }: Official) {
    const total = ({ batting }: typeof home, figure: string) =>
        Object.values(batting).reduce((sum, line) => sum + (line[figure] ?? 0), 0);
    const totals = (side: typeof home) => `${total(side, 'r')} ${total(side, 'h')} ${side.errors}`;
    await expectRow(page, 'line-away', away.line.join(' '));
    await expectRow(page, 'line-home', away.line.map((_, inning) => home.line[inning] ?? 'X').join(' '));
    await expectRow(page, 'totals-them', totals(away));
    await expectRow(page, 'totals-us', totals(home));

    const batters = Object.entries(home.batting);
    const withFigures = (rows: string[]) => rows.filter((row) => / [1-9]/.test(row)).sort();
    expect(withFigures((await boxRows(page, FOXES.name, 'Batting')).slice(0, -1))).toEqual(
        withFigures(batters.map(([id, line]) => [surname(id), ...IN_TABLE.map((figure) => line[figure] ?? 0)].join(' ')))
    );

    const notes = Object.fromEntries((await page.getByTestId('box-note').allTextContents()).map((note) => note.split('  ')));
    for (const figure of IN_NOTES) {
        const credits = batters.flatMap(([id, { [figure]: count }]) =>
            count ? surname(id) + (count > 1 ? ` (${count})` : '') : []
        );
        expect(notes[en.baseball.batting[figure]]?.split(', ').sort() ?? [], figure).toEqual(credits.sort());
    }
}

test('real games, entered by taps alone, reach the official line score and batting lines', async ({ page }) => {
    const games = chosenGames();
    test.setTimeout(games.length * 240_000);
    const taps = { results: 0, between: 0 };
    let turns = 0;
    for (const game of games) {
        await test.step(game.id, async () => {
            await enter(page, game, taps);
            turns += game.steps.filter((step) => 'play' in step && step.play !== 'runners').length;
            await expectOfficial(page, game.official);
        });
    }
    const each = (count: number) => (count / turns).toFixed(2);
    console.log(
        `${games.length} games, ${turns} plate appearances: ${each(taps.results)} taps each for the result and its runners`
    );
    console.log(`With steals and other plays between pitches: ${each(taps.results + taps.between)}`);
    expect(taps.results / turns).toBeLessThanOrEqual(MOST_TAPS_A_TURN);
});

import type { Page } from '@playwright/test';
import { batterEvent, changeResult, correctPitchTotal, foldGame, recordEvent, type Game } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import { presetLimits } from '@rosinbook/shared/pitching';
import { FOXES } from '../../dev/demo/foxes';
import { foxesGame } from '../../dev/demo/foxesGame';
import { simulateGame } from '../../dev/demo/simulateGame';
import { button, dialog, expect, openApp, shown, textbox } from '../support/app';
import { sheetRow } from '../support/games';
import { key, score } from '../support/live';
import type { Scene } from './scene';

const TEAM_WITH_PITCH_LIMITS = { ...FOXES, pitchLimits: presetLimits('11-12') };

/** We are at bat in the fourth inning, with one out and runners on first and second. */
function createFourthInningGame() {
    let game = simulateGame(foxesGame({ homeAway: 'home' }), {
        seed: 3,
        until: ({ inning, batting }) => inning === 4 && batting === 'us',
    });
    for (const batterKey of ['strikeout', 'single', 'walk'] as const)
        game = recordEvent(game, batterEvent(foldGame(game).now, batterKey));
    return game;
}

/** The opponent has reached the run cap, its order has wrapped, and our pitcher is near the daily maximum. */
function createRunCapGame() {
    const game = foxesGame({ homeAway: 'home', rules: { runCap: 6 }, keys: Array(9).fill('single') });
    return recordEvent(game, correctPitchTotal('us', 'tanaka', 79));
}

/** The first single is corrected to an out, so the home run's runner is no longer on base. */
function createGameWithMisfit() {
    const game = foxesGame({ keys: ['single', 'ball', 'foul', 'homeRun', 'walk'] });
    return recordEvent(game, changeResult(foldGame(game).steps[0], 'OUT')!);
}

const openGameScreen = (page: Page, screen: string, game: Game) =>
    openApp(page, `/game/${game.id}/${screen}`, { team: [TEAM_WITH_PITCH_LIMITS], game: [game] });

async function openLiveScreen(page: Page, game: Game, taps = '') {
    await openGameScreen(page, 'live', game);
    await key(page, 'ball').waitFor();
    await score(page, taps);
}

/** A scene that opens a sheet with `taps`, then taps each of the rows that `getRowNames` returns. */
function createSheetScene(
    name: string,
    createGame: () => Game,
    taps: string,
    getRowNames = (_t: Translate): string[] => []
): Scene {
    return {
        name,
        async open(page, t) {
            await openLiveScreen(page, createGame(), taps);
            for (const rowName of getRowNames(t)) await sheetRow(page, rowName).tap();
            const heading = page.getByRole('dialog').getByRole('heading').first();
            // On a short phone, tapping the last row scrolls the heading out of the viewport.
            await heading.scrollIntoViewIfNeeded();
            await expect(heading).toBeInViewport();
        },
    };
}

export const LIVE_SCENES: Scene[] = [
    { name: 'live-empty', open: (page) => openLiveScreen(page, foxesGame({ rules: { innings: 9 } })) },
    { name: 'live-hit', open: (page) => openLiveScreen(page, createFourthInningGame(), 'single') },
    { name: 'live-out', open: (page) => openLiveScreen(page, createFourthInningGame(), 'out') },
    { name: 'live-runner-menu', open: (page) => openLiveScreen(page, createFourthInningGame(), 'walk runner-1') },
    { name: 'live-run-cap', open: (page) => openLiveScreen(page, createRunCapGame(), 'error') },
    createSheetScene('live-adjust-sheet', createFourthInningGame, 'error adjust-play'),
    createSheetScene('live-more-sheet', foxesGame, 'more'),
    createSheetScene('live-catch-up-sheet', createFourthInningGame, 'more', (t) => [t('live.more.catchUpDetail')]),
    createSheetScene('live-substitutions-sheet', createFourthInningGame, 'sub'),
    createSheetScene('live-our-pitcher-sheet', createRunCapGame, 'pitcher-card'),
    createSheetScene('live-their-pitcher-sheet', createFourthInningGame, 'pitcher-card'),
    createSheetScene('live-our-batter-sheet', foxesGame, 'batter-card'),
    createSheetScene('live-their-batter-sheet', createRunCapGame, 'batter-card'),
    createSheetScene('live-current-batter-sheet', foxesGame, 'batter-card', (t) => [t('people.spot.otherBatter')]),
    createSheetScene('live-runner-sheet', foxesGame, 'single sub', (t) => [t('people.runner.title', { name: 'Okafor' })]),
    createSheetScene('live-reorder-sheet', foxesGame, 'sub', (t) => [t('people.order.detail'), t('people.order.reorder')]),
    createSheetScene(
        'live-arrival-sheet',
        () => foxesGame({ absent: ['lin', 'diaz'] }),
        'sub',
        (t) => [t('people.arrival.title')]
    ),
    createSheetScene('live-leave-sheet', foxesGame, 'sub', (t) => [t('people.leave.title'), 'Jun Kim']),
    createSheetScene(
        'live-fielder-sheet',
        () => foxesGame({ everyoneBats: true }),
        'batter-card',
        (t) => [t('people.leave.named', { name: 'Okafor' }), t('people.leave.skip')]
    ),
    createSheetScene('live-pitch-counts-sheet', createFourthInningGame, 'sub', (t) => [t('people.pitchCounts.title')]),
    {
        name: 'live-pitch-count-dialog',
        async open(page, t) {
            await openLiveScreen(page, createRunCapGame(), 'pitcher-card');
            await button(page, t('people.pitchCounts.correctFor', { name: 'Tanaka' })).tap();
            await textbox(page, t('pitching.fields.total')).waitFor();
        },
    },
    {
        name: 'live-new-player-dialog',
        async open(page, t) {
            await openLiveScreen(page, foxesGame(), 'sub');
            await sheetRow(page, t('people.arrival.title')).tap();
            await sheetRow(page, t('people.arrival.newcomer')).tap();
            await button(page, t('common.save')).tap();
            await shown(page, t('common.errors.nameRequired')).waitFor();
        },
    },
    {
        name: 'live-end-game-dialog',
        async open(page, t) {
            await openLiveScreen(page, createFourthInningGame(), 'more');
            await button(page, t('live.more.end')).tap();
            await dialog(page, t('live.endGame.title')).waitFor();
        },
    },
    {
        name: 'live-defense',
        async open(page, t) {
            await openGameScreen(page, 'defense', recordEvent(foxesGame(), correctPitchTotal('us', 'rivera', 41)));
            await button(page, t('common.save')).waitFor();
        },
    },
    {
        name: 'live-opponent-order',
        async open(page, t) {
            await openGameScreen(page, 'opponent', foxesGame());
            await button(page, t('common.save')).waitFor();
        },
    },
    {
        name: 'live-log-empty',
        async open(page, t) {
            await openGameScreen(page, 'log', foxesGame());
            await shown(page, t('corrections.emptyTitle')).waitFor();
        },
    },
    {
        name: 'live-log-full',
        async open(page) {
            await openGameScreen(page, 'log', createFourthInningGame());
            await page.getByTestId('play-log').getByRole('button').first().waitFor();
        },
    },
    {
        name: 'live-log-editor',
        async open(page, t) {
            await openGameScreen(page, 'log', createGameWithMisfit());
            await button(page, t('corrections.review')).tap();
            await expect(button(page, t('corrections.insert'))).toBeInViewport();
        },
    },
    {
        name: 'live-log-insert',
        async open(page, t) {
            await openGameScreen(page, 'log', foxesGame({ keys: ['single', 'walk'] }));
            await page.getByRole('button', { name: t('plays.results.BB', { name: 'Kim' }) }).tap();
            await button(page, t('corrections.insert')).tap();
            await shown(page, t('corrections.insertHint')).waitFor();
        },
    },
];

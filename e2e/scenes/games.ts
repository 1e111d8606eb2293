import type { Page } from '@playwright/test';
import { createGame, recordEvent, SUSPEND_GAME } from '@rosinbook/shared/game';
import { demoSeason } from '../../dev/demo/demoSeason';
import { FOXES, FOXES_PLAYERS } from '../../dev/demo/foxes';
import { foxesGame } from '../../dev/demo/foxesGame';
import { button, expect, openApp, shown, tab, textbox } from '../support/app';
import { toggle } from '../support/games';
import type { Scene } from './scene';

const SUMMARY_PATH = '/game/game-1/summary';
const SCORE_ONLY_GAME = createGame({
    id: 'coyotes',
    teamId: FOXES.id,
    opponent: 'Mesa Valley Junior Coyotes',
    date: '2026-09-05T10:00',
    homeAway: 'home',
    rules: FOXES.rules,
    finalScore: { us: 12, them: 10 },
});

function openSeason(page: Page, path: string, gameCount = 1) {
    return openApp(page, path, demoSeason({ games: gameCount }));
}

export const GAMES_SCENES: Scene[] = [
    {
        name: 'games-list-empty',
        async open(page, t) {
            await openApp(page, '/games');
            await shown(page, t('games.empty.title')).waitFor();
        },
    },
    {
        name: 'games-list-full',
        async open(page) {
            const season = demoSeason({ games: 12, inProgress: true });
            const suspendedGame = recordEvent(foxesGame({ keys: ['homeRun'] }), SUSPEND_GAME);
            await openApp(page, '/games', { ...season, game: [...season.game, suspendedGame, SCORE_ONLY_GAME] });
            await page.getByTestId('game-card').first().waitFor();
        },
    },
    {
        name: 'games-setup-full',
        async open(page) {
            await openSeason(page, '/game/new', 4);
            await page.getByTestId('setup-batter').first().waitFor();
        },
    },
    {
        name: 'games-setup-eight-players',
        async open(page) {
            await openApp(page, '/game/new', { player: FOXES_PLAYERS.slice(0, 8) });
            await page.getByTestId('setup-batter').last().scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'games-setup-score-only-errors',
        async open(page, t) {
            await openApp(page, '/game/new');
            await tab(page, t('games.setup.modes.scoreOnly')).tap();
            await button(page, t('games.setup.saveResult')).tap();
            await shown(page, t('common.errors.nameRequired')).waitFor();
        },
    },
    {
        name: 'games-attendance-sheet',
        async open(page, t) {
            await openApp(page, '/game/new');
            await page.getByRole('button', { name: t('games.attendance.title') }).tap();
            await toggle(page, 'Jun Kim').tap();
        },
    },
    {
        name: 'games-rules',
        async open(page, t) {
            await openSeason(page, '/rules', 0);
            await toggle(page, t('rules.runCap.detail')).tap();
            await shown(page, t('pitching.limits.dailyMaximum')).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'games-edit',
        async open(page, t) {
            await openSeason(page, '/game/game-1/edit');
            await button(page, t('rules.mercy.remove')).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'games-ratings',
        async open(page, t) {
            await openSeason(page, '/game/game-1/ratings');
            await shown(page, t('games.ratings.hint')).waitFor();
        },
    },
    {
        name: 'games-note-dialog',
        async open(page, t) {
            await openSeason(page, '/game/game-1/ratings');
            await button(page, t('games.ratings.noteFor', { name: 'Jun Kim' })).tap();
            await textbox(page, t('games.ratings.note')).waitFor();
        },
    },
    {
        name: 'games-summary-box-score',
        async open(page) {
            await openSeason(page, SUMMARY_PATH);
            await page.getByRole('table').first().waitFor();
        },
    },
    {
        name: 'games-summary-pitching',
        async open(page, t) {
            await openSeason(page, SUMMARY_PATH);
            await shown(page, t('pitching.after.title')).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'games-summary-plays',
        async open(page, t) {
            await openSeason(page, SUMMARY_PATH);
            await tab(page, t('games.summary.tabs.plays')).tap();
        },
    },
    {
        name: 'games-summary-score-only',
        async open(page, t) {
            await openApp(page, `/game/${SCORE_ONLY_GAME.id}/summary`, { game: [SCORE_ONLY_GAME] });
            await shown(page, t('games.summary.scoreOnly')).waitFor();
        },
    },
    {
        name: 'games-summary-menu-sheet',
        async open(page, t) {
            await openSeason(page, SUMMARY_PATH);
            await button(page, t('common.moreOptions')).tap();
            await expect(button(page, t('games.edit.title'))).toBeInViewport();
        },
    },
    {
        name: 'games-result-card-sheet',
        async open(page, t) {
            await openSeason(page, SUMMARY_PATH);
            await button(page, t('games.card.share')).tap();
            await page.getByRole('radio', { name: '1:1' }).tap();
        },
    },
];

import { foldGame, joinGame, pressKey, recordEvent } from '@rosinbook/shared/game';
import { assignPlayer, createPlannedChangeEvent } from '@rosinbook/shared/innings';
import { FOXES_PLAYERS } from '../../dev/demo/foxes';
import { createPlannedGame, createPlannedLineup } from '../../dev/demo/foxesPlan';
import { button, openApp, radio, shown } from '../support/app';
import { LONG_NAMES, playersNamed } from '../support/lineup';
import type { Scene } from './scene';

const LARGE_ROSTER = playersNamed([...LONG_NAMES, '김민준', '陳冠宇', 'Al Poe', 'Bo Hart', 'Ivy Cole']);

/** Nine innings for fifteen, with manual edits that violate several rules. */
function createUnfairLineup() {
    const lineup = createPlannedLineup(LARGE_ROSTER, 9);
    lineup.laterInnings[0] = assignPlayer(lineup.laterInnings[0], 'p14', 'bench');
    lineup.laterInnings[6] = assignPlayer(lineup.laterInnings[6], 'p0', 'P');
    return lineup;
}

function createGameBeforeSecondInning() {
    let game = createPlannedGame();
    for (let outCount = 0; outCount < 6; outCount++) game = recordEvent(game, pressKey(game, 'out').event);
    return game;
}

export const INNINGS_SCENES: Scene[] = [
    {
        name: 'innings-empty',
        async open(page, t) {
            await openApp(page, '/innings');
            await button(page, t('innings.fill')).waitFor();
        },
    },
    {
        name: 'innings-plan',
        async open(page, t) {
            await openApp(page, '/innings', { lineup: [createPlannedLineup()] });
            await shown(page, t('innings.fair')).waitFor();
        },
    },
    {
        name: 'innings-violations',
        async open(page) {
            await openApp(page, '/innings', { player: LARGE_ROSTER, lineup: [createUnfairLineup()] });
            await page.getByTestId('plan-violations').waitFor();
        },
    },
    {
        name: 'innings-player-sheet',
        async open(page, t) {
            await openApp(page, '/innings', { lineup: [createPlannedLineup(FOXES_PLAYERS, 9)] });
            await button(page, /^Jun Kim, .*\d/).tap();
            await shown(page, t('innings.sheet.lockToEnd')).waitFor();
        },
    },
    {
        name: 'innings-diamond',
        async open(page, t) {
            await openApp(page, '/', { lineup: [createPlannedLineup(FOXES_PLAYERS, 7)] });
            await radio(page, t('innings.inningNumber', { number: 3 })).tap();
        },
    },
    {
        name: 'innings-dugout-card-sheet',
        async open(page, t) {
            await openApp(page, '/innings', { lineup: [createPlannedLineup()] });
            await button(page, t('innings.card.title')).tap();
            await button(page, t('share.shareImage')).waitFor();
        },
    },
    {
        name: 'innings-live-offers',
        async open(page, t) {
            const game = createGameBeforeSecondInning();
            const arrival = joinGame(foldGame(game).now, 'us', { id: 'late', name: 'Bo Hart', number: 1 }, true);
            await openApp(page, '/game/hawks/live', { game: [recordEvent(game, arrival)] });
            await button(page, t('innings.replan')).waitFor();
        },
    },
    {
        name: 'innings-game',
        async open(page) {
            const game = createGameBeforeSecondInning();
            await openApp(page, '/game/hawks/innings', {
                game: [recordEvent(game, createPlannedChangeEvent(game, FOXES_PLAYERS))],
            });
            await page.getByTestId('plan-grid').waitFor();
        },
    },
];

import { gameSaved } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { selectGameInProgress } from '@rosinbook/mobile/src/state/games/selectors';
import { recordInGame } from '@rosinbook/mobile/src/state/games/thunks';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { pressScoringKey } from '@rosinbook/mobile/src/state/live/thunks';
import { flushWrites } from '@rosinbook/mobile/src/state/persistence/thunks';
import { playerSaved, playersSaved } from '@rosinbook/mobile/src/state/players/playersSlice';
import {
    createGame,
    END_GAME,
    foldGame,
    playerOf,
    recordEvent,
    START_GAME,
    summarizeGame,
    SUSPEND_GAME,
} from '@rosinbook/shared/game';
import { autoLineup, createLineup } from '@rosinbook/shared/lineup';
import { FOXES, FOXES_PLAYERS } from '../dev/demo/foxes';
import { simulateGame } from '../dev/demo/simulateGame';
import { testServices } from './support/testServices';

const [ORTIZ] = FOXES_PLAYERS;
const LINEUP = autoLineup(createLineup({ id: 'lineup', teamId: FOXES.id, name: 'A', updatedAt: FOXES.createdAt }), FOXES_PLAYERS);

function startGame(id, date = '2027-04-03T10:00') {
    const details = { teamId: FOXES.id, opponent: 'Hawks', homeAway: 'away', rules: FOXES.rules };
    return recordEvent(createGame({ id, date, ...details, lineup: LINEUP, players: FOXES_PLAYERS }), START_GAME);
}

/** Dispatches `actions`, waits for their writes, and returns the state of the next launch. */
async function relaunchAfter(...actions) {
    const services = testServices();
    const store = await launch(services);
    for (const action of actions) store.dispatch(action);
    await store.dispatch(flushWrites());
    return (await launch(services)).getState();
}

describe('with both games of a doubleheader in progress', () => {
    const setupActions = [gameSaved(startGame('morning')), gameSaved(startGame('afternoon', '2027-04-03T14:00'))];

    test('launch reopens the game that was scored last', async () => {
        const state = await relaunchAfter(...setupActions, pressScoringKey('morning', 'single'));
        expect(selectGameInProgress(state).id).toBe('morning');
    });

    test('launch reopens the other game once the first has ended', async () => {
        const state = await relaunchAfter(...setupActions, pressScoringKey('morning', 'single'), recordInGame('morning', END_GAME));
        expect(selectGameInProgress(state).id).toBe('afternoon');
    });
});

describe('saving a player', () => {
    const identity = { id: ORTIZ.id, name: 'Mateo Vega', number: 77 };
    const renamedPlayer = { ...ORTIZ, ...identity };
    const game = startGame('game');
    const finalGame = simulateGame(game, { seed: 1 });

    async function getGameAfter(initialGame, action) {
        const store = await launch(testServices());
        store.dispatch(gameSaved(initialGame));
        store.dispatch(action);
        return store.getState().games.records[initialGame.id];
    }

    test.each([
        ['the form', playerSaved(renamedPlayer)],
        ['an import', playersSaved([renamedPlayer])],
    ])('from %s updates the name and number in a game in progress', async (_source, action) => {
        const state = await relaunchAfter(gameSaved(game), action);
        expect(playerOf(foldGame(state.games.records.game).now, ORTIZ.id)).toEqual(identity);
    });

    test('changes no figure of a suspended game', async () => {
        const suspendedGame = recordEvent(finalGame, SUSPEND_GAME);
        expect(summarizeGame(await getGameAfter(suspendedGame, playerSaved(renamedPlayer)))).toEqual(summarizeGame(suspendedGame));
    });

    test.each([
        ['the game is final', finalGame, renamedPlayer],
        ['the name and number are unchanged', game, { ...ORTIZ, archived: true }],
        ['the player is not in the game', game, { ...renamedPlayer, id: 'absent' }],
    ])('records nothing if %s', async (_condition, initialGame, player) => {
        expect(await getGameAfter(initialGame, playerSaved(player))).toBe(initialGame);
    });
});

import { gameDeleted, gameRead, gameSaved } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { flushWrites, readGames, restoreRecords } from '@rosinbook/mobile/src/state/persistence/thunks';
import { playerSaved } from '@rosinbook/mobile/src/state/players/playersSlice';
import { teamDeleted } from '@rosinbook/mobile/src/state/records';
import { settingsChanged } from '@rosinbook/mobile/src/state/settings/settingsSlice';
import { createGame, encodeGame, END_GAME, pressKey, recordEvent, START_GAME, summarizeGame, UNDO } from '@rosinbook/shared/game';
import { autoLineup, createLineup } from '@rosinbook/shared/lineup';
import { DEFAULT_SETTINGS } from '@rosinbook/shared/storage';
import fc from 'fast-check';
import { FOXES, FOXES_PLAYERS } from '../dev/demo/foxes';
import { simulateGame } from '../dev/demo/simulateGame';
import { LimitedStorage } from './support/limitedStorage';
import { testServices } from './support/testServices';

const lineup = autoLineup(createLineup({ id: 'l', teamId: FOXES.id, name: 'A', updatedAt: FOXES.createdAt }), FOXES_PLAYERS);
const details = {
    teamId: FOXES.id,
    opponent: 'Hawks',
    date: '2027-04-03T10:00',
    homeAway: 'away',
    rules: { ...FOXES.rules, innings: 3 },
};
const started = (id) => recordEvent(createGame({ id, ...details, lineup, players: FOXES_PLAYERS }), START_GAME);
const finished = (id, seed = 1) => simulateGame(started(id), { seed });
const pressed = (game, key) => recordEvent(game, pressKey(game, key).event);
const [ortiz] = FOXES_PLAYERS;

async function open(records = {}, damage = {}) {
    const services = testServices(records);
    for (const [key, text] of Object.entries(damage)) services.storage.values.set(key, text);
    const store = await launch(services);
    const save = (action) => (store.dispatch(action), store.dispatch(flushWrites()));
    return { store, save, storage: services.storage };
}

const restart = (values) => launch({ ...testServices(), storage: new LimitedStorage(values) });

beforeEach(() => jest.useFakeTimers());

test('a tap is one write of one key, and launch reads no final game', async () => {
    const game = started('live');
    const { save, storage } = await open({
        game: [finished('old'), game],
        settings: [{ ...DEFAULT_SETTINGS, activeGameId: game.id }],
    });
    await save(gameSaved(pressed(game, 'single')));

    expect(storage.writes.map(({ key }) => key)).toEqual(['game:live']);
    expect(storage.reads.filter((key) => /^(game|summary)/.test(key))).toEqual(['summary:old', 'game:live']);
});

test('opening a final game writes nothing, and deleting one that was never opened removes both its keys', async () => {
    const { store, save, storage } = await open({ game: [finished('one'), finished('two')] });
    const [game] = await store.dispatch(readGames(['one']));
    await save(gameRead(game));
    expect(storage.writes).toEqual([]);

    await save(gameDeleted('two'));
    expect([...storage.values.keys()].filter((key) => /^(game|summary)/.test(key))).toEqual(['game:one', 'summary:one']);
});

test('a restart after any completed write loses nothing, and never finds a stale summary', async () => {
    const moves = fc.constantFrom('ball', 'strike', 'single', 'homeRun', 'walk', 'out', 'error', UNDO, END_GAME, START_GAME);
    const property = fc.asyncProperty(fc.array(moves, { minLength: 5, maxLength: 25 }), async (script) => {
        let game = started('g');
        const { save, storage } = await open({ game: [game] });
        for (const move of script) {
            const event = typeof move === 'string' ? pressKey(game, move).event : move;
            if (!event) continue;
            let expected = game;
            game = recordEvent(game, event);
            await save(gameSaved(game));

            for (const { key, after } of storage.writes.splice(0)) {
                if (key === 'game:g') expected = game;
                const reopened = await restart(after);
                expect((await reopened.dispatch(readGames(['g']))).map(encodeGame)).toEqual([encodeGame(expected)]);
                expect(reopened.getState().games.summaries.g).toEqual(
                    expected.state === 'final' ? summarizeGame(expected) : undefined
                );
            }
            expect(expected).toBe(game);
        }
    });
    await fc.assert(property, { seed: 7, numRuns: 15 });
});

test('full storage is reported, holds back no other record, and the write is retried', async () => {
    const game = started('live');
    const { store, save, storage } = await open({ game: [game] });
    storage.capacity = storage.used;

    expect(await save(gameSaved(pressed(game, 'homeRun')))).toBe(false);
    await save(playerSaved({ ...ortiz, con: 11 }));
    expect(store.getState().storage.writesFailing).toBe(true);
    const meanwhile = (await restart(storage.values)).getState();
    expect(meanwhile.games.records.live.journal).toHaveLength(1);
    expect(meanwhile.players.records.ortiz.con).toBe(11);

    storage.capacity = Infinity;
    await jest.advanceTimersByTimeAsync(3000);
    expect(store.getState().storage.writesFailing).toBe(false);
    expect((await restart(storage.values)).getState().games.records.live.journal).toHaveLength(2);
});

test.each([
    ['cut short', '{"v":1,"data":{"id":"bad"', 'damaged'],
    ['of the wrong shape', '{"v":1,"data":{"id":"bad"}}', 'damaged'],
    ['too large for Android to read', 'x'.repeat(3_000_000), 'damaged'],
    ['from a newer version', '{"v":99,"data":{}}', 'newer'],
])('a game %s is reported, left as it is, and costs no other', async (_kind, text, problem) => {
    const { store, save, storage } = await open({ game: [started('live'), finished('old')] }, { 'game:bad': text });
    expect(store.getState().storage.unreadable).toEqual([{ kind: 'game', id: 'bad', problem }]);
    expect(Object.keys({ ...store.getState().games.records, ...store.getState().games.summaries })).toEqual(['live', 'old']);

    await save(teamDeleted(FOXES.id));
    expect([...storage.values]).toEqual([['game:bad', text]]);
});

test('an unreadable value is copied aside before its key is used again', async () => {
    const { save, storage } = await open({}, { 'settings:app': '???' });
    await save(settingsChanged({ theme: 'dark' }));
    expect([...storage.values]).toContainEqual([expect.stringMatching(/^unreadable:\d+:settings:app$/), '???']);
    expect((await restart(storage.values)).getState().settings.theme).toBe('dark');
});

test('a damaged summary is rebuilt from its game', async () => {
    const game = finished('old');
    const { store, storage } = await open({ game: [game] }, { 'summary:old': '{}' });
    expect(store.getState().games.summaries.old).toEqual(summarizeGame(game));
    expect(store.getState().storage.unreadable).toEqual([]);
    expect(storage.writes.map(({ key }) => key)).toEqual(['summary:old']);
});

test('the players of an unreadable team stay within reach', async () => {
    const { store, storage } = await open({}, { 'team:foxes': '' });
    expect(Object.keys(store.getState().teams.records)).toEqual(['foxes']);
    expect(Object.keys(store.getState().players.records)).toHaveLength(12);
    expect(storage.writes).toEqual([]);
});

describe('restoring records', () => {
    const incoming = { player: [{ ...ortiz, name: 'Mateo Ortiz Vega' }], game: [finished('new', 2), started('old')] };

    test('changes nothing if the app stops before the last step', async () => {
        const { store, storage } = await open({ game: [finished('old')] });
        const before = new Map(storage.values);
        await store.dispatch(restoreRecords(incoming));
        expect(Object.keys(store.getState().games.summaries)).toEqual(['new']);
        expect(store.getState().games.records.old.state).toBe('inProgress');

        const commit = storage.writes.findLastIndex(({ key }) => key === 'transaction');
        for (const [index, { after }] of storage.writes.entries()) {
            const interrupted = new LimitedStorage(after);
            await launch({ ...testServices(), storage: interrupted });
            expect(interrupted.values).toEqual(index < commit ? before : storage.values);
        }
    });

    test.each([0, 100, 1000, 3000])('changes nothing with only %i characters of room', async (room) => {
        const { store, storage } = await open({ game: [finished('old')] });
        const [before, stateBefore] = [new Map(storage.values), store.getState()];
        storage.capacity = storage.used + room;
        await expect(store.dispatch(restoreRecords(incoming))).rejects.toThrow('full');
        expect(storage.values).toEqual(before);
        expect(store.getState()).toBe(stateBefore);
    });

    test('rolls back at every storage capacity when a long game is overwritten by a short one', async () => {
        const longGame = recordEvent(finished('long'), START_GAME);
        const otherIds = ['second', 'third', 'fourth'];
        const records = { game: [started('long'), ...otherIds.map((id) => pressed(started(id), 'single'))] };
        for (let freeLength = 1000; freeLength <= 5000; freeLength += 250) {
            const { store, storage } = await open({ game: [longGame, ...otherIds.map(started)] });
            const expectedValues = new Map(storage.values);
            storage.capacity = storage.used + freeLength;
            await expect(store.dispatch(restoreRecords(records))).rejects.toThrow('full');
            expect(storage.values).toEqual(expectedValues);
        }
    });

    test('keeps the plays scored after a restore whose rollback failed', async () => {
        const game = pressed(started('live'), 'single');
        const { store, save, storage } = await open({ game: [game] });
        const remove = jest.spyOn(storage, 'remove').mockRejectedValue(new Error('disk I/O error'));
        await expect(store.dispatch(restoreRecords({ game: [started('live')] }))).rejects.toThrow('I/O');
        remove.mockRestore();

        await save(gameSaved(pressed(game, 'homeRun')));
        expect((await restart(storage.values)).getState().games.records.live.journal).toHaveLength(3);
    });

    test('succeeds if only the cleanup after the commit fails', async () => {
        const { store, storage } = await open();
        const remove = storage.remove.bind(storage);
        storage.remove = (key) => (key === 'transaction' ? remove(key) : Promise.reject(new Error('disk I/O error')));
        await store.dispatch(restoreRecords({ player: incoming.player }));
        expect(store.getState().players.records.ortiz.name).toBe('Mateo Ortiz Vega');
    });
});

test('launch removes the photos that no player uses', async () => {
    const services = testServices({ player: [{ ...ortiz, photo: 'kept.jpg' }] });
    for (const name of ['kept.jpg', 'dropped.jpg']) await services.photos.write(name, 'AAAA');
    await launch(services);
    expect(await services.photos.names()).toEqual(['kept.jpg']);
});

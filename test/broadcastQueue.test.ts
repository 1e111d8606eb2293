import { broadcastChanged, broadcastDeleted } from '@rosinbook/mobile/src/state/broadcasts/broadcastsSlice';
import { stopBroadcast } from '@rosinbook/mobile/src/state/broadcasts/thunks';
import { gameDeleted } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { changeGame } from '@rosinbook/mobile/src/state/games/thunks';
import { teamDeleted } from '@rosinbook/mobile/src/state/records';
import { END_GAME, joinGame, ratePlayer, UNDO } from '@rosinbook/shared/game';
import { DEFAULT_SETTINGS } from '@rosinbook/shared/storage';
import { FOXES, FOXES_PLAYERS } from '../dev/demo/foxes';
import { GAME_ID, livePhone, wait } from './support/coachPhone';

const LONG_ENOUGH = 40_000;
const typesSeenBy = ({ game }) => game.journal.slice(1).map(({ event }) => event.type);

async function setAirplaneMode(phone, on) {
    phone.network.faults = on ? { drop: 1 } : {};
    await wait(LONG_ENOUGH);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
    jest.clearAllTimers();
    jest.useRealTimers();
});

test('a tap while live is still one write', async () => {
    const { phone, spectator } = await livePhone(undefined, { settings: [{ ...DEFAULT_SETTINGS, activeGameId: GAME_ID }] });
    const before = phone.storage().writes.length;
    phone.press('single');
    await wait(LONG_ENOUGH);
    expect(typesSeenBy(spectator)).toEqual(['1B']);
    expect(phone.storage().writes).toHaveLength(before + 1);
});

test('plays scored offline are counted, survive a force-quit, and arrive in order', async () => {
    const { phone, spectator } = await livePhone();
    phone.network.faults = { drop: 1 };
    phone.press('single', 'homeRun');
    await wait(LONG_ENOUGH);
    expect(phone.pill()).toEqual({ phase: 'waiting', count: 2 });

    await phone.forceQuit();
    expect(phone.pill()).toEqual({ phase: 'waiting', count: 2 });
    await setAirplaneMode(phone, false);

    expect(typesSeenBy(spectator)).toEqual(['1B', 'HR']);
    expect(phone.pill().phase).toBe('live');
});

test('an end recorded offline, and a correction after it, each survive a force-quit without the game being opened', async () => {
    const { phone, spectator } = await livePhone();
    for (const event of [END_GAME, UNDO]) {
        await setAirplaneMode(phone, true);
        await phone.openGame();
        phone.enter(event);
        await wait();
        await phone.forceQuit();
        await setAirplaneMode(phone, false);
        expect([spectator.game.status, typesSeenBy(spectator).at(-1)]).toEqual(['ended', event.type]);
    }

    await phone.forceQuit();
    await wait(LONG_ENOUGH);
    expect(phone.state().games.records).toEqual({});

    jest.setSystemTime(Date.now() + 32 * 24 * 3600_000);
    await phone.forceQuit();
    await wait();
    expect(phone.state().broadcasts.records).toEqual({});
});

test('an expired session returns to the prompt with the queue intact', async () => {
    const { phone, spectator } = await livePhone();
    phone.api.sessions.clear();
    phone.press('single', 'walk');
    await wait();
    expect(phone.pill().phase).toBe('signIn');
    expect(phone.sharing.secrets.values.size).toBe(0);

    phone.signIn();
    await wait();
    expect(typesSeenBy(spectator)).toEqual(['1B', 'BB']);
});

test('after Stop, plays stay on the phone until it goes live again', async () => {
    const { phone, spectator } = await livePhone();
    phone.press('single');
    phone.dispatch(stopBroadcast(GAME_ID));
    phone.press('homeRun');
    await wait(LONG_ENOUGH);
    expect([spectator.game.status, typesSeenBy(spectator)]).toEqual(['stopped', ['1B']]);

    phone.dispatch(broadcastChanged({ id: GAME_ID, stoppedAtSeq: undefined }));
    await wait();
    expect([spectator.game.status, typesSeenBy(spectator)]).toEqual(['live', ['1B', 'HR']]);
});

test.each([
    ['broadcast', broadcastDeleted(GAME_ID)],
    ['game', gameDeleted(GAME_ID)],
    ['team', teamDeleted(FOXES.id)],
])('deleting the %s offline deletes the server’s copy later, across a force-quit', async (_what, deletion) => {
    const { phone, spectator } = await livePhone();
    await setAirplaneMode(phone, true);
    phone.dispatch(deletion);
    await wait();
    await phone.forceQuit();
    await wait();
    await setAirplaneMode(phone, false);

    expect(spectator.connection).toBe('gone');
    expect(phone.state().broadcasts.records).toEqual({});
});

test('going live while the old link awaits deletion gives a new link that lasts', async () => {
    const { phone, spectator } = await livePhone();
    await setAirplaneMode(phone, true);
    phone.dispatch(broadcastDeleted(GAME_ID));
    await wait();
    phone.network.faults = {};
    phone.goLive();
    await wait(LONG_ENOUGH);

    expect(spectator.connection).toBe('gone');
    expect([...phone.api.broadcasts.keys()]).toEqual([phone.record().broadcastId]);
});

test('another account cannot carry on a broadcast, and its deletion waits for the owner', async () => {
    const { phone } = await livePhone();
    const owner = phone.api.user;
    phone.api.user = 'someone-else';
    phone.signIn();
    await wait();
    expect(phone.pill().phase).toBe('blocked');

    phone.dispatch(broadcastDeleted(GAME_ID));
    await wait();
    expect(phone.api.broadcasts.size).toBe(1);
    phone.api.user = owner;
    phone.signIn();
    await wait();
    expect(phone.api.broadcasts.size).toBe(0);
});

test('one-tap Go Live sends no name for a team whose default is numbers only', async () => {
    const { phone, spectator } = await livePhone(1, { team: [{ ...FOXES, broadcastNameStyle: 'numbers' }] });
    expect(spectator.game.details.setup.us.players).toHaveLength(FOXES_PLAYERS.length);
    expect(phone.network.wire.join('\n')).not.toContain('Mateo');
});

test('no surname, photo, rating or note is on the wire', async () => {
    const { phone } = await livePhone(1, { player: FOXES_PLAYERS.map((player) => ({ ...player, photo: 'portrait.jpg' })) });
    phone.enter((now) =>
        joinGame(now, 'us', { ...FOXES_PLAYERS[0], id: 'late', name: 'Noor Haddad', photo: 'portrait.jpg' }, true)
    );
    phone.press('homeRun');
    phone.enter(END_GAME);
    phone.dispatch(changeGame(GAME_ID, (game) => ratePlayer(game, 'ortiz', { rating: 3, note: 'Sore elbow' })));
    await wait(LONG_ENOUGH);

    const wire = phone.network.wire.join('\n');
    expect(wire).toMatch(/Mateo O\..*Noor H\./s);
    expect(wire).not.toMatch(/Ortiz|Haddad|portrait|elbow|"(photo|ratings?|note|con|pow|spd|fld|eye|arm|age\w*)"/);
});

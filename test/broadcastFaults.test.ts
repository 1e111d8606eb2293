import { broadcastChanged } from '@rosinbook/mobile/src/state/broadcasts/broadcastsSlice';
import { stopBroadcast } from '@rosinbook/mobile/src/state/broadcasts/thunks';
import { gameSaved } from '@rosinbook/mobile/src/state/games/gamesSlice';
import { NAME_STYLES, publicName } from '@rosinbook/shared/broadcast';
import {
    batterEvent,
    boxScore,
    changeDefense,
    editEvent,
    editGame,
    END_GAME,
    foldGame,
    joinGame,
    lineScore,
    mapNames,
    recordEvent,
    REDO,
    START_GAME,
    SUSPEND_GAME,
    UNDO,
} from '@rosinbook/shared/game';
import { FORMATIONS } from '@rosinbook/shared/lineup';
import fc from 'fast-check';
import { GAME_ID as id, livePhone, wait } from './support/coachPhone';

const KEYS = ['ball', 'strike', 'single', 'double', 'homeRun', 'walk', 'strikeout', 'out', 'error', 'run'];
const pick = (list, n) => list[n % list.length];

function correctionOf(game, n) {
    const step = pick(foldGame(game).steps, n);
    return step && (n % 2 ? editEvent(step.id, batterEvent(foldGame(game).now, 'triple')) : { type: 'DELETE', targets: [step.id] });
}

/** As a restored backup does: later entries then reuse numbers that the server already holds. */
const earlierCopyOf = (game, n) =>
    game.journal
        .slice(0, 1 + (n % game.journal.length))
        .reduce((copy, { event }) => recordEvent(copy, event), { ...game, journal: [] });

const STEPS = {
    score: (phone, n) => phone.press(pick(KEYS, n), pick(KEYS, n >> 4)),
    undo: (phone, n) => phone.enter(n % 4 ? UNDO : REDO),
    correct: (phone, n) => phone.enter((_now, game) => correctionOf(game, n)),
    shift: (phone, n) => phone.enter((now) => changeDefense(now, 'us', { formation: pick(FORMATIONS, n) })),
    arrive: (phone, n) => phone.enter((now) => joinGame(now, 'us', { id: `late${n}`, name: 'Noor Haddad', number: 40 }, true)),
    changeState: (phone, n) => phone.enter(pick([END_GAME, START_GAME, SUSPEND_GAME, START_GAME], n)),
    rename: async (phone, n) => phone.dispatch(gameSaved(editGame(await phone.openGame(), { opponent: `Hawks ${n}` }))),
    restore: async (phone, n) => phone.dispatch(gameSaved(earlierCopyOf(await phone.openGame(), n))),
    choose: (phone, n) =>
        phone.dispatch(broadcastChanged({ id, names: pick(NAME_STYLES, n), youtubeId: String(n).padEnd(11, 'x') })),
    stop: (phone) => phone.dispatch(stopBroadcast(id)),
    goLiveAgain: (phone) => phone.dispatch(broadcastChanged({ id, stoppedAtSeq: undefined })),
    drop: (phone, n) => (phone.network.faults.drop = pick([0, 0.05, 0.3, 1], n)),
    delay: (phone, n) => (phone.network.faults.delayMs = pick([0, 50, 1000, 9000], n)),
    refuse: (phone, n) => (phone.network.faults.refuse = n % 2 === 0),
    recover: (phone) => (phone.network.faults = {}),
    expireSession: (phone) => phone.api.sessions.clear(),
    signIn: (phone) => phone.signIn(),
    forceQuit: (phone) => phone.forceQuit(),
};

const stepName = fc.oneof(fc.constant('score'), { weight: 3, arbitrary: fc.constantFrom(...Object.keys(STEPS)) });
const stories = fc.array(fc.tuple(stepName, fc.nat(999), fc.constantFrom(0, 0, 3, 200, 8000)), { maxLength: 40, size: 'max' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('after any mix of faults, undos, edits and restarts, the spectator’s game equals the coach’s', async () => {
    const property = fc.asyncProperty(fc.nat(), stories, async (seed, story) => {
        jest.clearAllTimers();
        const { phone, spectator } = await livePhone(seed);
        const { link } = phone.record();
        for (const [name, n, pause] of story) {
            await STEPS[name](phone, n);
            if (pause) await wait(pause);
        }

        STEPS.recover(phone);
        await wait(30_000);
        STEPS.goLiveAgain(phone);
        STEPS.signIn(phone);
        const game = await phone.openGame();
        await wait(30_000);

        const { names, youtubeId } = phone.record();
        const shown = (value) => mapNames(value, (name) => publicName(name, names));
        const { status, details, journal } = spectator.game;
        expect(journal).toEqual(game.journal.map(shown));
        expect(details.setup).toEqual(shown(game.setup));
        expect([details.opponent, details.youtubeId, phone.record().link]).toEqual([game.opponent, youtubeId, link]);
        expect(status).toBe({ inProgress: 'live', suspended: 'stopped', final: 'ended' }[game.state]);
        for (const report of [lineScore, boxScore]) expect(report({ setup: details.setup, journal })).toEqual(report(game));
    });
    await fc.assert(property, { seed: 11, numRuns: 120 });
});

import fc from 'fast-check';
import * as engine from '../..';
import { Scorer } from './Scorer';

/** Everything of one kind that the scorer could do now. */
type Options = (s: Scorer, pick: <Item>(items: readonly Item[]) => Item | undefined) => (engine.JournalEvent | undefined)[];

const KEYS: engine.ScoringKey[] = [
    'ball',
    'strike',
    'foul',
    'single',
    'single',
    'double',
    'triple',
    'homeRun',
    'walk',
    'strikeout',
    'out',
    'out',
    'out',
    'error',
    'rbi',
];

export const choicesOf = (panel: engine.PlayPanel | undefined) =>
    panel
        ? [
              ...panel.variants,
              ...panel.runners.flatMap(({ bases, marks }) => [...bases, ...marks]),
              ...panel.fielders.flat().slice(0, 2),
          ]
        : [];

const keys: Options = (s, pick) => [engine.pressKey(s.game, pick(KEYS)!).event];
const chips: Options = (s) => choicesOf(s.panel).map(({ event }) => event);
const runners: Options = ({ now }) => now.runners.flatMap(({ base }) => engine.runnerMenu(now, base).map(({ event }) => event));
const offers: Options = (s) => engine.nextSteps(s.game).flatMap(({ event }) => (event === engine.END_GAME ? [] : event));

const people: Options = ({ now }, pick) => {
    const side = pick(engine.SIDES)!;
    const player = pick(engine.presentPlayers(now[side])) ?? { id: 'zoe' };
    const atBat = side === now.batting;
    return [
        atBat ? engine.pinchHit(now, player) : engine.changePitcher(now, side, player),
        atBat ? engine.pinchRun(now, pick([1, 2, 3])!, player) : engine.correctPitchTotal(side, player.id, 12),
        engine.joinGame(now, side, side === 'us' ? { id: 'zoe', name: 'Zoe' } : engine.newOpponent(now), true),
        engine.leaveGame(side, player.id, pick([true, false])!),
    ];
};

const catchingUp: Options = (s, pick) => {
    const spot = pick(s.now[s.now.batting].order)?.id;
    return [
        engine.pressKey(s.game, 'run').event,
        engine.pressKey(s.game, 'endHalf').event,
        engine.catchUp(s.now, { outs: pick([0, 1, 2, 3]), balls: pick([0, 3]) }),
        engine.catchUp(s.now, engine.withRunnerOn(s.now, engine.standingOf(s.now), pick([1, 2, 3])!, spot)),
        spot ? engine.catchUp(s.now, engine.withBatterUp(engine.standingOf(s.now), spot)) : undefined,
        engine.setOrder(s.now, 'them', s.now.them.players.slice(pick([0, 3, 8]))),
    ];
};

const corrections: Options = (s, pick) => {
    const row = pick(s.rows);
    if (!row) return [];
    const start = engine.startOf(row);
    const result = pick(engine.PLATE_RESULTS)!;
    const { before } = row.step;
    const pitcher = pick(before[engine.fieldingSide(before)].players)!;
    return [
        engine.deleteRow(row),
        engine.changeResult(row.step, result),
        engine.insertEvent(start, engine.plateResult(engine.situationBefore(s.game, start), result)),
        engine.insertEvent(start, pick(s.rows)!.step.event),
        engine.correctBatter(s.game, row, pick(before[before.batting].players)!),
        engine.correctPitcher(row, pitcher.id),
        engine.missedPitchingChange(s.game, row, pitcher),
        engine.acceptRow(s.game, row),
        pick(choicesOf(engine.playPanel(s.game, row.step.id)))?.event,
    ];
};

export const PLAYING = [keys, keys, keys, keys, keys, chips, chips, chips, runners, offers, people];
export const SCORING = [...PLAYING, catchingUp];
export const CORRECTING = [...SCORING, corrections, corrections, corrections];
export const ANYTHING = [...CORRECTING, () => [engine.UNDO, engine.UNDO, engine.REDO]];

const setups = fc.record({
    homeAway: fc.constantFrom(...engine.HOME_AWAY),
    everyoneBats: fc.boolean(),
    innings: fc.constantFrom(1, 2, 6),
    runCap: fc.constantFrom(undefined, 3),
    extraInningBase: fc.constantFrom(undefined, 2),
    earnedRuns: fc.constantFrom(...engine.EARNED_RUN_METHODS),
});

/** Plays seeded random games, and calls `check` after every entry with the game as it was before. */
export function forRandomGames(
    kinds: Options[],
    numRuns: number,
    check: (s: Scorer, earlier: engine.Game) => void,
    setupOverrides = {}
) {
    const dice = fc.array(fc.array(fc.noBias(fc.nat(9999)), { minLength: 9, maxLength: 9 }), { maxLength: 150, size: 'max' });
    const property = fc.property(setups, dice, (setup, turns) => {
        const s = new Scorer({ ...setup, ...setupOverrides });
        for (const rolls of turns) {
            let rolled = 0;
            const pick = <Item>(items: readonly Item[]) => items[rolls[rolled++]! % items.length];
            const earlier = s.game;
            const event = pick(pick(kinds)!(s, pick));
            if (event) check(s.record(event), earlier);
        }
    });
    fc.assert(property, { seed: 2027, numRuns });
}

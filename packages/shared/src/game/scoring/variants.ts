import { isForced, sendTo, thirdOutBarsRuns, withoutBarredRuns } from '../fold/baseRunning';
import { withoutFailedSacrifice } from '../fold/fitPlay';
import type { Situation } from '../fold/situation';
import {
    type BATTED_BALLS,
    type Cause,
    type Move,
    PLATE,
    type PlateResult,
    type PlayEvent,
    UNKNOWN_FIELDER,
} from '../model/events';
import {
    advances,
    batterMove,
    errorsOn,
    hitBases,
    isCaught,
    isSacrificeBunt,
    isSacrificeFly,
    outsOn,
    scores,
} from '../model/results';
import { advanceBy, putOutAt, shaped, usualAdvance, usualPlay } from './defaultPlays';
import { destinationOf, renamed } from './moveRunner';

/** `play` is the result of a tap, which switches a selected variant off again. */
type Variant = (now: Situation, play: PlayEvent) => { selected: boolean; play: PlayEvent } | undefined;

const sameFates = (a: PlayEvent, b: PlayEvent): boolean => a.moves.map(destinationOf).join() === b.moves.map(destinationOf).join();
const mapRunners = (play: PlayEvent, change: (move: Move) => Move): Move[] =>
    play.moves.map((move) => (move.from === PLATE ? move : change(move)));

/** Another result by the same batter against the same pitcher, with its usual moves. */
export function insteadOf(now: Situation, { side, batterId, spot, pitcherId }: PlayEvent, type: PlateResult): PlayEvent {
    return { ...usualPlay(now, type), side, batterId, spot, pitcherId };
}

const awardedFor =
    (type: PlateResult): Variant =>
    (now, play) => ({ selected: play.type === type, play: insteadOf(now, play, play.type === type ? 'BB' : type) });

/** Runners move up on a ground out, but nobody scores unless forced or the scorer says so. */
function groundOut(now: Situation, play: PlayEvent): PlayEvent {
    const plain = insteadOf(now, play, 'OUT');
    const thirdIsOpen = now.runners[0]?.base !== 3;
    const moves = mapRunners(plain, (move) => advanceBy(move, Number(now.outs < 2 && (thirdIsOpen || isForced(now, move.from)))));
    return shaped(now, { ...plain, moves, batted: 'ground' });
}

const battedAs =
    (kind: (typeof BATTED_BALLS)[number]): Variant =>
    (now, play) => {
        const selected = play.type === 'OUT' && play.batted === kind;
        const batted = selected ? undefined : kind;
        const [plain, grounder] = [insteadOf(now, play, 'OUT'), groundOut(now, play)];
        const untouched = errorsOn(play) === 0 && sameFates(play, play.batted === 'ground' ? grounder : plain);
        if (play.type !== 'OUT' || untouched) return { selected, play: batted === 'ground' ? grounder : { ...plain, batted } };
        return { selected, play: renamed(now, withoutBarredRuns(now, { ...play, batted })) };
    };

const sacrifice =
    (kind: 'fly' | 'bunt'): Variant =>
    (now, play) => {
        const [type, isSacrifice] = kind === 'fly' ? (['SF', isSacrificeFly] as const) : (['SH', isSacrificeBunt] as const);
        const selected = isSacrifice(play);
        const batterReached = play.type === 'E' || (play.type === 'FC' && kind === 'bunt' && outsOn(play) === 0);
        if (selected) return { selected, play: play.sacrifice ? { ...play, sacrifice: undefined } : insteadOf(now, play, 'OUT') };

        const keepsMoves = play.type === 'OUT' && outsOn(play) === 1 && play.moves.some(kind === 'fly' ? scores : advances);
        const usual = insteadOf(now, play, type);
        const batterOut = keepsMoves ? { ...play, type, batted: usual.batted } : usual;
        const next = withoutFailedSacrifice(now, batterReached ? { ...play, sacrifice: kind } : batterOut);
        const isFarFetched = kind === 'fly' && !keepsMoves && now.runners[0]?.base === 1;
        return isSacrifice(next) && !isFarFetched ? { selected, play: next } : undefined;
    };

/** Second to first where there is a force. Otherwise the trailing runner is doubled off. */
const doublePlay: Variant = (now, play) => {
    const trailing = now.runners.at(-1)?.base;
    if (trailing === undefined || now.outs === 2) return undefined;
    const plain = insteadOf(now, play, 'OUT');
    if (play.type === 'OUT' && outsOn(play) >= 2) return { selected: true, play: plain };
    const onGround = trailing === 1 && !isCaught(play);
    const bases = Number(onGround);
    const moves = mapRunners(plain, (move) =>
        move.from === trailing ? putOutAt(move, move.from + bases) : advanceBy(move, now.outs === 0 ? bases : 0)
    );
    const caughtAs = isCaught(play) ? play.batted : 'line';
    return { selected: false, play: shaped(now, { ...plain, moves, batted: onGround ? 'ground' : caughtAs }) };
};

/** The batter was retired first, which took the force off: a run can beat the tag. */
const tagPlay: Variant = (now, play) => {
    if (play.batted !== 'ground' || outsOn(play) < 2 || now.outs + outsOn(play) < 3 || now.runners.length < 2) return undefined;
    const selected = !thirdOutBarsRuns(now, play);
    const moves = mapRunners(play, (move) => (move.out ? putOutAt(move, move.from + Number(selected)) : move));
    return { selected, play: withoutBarredRuns(now, { ...play, moves }) };
};

const fieldersChoice: Variant = (now, play) => {
    const selected = play.type === 'FC';
    return now.runners.length > 0 || selected ? { selected, play: insteadOf(now, play, selected ? 'OUT' : 'FC') } : undefined;
};

/** Rule 5.05(a)(2): the batter may run with first base open, or with two out. */
const droppedThirdStrike: Variant = (now, play) => {
    if (!batterMove(play)?.out) return { selected: true, play: insteadOf(now, play, 'K') };
    if (isForced(now, 1) && now.outs < 2) return undefined;
    const moves = play.moves.map((move) => (move.from === PLATE ? sendTo(move, 1) : move));
    return { selected: false, play: shaped(now, { ...play, moves }) };
};

const causedBy =
    (cause: Cause): Variant =>
    (now, play) => {
        const selected = play.cause === cause;
        const moves = mapRunners(play, (move) => (move.as === 'steal' ? { ...move, as: undefined } : move));
        const labelled = { ...play, moves, cause: selected ? undefined : cause };
        if (play.type === 'RUNNERS') return selected || moves.some(advances) ? { selected, play: labelled } : undefined;

        const plain = insteadOf(now, play, play.type);
        const batterRan = play.type === 'K' && !batterMove(play)?.out;
        if (selected) return { selected, play: batterRan ? labelled : plain };
        if (!sameFates(play, plain)) return { selected, play: labelled };
        const loose = shaped(now, { ...labelled, moves: mapRunners(plain, (move) => advanceBy(move, 1)) });
        return sameFates(loose, plain) ? undefined : { selected, play: loose };
    };

/** Whoever went further than usual is taken to have gone on the error. */
const withError: Variant = (now, play) => {
    const selected = errorsOn(play) > 0;
    const moves = play.moves.map((move) => {
        const usual = move.from === PLATE ? hitBases(play) || 1 : move.from + Math.max(usualAdvance(now, play.type, move.from), 1);
        return { ...move, onError: (!selected && !move.out && move.to > usual) || undefined };
    });
    return { selected, play: { ...play, moves, errors: selected ? undefined : [UNKNOWN_FIELDER] } };
};

const secondError: Variant = (_, play) => {
    const [first, second] = play.errors ?? [];
    return first && { selected: second !== undefined, play: { ...play, errors: second ? [first] : [first, UNKNOWN_FIELDER] } };
};

const noPitch: Variant = (_, play) =>
    play.type === 'IBB' ? { selected: Boolean(play.noPitch), play: { ...play, noPitch: !play.noPitch || undefined } } : undefined;

const VARIANTS = {
    doublePlay,
    sacrificeFly: sacrifice('fly'),
    fieldersChoice,
    ground: battedAs('ground'),
    fly: battedAs('fly'),
    line: battedAs('line'),
    sacrificeBunt: sacrifice('bunt'),
    tagPlay,
    hitByPitch: awardedFor('HBP'),
    intentional: awardedFor('IBB'),
    noPitch,
    interference: awardedFor('CI'),
    droppedThirdStrike,
    wildPitch: causedBy('wildPitch'),
    passedBall: causedBy('passedBall'),
    balk: causedBy('balk'),
    indifference: causedBy('indifference'),
    withError,
    secondError,
} satisfies Record<string, Variant>;

export type VariantId = keyof typeof VARIANTS;

const ERRORS: VariantId[] = ['withError', 'secondError'];
const LOOSE_PITCH: VariantId[] = ['wildPitch', 'passedBall'];
const AWARDS: VariantId[] = ['hitByPitch', 'intentional', 'noPitch', 'interference'];
const OUTS: VariantId[] = [
    'doublePlay',
    'sacrificeFly',
    'fieldersChoice',
    'ground',
    'fly',
    'line',
    'sacrificeBunt',
    'tagPlay',
    ...ERRORS,
];

const OFFERED: Partial<Record<PlayEvent['type'], VariantId[]>> = {
    BB: [...AWARDS, ...LOOSE_PITCH, ...ERRORS],
    IBB: AWARDS,
    HBP: AWARDS,
    CI: AWARDS,
    HR: [],
    K: ['droppedThirdStrike', ...LOOSE_PITCH, ...ERRORS],
    OUT: OUTS,
    SF: OUTS,
    SH: OUTS,
    FC: OUTS,
    E: ['sacrificeBunt', 'sacrificeFly', 'secondError'],
    RUNNERS: [...LOOSE_PITCH, 'balk', 'indifference', ...ERRORS],
};

/** The variants that fit, those that change figures most often first. */
export function variantsOf(now: Situation, play: PlayEvent): { id: VariantId; selected: boolean; play: PlayEvent }[] {
    return (OFFERED[play.type] ?? ERRORS).flatMap((id) => {
        const variant = VARIANTS[id](now, play);
        return variant ? [{ id, ...variant }] : [];
    });
}

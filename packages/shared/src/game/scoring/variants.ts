import { isForced, sendTo } from '../fold/baseRunning';
import type { Situation } from '../fold/situation';
import { type Cause, PLATE, type PlateResult, type PlayEvent, UNKNOWN_FIELDER } from '../model/events';
import { advances, batterMove } from '../model/results';
import { advanceBy, shaped } from './defaultPlays';
import { withError } from './errorVariant';
import { battedAs, doublePlay, fieldersChoice, sacrifice, tagPlay } from './outVariants';
import { insteadOf, mapRunners, sameFates, type Variant } from './variant';

const awardedFor =
    (type: PlateResult): Variant =>
    (now, play) => ({ selected: play.type === type, play: insteadOf(now, play, play.type === type ? 'BB' : type) });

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

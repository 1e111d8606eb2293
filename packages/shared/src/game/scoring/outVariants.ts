import { isForced, thirdOutBarsRuns, withoutBarredRuns } from '../fold/baseRunning';
import { withoutFailedSacrifice } from '../fold/fitPlay';
import type { Situation } from '../fold/situation';
import type { BATTED_BALLS, PlayEvent } from '../model/events';
import { advances, errorsOn, isCaught, isSacrificeBunt, isSacrificeFly, outsOn, scores } from '../model/results';
import { advanceBy, putOutAt, shaped } from './defaultPlays';
import { renamed } from './moveRunner';
import { insteadOf, mapRunners, sameFates, type Variant } from './variant';

/** Runners move up on a ground out, but nobody scores unless forced or the scorer says so. */
function groundOut(now: Situation, play: PlayEvent): PlayEvent {
    const plain = insteadOf(now, play, 'OUT');
    const thirdIsOpen = now.runners[0]?.base !== 3;
    const moves = mapRunners(plain, (move) => advanceBy(move, Number(now.outs < 2 && (thirdIsOpen || isForced(now, move.from)))));
    return shaped(now, { ...plain, moves, batted: 'ground' });
}

export const battedAs =
    (kind: (typeof BATTED_BALLS)[number]): Variant =>
    (now, play) => {
        const selected = play.type === 'OUT' && play.batted === kind;
        const batted = selected ? undefined : kind;
        const [plain, grounder] = [insteadOf(now, play, 'OUT'), groundOut(now, play)];
        const untouched = errorsOn(play) === 0 && sameFates(play, play.batted === 'ground' ? grounder : plain);
        if (play.type !== 'OUT' || untouched) return { selected, play: batted === 'ground' ? grounder : { ...plain, batted } };
        return { selected, play: renamed(now, withoutBarredRuns(now, { ...play, batted })) };
    };

export const sacrifice =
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
export const doublePlay: Variant = (now, play) => {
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
export const tagPlay: Variant = (now, play) => {
    if (play.batted !== 'ground' || outsOn(play) < 2 || now.outs + outsOn(play) < 3 || now.runners.length < 2) return undefined;
    const selected = !thirdOutBarsRuns(now, play);
    const moves = mapRunners(play, (move) => (move.out ? putOutAt(move, move.from + Number(selected)) : move));
    return { selected, play: withoutBarredRuns(now, { ...play, moves }) };
};

export const fieldersChoice: Variant = (now, play) => {
    const selected = play.type === 'FC';
    return now.runners.length > 0 || selected ? { selected, play: insteadOf(now, play, selected ? 'OUT' : 'FC') } : undefined;
};

import { makesThirdOut, pushAhead, sendTo } from '../fold/baseRunning';
import type { Situation } from '../fold/situation';
import { HOME, type Move, PLATE, type PlayEvent, UNKNOWN_FIELDER } from '../model/events';
import { errorsOn, hitBases } from '../model/results';
import { shaped } from './defaultPlays';
import { usualBase } from './moveRunner';
import { sameFates, type Variant } from './variant';

/** The likeliest effect of an error: an extra base on a hit or a steal, and no out on a fielder's choice. */
function applyDefaultErrorEffect(now: Situation, play: PlayEvent): PlayEvent {
    if (play.type === 'FC') return shaped(now, { ...play, moves: play.moves.map((move) => sendTo(move, move.to)) });

    const isHit = hitBases(play) > 0;
    const allowsExtraBase = isHit || play.moves.some((move) => move.as === 'steal');
    if (!allowsExtraBase || makesThirdOut(now, play)) return play;
    const canAdvance = (move: Move): boolean => !move.out && move.to < HOME && (isHit || move.from !== PLATE);
    const addExtraBase = (move: Move): Move => (canAdvance(move) ? sendTo({ ...move, onError: true }, move.to + 1) : move);
    return shaped(now, { ...play, moves: play.moves.map(addExtraBase) });
}

/** Runners whom the scorer has sent beyond their usual base advanced on the error. If there are none, the default effect applies. */
function addError(now: Situation, play: PlayEvent): PlayEvent {
    const isBeyondUsualBase = (move: Move): boolean => !move.out && move.to > usualBase(now, play, move);
    const { moves } = play.moves.some(isBeyondUsualBase) ? play : applyDefaultErrorEffect(now, play);
    return {
        ...play,
        errors: [UNKNOWN_FIELDER],
        moves: moves.map((move) => (isBeyondUsualBase(move) ? { ...move, onError: true } : move)),
    };
}

/** Also reverts the extra bases, if they are exactly those that `addError` gives by default. */
function removeError(now: Situation, play: PlayEvent): PlayEvent {
    const createErrorlessPlay = (getBase: (move: Move) => number): PlayEvent => ({
        ...play,
        errors: undefined,
        moves: pushAhead(
            play.moves.map((move) => (move.onError && !move.out ? sendTo({ ...move, onError: undefined }, getBase(move)) : move))
        ),
    });
    const revertedPlay = createErrorlessPlay((move) => move.to - 1);
    return sameFates(addError(now, revertedPlay), play) ? revertedPlay : createErrorlessPlay((move) => move.to);
}

export const withError: Variant = (now, play) => {
    const selected = errorsOn(play) > 0;
    return { selected, play: selected ? removeError(now, play) : addError(now, play) };
};

import { HOME, type Move, PLATE, type PlayEvent } from '../model/events';
import { batterMove, isCaught, isOutBeforeFirst, outsOn, scores } from '../model/results';
import { OUTS_PER_HALF, type Runner, type Situation } from './situation';

// These functions take a move for every runner, lead runner first, and the batter's last.

export const stay = ({ spot, base }: Runner): Move => ({ runner: spot, from: base, to: base });

/** Sends a runner safely to another base, dropping the marks that no longer apply there. */
export function sendTo(move: Move, to: number): Move {
    const { runner, from, onError, as, rbi, earned } = move;
    return { runner, from, to, ...(to > from && { onError, as }), ...(to === HOME && { rbi, earned }) };
}

/** Every base behind this one is taken, so its runner must go when the batter runs. */
export const isForced = (now: Situation, base: number): boolean =>
    now.runners.filter((runner) => runner.base <= base).length === base;

/** Moves runners up until nobody shares a base or has been passed. */
export function pushAhead(moves: Move[]): Move[] {
    let taken = PLATE;
    const push = (move: Move): Move => {
        if (move.out) return move;
        taken = Math.max(move.to, Math.min(taken + 1, HOME));
        return taken === move.to ? move : sendTo(move, taken);
    };
    return [...moves].reverse().map(push).reverse();
}

/** Holds runners back until nobody shares a base or has passed another, and at most `runs` score. */
export function holdBack(moves: Move[], runs = Infinity): Move[] {
    let furthest = HOME;
    let scored = 0;
    return moves.map((move) => {
        if (move.out) return move;
        const to = Math.min(move.to, furthest, scored < runs ? HOME : HOME - 1);
        if (to === HOME) scored += 1;
        else furthest = to - 1;
        return to === move.to ? move : sendTo(move, to);
    });
}

function isForceOut(now: Situation, play: PlayEvent, move: Move): boolean {
    const batterRan = play.type !== 'RUNNERS' && !isCaught(play) && !(play.type === 'K' && batterMove(play)?.out);
    return Boolean(move.out) && batterRan && move.from !== PLATE && move.to === move.from + 1 && isForced(now, move.from);
}

export const makesThirdOut = (now: Situation, play: PlayEvent): boolean => now.outs + outsOn(play) >= OUTS_PER_HALF;

/** Rule 5.08(a). Where a play has a tag out as well, that one is taken to have come last. */
export function thirdOutBarsRuns(now: Situation, play: PlayEvent): boolean {
    const bars = (move: Move): boolean => isOutBeforeFirst(play, move) || isForceOut(now, play, move);
    return makesThirdOut(now, play) && play.moves.every((move) => !move.out || bars(move));
}

export function withoutBarredRuns(now: Situation, play: PlayEvent): PlayEvent {
    return play.moves.some(scores) && thirdOutBarsRuns(now, play) ? { ...play, moves: holdBack(play.moves, 0) } : play;
}

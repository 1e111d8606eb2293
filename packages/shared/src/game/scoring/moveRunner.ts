import { holdBack, isForced, makesThirdOut, pushAhead, sendTo, withoutBarredRuns } from '../fold/baseRunning';
import { withoutFailedSacrifice } from '../fold/fitPlay';
import { OUTS_PER_HALF, type Situation } from '../fold/situation';
import { HOME, type Move, PLATE, type PlayEvent } from '../model/events';
import { errorsOn, hitBases, isAward, isCaught, outsOn, scores } from '../model/results';
import { putOutAt, usualAdvance, usualPlay } from './defaultPlays';

export type Destination = number | 'out';

export const destinationOf = (move: Move): Destination => (move.out ? 'out' : move.to);

export const replaceMove = (play: PlayEvent, move: Move): PlayEvent => ({
    ...play,
    moves: play.moves.map((other) => (other.from === move.from ? move : other)),
});

/** After a hit or a walk a runner is out going one base too far. On a caught ball he is doubled off, unless he had left. */
function outBase(now: Situation, play: PlayEvent, { from, to }: Move): number {
    const given = from === PLATE ? hitBases(play) || 1 : from + Number(isForced(now, from));
    if (from === PLATE || hitBases(play) > 0 || isAward(play) || play.type === 'E') return Math.min(Math.max(to, given + 1), HOME);
    return isCaught(play) ? to : Math.max(to, from + 1);
}

function retire(now: Situation, play: PlayEvent, move: Move): Move {
    const base = outBase(now, play, move);
    // Out at home from third on a hit would read as a force, which no hit can be.
    const tagged = hitBases(play) > 0 && move.from === 3;
    const stealing = move.as === 'steal' || (play.type === 'K' && !play.cause && move.from !== PLATE);
    return { ...putOutAt(move, tagged ? move.from : base), as: stealing ? 'caughtStealing' : move.as };
}

/** As far as someone who moves at all usually gets with no error. */
export const usualBase = (now: Situation, play: PlayEvent, { from }: Move): number =>
    from + Math.max(from === PLATE ? hitBases(play) : usualAdvance(now, play.type, from), 1);

function bringTo(now: Situation, play: PlayEvent, move: Move, to: number): Move {
    const isQuietStrikeout = play.type === 'K' && !play.cause && errorsOn(play) === 0 && play.moves.at(-1)?.out;
    const joinsSteal = move.to === move.from && errorsOn(play) === 0 && play.moves.some((other) => other.as === 'steal');
    const steals = move.from !== PLATE && (isQuietStrikeout || joinsSteal || move.as === 'caughtStealing');
    const as = steals ? 'steal' : move.as;
    const onError = errorsOn(play) > 0 && play.type !== 'E' && to > usualBase(now, play, move);
    return sendTo({ ...move, as: as === 'pickoff' ? undefined : as, onError: onError || undefined }, to);
}

/** Keeps the name of an out true to its moves: a run after a catch is a sacrifice fly, and a second force a ground ball. */
export function renamed(now: Situation, play: PlayEvent): PlayEvent {
    if (play.type !== 'OUT') return withoutFailedSacrifice(now, play);
    if (isCaught(play) && now.outs < 2 && play.moves.some((move) => scores(move) && !move.onError)) return { ...play, type: 'SF' };
    const hasForce = play.moves.some((move) => move.out && move.from !== PLATE && move.to > move.from && isForced(now, move.from));
    return hasForce && !play.batted ? { ...play, batted: 'ground' } : play;
}

/** A fielder's choice rarely has two outs, so retiring another runner replaces the default out instead of adding one. */
function cancelDefaultOut(now: Situation, play: PlayEvent): PlayEvent {
    if (play.type !== 'FC' || outsOn(play) !== 1) return play;
    const retiredMove = play.moves.find((move) => move.out);
    const defaultOut = usualPlay(now, 'FC').moves.find((move) => move.out);
    return retiredMove && retiredMove.from === defaultOut?.from ? replaceMove(play, sendTo(retiredMove, retiredMove.to)) : play;
}

/** Like `moveRunner`, for a tap on one of the runner's base chips. */
export function chooseDestination(now: Situation, play: PlayEvent, from: number, destination: Destination): PlayEvent | undefined {
    const isAheadOfOut = play.moves.some((move) => move.out && move.from < from);
    return moveRunner(now, destination === 'out' && isAheadOfOut ? cancelDefaultOut(now, play) : play, from, destination);
}

/** The play with one runner's fate changed, and the others pushed or held to suit. Undefined when no legal play has it. */
export function moveRunner(now: Situation, play: PlayEvent, from: number, destination: Destination): PlayEvent | undefined {
    const index = play.moves.findIndex((move) => move.from === from);
    const move = play.moves[index];
    if (!move) return undefined;
    if (destinationOf(move) === destination) return play;

    const moved = destination === 'out' ? retire(now, play, move) : bringTo(now, play, move, destination);
    const ahead = pushAhead([...play.moves.slice(0, index), moved]).map((other, at) => {
        const wasStanding = play.moves[at]?.to === other.from && other.to > other.from;
        return wasStanding && moved.as === 'steal' ? { ...other, as: moved.as } : other;
    });
    const changed = { ...play, moves: [...ahead, ...play.moves.slice(index + 1)] };
    if (now.outs + outsOn(changed) > OUTS_PER_HALF) return undefined;

    // Nobody behind the runner who makes the third out can have crossed the plate first.
    const runs = moved.out && makesThirdOut(now, changed) ? ahead.filter(scores).length : Infinity;
    const result = withoutBarredRuns(now, { ...changed, moves: holdBack(changed.moves, runs) });
    const batterBase = Math.min(hitBases(play) || 1, play.moves.at(-1)?.to ?? 1);
    const isLegal = result.moves.every((other) => other.out || other.to >= (other.from === PLATE ? batterBase : other.from));
    const arrived = result.moves[index];
    if (!isLegal || !arrived || destinationOf(arrived) !== destination) return undefined;
    // Rule 9.07(d): when one runner of a double steal is thrown out, the other has no stolen base.
    const spoiled = (other: Move): Move =>
        moved.as === 'caughtStealing' && other.as === 'steal' ? { ...other, as: undefined } : other;
    return renamed(now, { ...result, moves: result.moves.map(spoiled) });
}

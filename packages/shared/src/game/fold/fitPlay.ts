import { type Move, PLATE, type PlayEvent } from '../model/events';
import { advances, batterMove, hitBases, isSacrificeBunt, isSacrificeFly, scores } from '../model/results';
import { currentBatter, spotById } from './battingOrder';
import { makesThirdOut, pushAhead, sendTo, stay, withoutBarredRuns } from './baseRunning';
import { OUTS_PER_HALF, type Situation } from './situation';
import type { Misfit } from './step';

type Report = (misfit: Misfit) => void;

function fitBatter(now: Situation, event: PlayEvent, report: Report): Pick<PlayEvent, 'batterId' | 'spot'> {
    const id = event.spot ?? event.batterId;
    if (event.type === 'RUNNERS' || id === undefined) return { batterId: undefined, spot: undefined };
    const spot = spotById(now[now.batting], id);
    if (!spot) report('notInOrder');
    else if (now.runners.some((runner) => runner.spot === id) && currentBatter(now) !== spot) report('batterOnBase');
    return { batterId: spot?.playerId ?? event.batterId, spot: id };
}

/** Finds each runner's move by who he is, wherever a correction has left him. */
function fitRunners(now: Situation, event: PlayEvent, report: Report): Move[] {
    const listed = event.moves.filter((move) => move.from !== PLATE);
    const claimed = now.runners.map(({ spot, base }) => listed.find((move) => move.runner === spot && move.from === base));
    const moves = now.runners.map((runner, index) => {
        const move = (claimed[index] ??= listed.find((other) => other.runner === runner.spot && !claimed.includes(other)));
        if (!move) return stay(runner);
        if (move.from === runner.base && (move.out || move.to >= move.from)) return move;
        if (move.as || move.to < runner.base || event.type === 'RUNNERS') report('runnerElsewhere');
        const rebased = { ...move, from: runner.base, to: Math.max(move.to, runner.base) };
        return move.out ? rebased : sendTo(rebased, rebased.to);
    });
    if (listed.some((move) => !claimed.includes(move))) report('runnerMissing');
    return moves;
}

function fitBatterMove(event: PlayEvent): Move[] {
    if (event.type === 'RUNNERS') return [];
    const move = batterMove(event) ?? { from: PLATE, to: hitBases(event) };
    return [move.to > PLATE ? move : { ...move, to: 1 }];
}

/** Outs beyond the third are given back, lead runner first. */
function fitOuts(now: Situation, moves: Move[], report: Report): Move[] {
    let extra = now.outs + moves.filter((move) => move.out).length - OUTS_PER_HALF;
    if (extra <= 0) return moves;
    report('tooManyOuts');
    return moves.map((move) => (move.out && extra-- > 0 ? sendTo(move, move.from) : move));
}

/** Rule 9.08: a sacrifice needs fewer than two out, and a run for a fly or an advance for a bunt. */
export function withoutFailedSacrifice(now: Situation, play: PlayEvent): PlayEvent {
    if (!isSacrificeFly(play) && !isSacrificeBunt(play)) return play;
    const gained = isSacrificeFly(play) ? scores : advances;
    if (now.outs < 2 && play.moves.some((move) => move.from !== PLATE && gained(move))) return play;
    return play.sacrifice ? { ...play, sacrifice: undefined } : { ...play, type: 'OUT' };
}

/** The nearest legal reading of a play in the situation that it now meets, with the first reason why it differs. */
export function fitPlay(now: Situation, event: PlayEvent): { play: PlayEvent; misfit?: Misfit } {
    const misfits: Misfit[] = [];
    const report: Report = (misfit) => misfits.push(misfit);

    const batter = fitBatter(now, event, report);
    const listed = fitOuts(now, [...fitRunners(now, event, report), ...fitBatterMove(event)], report);
    const pushed = { ...event, ...batter, moves: pushAhead(listed) };
    const counted = withoutBarredRuns(now, pushed);
    if (counted !== pushed && listed.some(scores)) report('runOnThirdOut');
    const matters = (move: Move): boolean => scores(move) || !makesThirdOut(now, counted);
    if (counted.moves.some((move, index) => move !== listed[index] && matters(move))) report('baseTaken');
    const play = withoutFailedSacrifice(now, counted);
    if (play !== counted) report('noSacrifice');
    return { play, misfit: misfits[0] };
}

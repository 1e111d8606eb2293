import { makesThirdOut, thirdOutBarsRuns } from '../fold/baseRunning';
import { earnsRbi } from '../fold/rbi';
import type { Situation } from '../fold/situation';
import { HOME, type Move, PLATE, type PlayEvent, type RunnerAct, UNKNOWN_FIELDER } from '../model/events';
import { advances, errorsOn, hitBases, scores } from '../model/results';
import { moveRunner, replaceMove } from './moveRunner';

export type MarkId = RunnerAct | 'onError' | 'crossedFirst' | 'rbi' | 'earned';

interface Mark {
    id: MarkId;
    selected: boolean;
    play: PlayEvent;
}

function actsOpenTo(play: PlayEvent, move: Move): RunnerAct[] {
    if (move.from === PLATE || !['RUNNERS', 'K', 'BB'].includes(play.type)) return [];
    // A runner can steal one base and be out at the next, or be caught stealing yet safe on a dropped throw.
    if (move.out) return ['caughtStealing', 'pickoff', 'steal'];
    if (!advances(move)) return [];
    return errorsOn(play) > 0 ? ['steal', 'caughtStealing'] : ['steal'];
}

function errorMark(play: PlayEvent, move: Move): Mark[] {
    const given = move.from === PLATE ? hitBases(play) || 1 : move.from;
    if (move.out || move.to <= given || ['HR', 'IBB', 'HBP', 'CI'].includes(play.type)) return [];
    const marked = replaceMove(play, { ...move, onError: !move.onError || undefined });
    const errors = play.errors ?? [UNKNOWN_FIELDER];
    // A run that needed an error makes no sacrifice fly.
    const type = play.type === 'SF' && !marked.moves.some((other) => scores(other) && !other.onError) ? 'OUT' : play.type;
    return [{ id: 'onError', selected: Boolean(move.onError), play: { ...marked, errors, type } }];
}

function timingMark(now: Situation, play: PlayEvent, move: Move): Mark[] {
    if (move.out || move.to < 3 || !makesThirdOut(now, play) || thirdOutBarsRuns(now, play)) return [];
    const flipped = moveRunner(now, play, move.from, scores(move) ? 3 : HOME);
    return flipped ? [{ id: 'crossedFirst', selected: scores(move), play: flipped }] : [];
}

/** Flipping an overrule again hands the matter back to the rules. */
export const overruled = (wanted: boolean, byRule: boolean): boolean | undefined => (wanted === byRule ? undefined : wanted);

function runMarks(now: Situation, play: PlayEvent, move: Move, earnedByRule: boolean): Mark[] {
    if (!scores(move)) return [];
    const rbiByRule = earnsRbi(now, play, move);
    const [rbi, earned] = [Boolean(move.rbi ?? rbiByRule), move.earned ?? earnedByRule];
    const marks: Mark[] = [
        { id: 'rbi', selected: rbi, play: replaceMove(play, { ...move, rbi: overruled(!rbi, rbiByRule) }) },
        { id: 'earned', selected: earned, play: replaceMove(play, { ...move, earned: overruled(!earned, earnedByRule) }) },
    ];
    const hasBatter = play.type !== 'RUNNERS' || now.lastBatterId !== undefined || rbi;
    return hasBatter ? marks : marks.slice(1);
}

/** What the scorer can say about one runner's move, besides where it ended. */
export function marksOf(now: Situation, play: PlayEvent, move: Move, earnedByRule: boolean): Mark[] {
    const acts = actsOpenTo(play, move).map((id) => ({
        id,
        selected: move.as === id,
        play: replaceMove(play, { ...move, as: move.as === id ? undefined : id }),
    }));
    return [...timingMark(now, play, move), ...acts, ...errorMark(play, move), ...runMarks(now, play, move, earnedByRule)];
}

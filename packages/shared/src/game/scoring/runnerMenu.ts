import { pushAhead } from '../fold/baseRunning';
import type { Situation } from '../fold/situation';
import { type Move, type PlayEvent, type RunnerAct, UNKNOWN_FIELDER } from '../model/events';
import { advances } from '../model/results';
import { advanceBy, asEvent, everyoneAdvances, putOutAt, runnersPlay } from './defaultPlays';
import { replaceMove } from './moveRunner';

export interface RunnerPlay {
    /** Labelled `plays.choices.<id>`. */
    id: RunnerAct | 'wildPitch' | 'passedBall' | 'balk' | 'onError' | 'advance' | 'out';
    event: PlayEvent;
}

/** What can happen to the runner on a base while the batter stays up. Runners in his way go with him. */
export function runnerMenu(now: Situation, base: number): RunnerPlay[] {
    const still = runnersPlay(now);
    const move = still.moves.find(({ from }) => from === base);
    if (!move) return [];
    const forward = pushAhead(replaceMove(still, advanceBy(move, 1)).moves);
    const goes = (marks: Partial<Move>): PlayEvent => ({
        ...still,
        moves: forward.map((other) => (advances(other) ? { ...other, ...marks } : other)),
    });
    const plays: [RunnerPlay['id'], PlayEvent][] = [
        ['steal', goes({ as: 'steal' })],
        ['wildPitch', everyoneAdvances(now, { cause: 'wildPitch' })],
        ['passedBall', everyoneAdvances(now, { cause: 'passedBall' })],
        ['caughtStealing', replaceMove(still, { ...putOutAt(move, base + 1), as: 'caughtStealing' })],
        ['pickoff', replaceMove(still, { ...putOutAt(move, base), as: 'pickoff' })],
        ['balk', everyoneAdvances(now, { cause: 'balk' })],
        ['onError', { ...goes({ onError: true }), errors: [UNKNOWN_FIELDER] }],
        ['advance', goes({})],
        ['out', replaceMove(still, putOutAt(move, base + 1))],
    ];
    return plays.map(([id, play]) => ({ id, event: asEvent(play) }));
}

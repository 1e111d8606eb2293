import { sendTo } from '../fold/baseRunning';
import type { Fold } from '../fold/foldGame';
import { type Runner, runnerOn, type Situation } from '../fold/situation';
import { playedHalves, type Step } from '../fold/step';
import { type GameEvent, HOME, type Move, type PlayEvent } from '../model/events';
import { editEvent, insertEvent, type JournalEvent } from '../model/journal';
import { UNASSIGNED } from '../model/setup';
import { asEvent, runnersPlay } from './defaultPlays';
import { moveRunner } from './moveRunner';

/** Worded by `plays.refusals.<refusal>`. */
export type Refusal = 'gameOver' | 'noRunOnThirdOut' | 'noRunToCredit';

/** A change that the last play's description does not show. Its text key is `live.feedback.<kind>`. */
export interface Feedback {
    kind: 'rbiCredited' | 'runAddedToPreviousHalf' | 'correctionUndone';
    playerId?: string;
}

/** `askFirst`: the half that would end has not begun. */
export type KeyPress =
    | { event: JournalEvent; askFirst?: boolean; feedback?: Feedback; refusal?: never }
    | { refusal: Refusal; event?: never; askFirst?: never; feedback?: never };

const leadRunnerOf = (play: PlayEvent): Move | undefined => play.moves.find((move) => !move.out && move.to < HOME);

const withRbi = (play: PlayEvent, from: number, rbi: Move['rbi']): PlayEvent =>
    asEvent({ ...play, moves: play.moves.map((move) => (move.from === from ? { ...move, rbi } : move)) });

/** The lead runner scores by himself. With the bases empty, the side gets a run. */
function leadRunnerScores(now: Situation, rbi?: true): GameEvent {
    const play = runnersPlay(now);
    const [lead] = play.moves;
    return lead ? { ...play, moves: [{ ...sendTo(lead, HOME), rbi }] } : { type: 'RUN', side: now.batting };
}

function scoreOnPlay(step: Step, play: PlayEvent, { from }: Move, rbi?: true): KeyPress {
    const scored = moveRunner(step.before, play, from, HOME);
    if (!scored) return { refusal: 'noRunOnThirdOut' };
    // The key says that he scored, not that he stole home.
    const moves = scored.moves.map((move, index) => ({ ...move, as: play.moves[index]?.as }));
    return { event: editEvent(step.id, withRbi({ ...scored, moves }, from, rbi)) };
}

/** Until the new half has an event, the run belongs to the side that has just batted. */
export function pressRun({ now, steps }: Fold): KeyPress {
    const last = steps.findLast((step) => step.played);
    if (!last?.endsHalf) return { event: leadRunnerScores(now) };
    const lead = last.play && leadRunnerOf(last.play);
    if (last.play && lead) return scoreOnPlay(last, last.play, lead);
    const side = last.before.batting;
    return {
        event: insertEvent(last.id, last.play ? { type: 'RUN', side } : leadRunnerScores(last.before)),
        feedback: { kind: 'runAddedToPreviousHalf' },
    };
}

function creditRun(step: Step, batterId: string): KeyPress | undefined {
    const { event, play, before } = step;
    const run = step.runs.findLast(({ rbiTo }) => rbiTo === undefined);
    const ownBatter = play && play.type !== 'RUNNERS' ? (play.batterId ?? UNASSIGNED) : before.lastBatterId;
    const rbi = ownBatter === batterId || batterId;
    const feedback: Feedback = { kind: 'rbiCredited', playerId: batterId };
    if (event.type === 'RUN') return { event: editEvent(step.id, { ...event, rbi }), feedback };
    return play && run && { event: editEvent(step.id, withRbi(play, run.base, rbi)), feedback };
}

export function pressRbi({ now, steps }: Fold): KeyPress {
    const nothing: KeyPress = { refusal: 'noRunToCredit' };
    const half = playedHalves(steps).at(-1) ?? [];
    const turn = half.findLast(({ play }) => play && play.type !== 'RUNNERS');
    if (!turn) return nothing;

    const uncredited = half.findLast(({ runs }) => runs.some(({ rbiTo }) => rbiTo === undefined));
    if (uncredited) return creditRun(uncredited, turn.play?.batterId ?? UNASSIGNED) ?? nothing;

    const last = half.findLast(({ play, event }) => play || event.type === 'PLACE' || (event.type === 'SET' && event.runners));
    // A batter drives himself in only with a home run.
    const isAnother = (runner: Runner | undefined): boolean => runner !== undefined && runner.trip !== String(turn.id);
    if (!last?.play) return isAnother(now.runners[0]) ? { event: leadRunnerScores(now, true) } : nothing;
    const lead = leadRunnerOf(last.play);
    return lead && isAnother(runnerOn(last.before, lead.from)) ? scoreOnPlay(last, last.play, lead, true) : nothing;
}

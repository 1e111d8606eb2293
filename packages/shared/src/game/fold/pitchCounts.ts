import type { PitchEvent, PlayEvent } from '../model/events';
import { isWalk } from '../model/results';
import { currentBatter } from './battingOrder';
import { fieldingSide, type PitchTally, type SideState, type Situation, withSide } from './situation';
import type { Outcome } from './step';

export const BALLS_FOR_WALK = 4;
export const STRIKES_FOR_OUT = 3;

const NO_PITCHES: PitchTally = { total: 0, firstToLastBatter: 0, followed: false, complete: 'yes' };

export interface PitchCount {
    total: number;
    /** Batters were scored by results alone, so more may have been thrown. */
    atLeast: boolean;
    /** The count once the first pitch to the latest batter was thrown. */
    firstToLastBatter: number;
}

export function pitchCountOf(side: SideState, pitcherId: string): PitchCount {
    const { total, firstToLastBatter, followed, complete } = side.pitches[pitcherId] ?? NO_PITCHES;
    return { total, firstToLastBatter, atLeast: complete === 'no' || (complete === 'likely' && !followed) };
}

/** A negative `count` takes back pitches to the batter who is up. */
export function addPitches(now: Situation, pitcherId: string, count: number, known: Partial<PitchTally>): Situation {
    if (count === 0) return now;
    const side = fieldingSide(now);
    const tally = now[side].pitches[pitcherId] ?? NO_PITCHES;
    const total = Math.max(0, tally.total + count);
    const firstToLastBatter = Math.min(total, now.turn.facing === pitcherId ? tally.firstToLastBatter : tally.total + 1);
    const turn = { ...now.turn, facing: pitcherId, pitches: Math.max(0, now.turn.pitches + count) };
    const pitches = { ...now[side].pitches, [pitcherId]: { ...tally, ...known, total, firstToLastBatter } };
    return withSide({ ...now, turn }, side, { pitches });
}

export function withUnseenPitches(now: Situation, pitcherId: string): Situation {
    const side = fieldingSide(now);
    const { pitches } = now[side];
    return withSide(now, side, { pitches: { ...pitches, [pitcherId]: { ...(pitches[pitcherId] ?? NO_PITCHES), complete: 'no' } } });
}

/** The pitches that a result still needs on top of the count. */
export function pitchesNeeded(now: Situation, play: PlayEvent): number {
    if (play.type === 'RUNNERS' || play.noPitch) return 0;
    if (isWalk(play)) return BALLS_FOR_WALK - now.balls;
    return play.type === 'K' ? STRIKES_FOR_OUT - now.strikes : 1;
}

export function addResultPitches(now: Situation, play: PlayEvent, pitcherId: string): Situation {
    const needed = pitchesNeeded(now, play);
    const missedSome = (needed > 1 && now.turn.pitches === 0) || now[fieldingSide(now)].pitches[pitcherId]?.complete === 'no';
    return addPitches(now, pitcherId, needed, { complete: missedSome ? 'no' : 'likely' });
}

/** The pitches to the last batter stand; the difference is taken to lie before them. */
export function withCorrectedTotal(side: SideState, pitcherId: string, total: number): SideState {
    const tally = side.pitches[pitcherId] ?? NO_PITCHES;
    const firstToLastBatter = Math.max(Math.min(total, 1), total - (tally.total - tally.firstToLastBatter));
    return { ...side, pitches: { ...side.pitches, [pitcherId]: { ...tally, total, firstToLastBatter, complete: 'yes' } } };
}

export function applyPitch(now: Situation, { type }: PitchEvent, pitcherId: string): Outcome {
    const balls = now.balls + Number(type === 'BALL');
    const strikes = now.strikes + Number(type !== 'BALL');
    // Once a turn has begun, a late arrival at the end of the order no longer takes it.
    const begun = now.turn.pitches > 0 ? now : withSide(now, now.batting, { dueSpot: currentBatter(now)?.id });
    return {
        after: {
            ...addPitches(begun, pitcherId, 1, { followed: true }),
            balls: Math.min(balls, BALLS_FOR_WALK - 1),
            strikes: Math.min(strikes, STRIKES_FOR_OUT - 1),
        },
        misfit: balls === BALLS_FOR_WALK || (type === 'STRIKE' && strikes === STRIKES_FOR_OUT) ? 'countFull' : undefined,
    };
}

import type { GameEvent, PlayEvent } from '../model/events';
import type { Half, Runner, Situation } from './situation';

/** Why an event no longer fits after a correction to an earlier one. */
export type Misfit =
    | 'afterThirdOut'
    | 'halfUnfinished'
    | 'runnerMissing'
    | 'runnerElsewhere'
    | 'baseTaken'
    | 'tooManyOuts'
    | 'runOnThirdOut'
    | 'noSacrifice'
    | 'notInOrder'
    | 'batterOnBase'
    | 'countFull'
    | 'gameBegun';

export interface Run extends Omit<Runner, 'spot'> {
    /** The batter credited. */
    rbiTo?: string;
    /** The scorer's overrule. */
    earned?: boolean;
}

/** What one event did. */
export interface Outcome {
    after: Situation;
    /** The play as it counts: its batter as credited, and a move for each of `before.runners`, in order, then the batter's. */
    play?: PlayEvent;
    runs?: Run[];
    /** The pitcher charged with the batter, when not the one on the mound. */
    facedBy?: string;
    misfit?: Misfit;
}

/** An effective event with all that the fold derives for it. */
export interface Step extends Outcome {
    id: number;
    event: GameEvent;
    inning: number;
    half: Half;
    before: Situation;
    pitcherId: string;
    runs: Run[];
    /** In its own half, so 3 after the third out. */
    outsAfter: number;
    /** It happened on the field and counts. */
    played: boolean;
    endsHalf: boolean;
    /** It opened its half while the one before still lacked its third out. */
    cutsHalfShort: boolean;
}

/** The steps that count, half by half. */
export function playedHalves(steps: readonly Step[]): Step[][] {
    const halves: Step[][] = [];
    let last: Step | undefined;
    for (const step of steps) {
        if (!step.played) continue;
        if (step.inning !== last?.inning || step.half !== last.half) halves.push([]);
        halves.at(-1)?.push(step);
        last = step;
    }
    return halves;
}

/** Who made the move of a step's play that starts at `from`. */
export const playerFrom = ({ before, play }: Step, from: number): string | undefined =>
    before.runners.find((runner) => runner.base === from)?.playerId ?? play?.batterId;

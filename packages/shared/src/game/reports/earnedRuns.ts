import type { Run, Step } from '../fold/step';
import { errorsOn } from '../model/results';
import type { EarnedRunMethod } from '../model/rules';
import { errorlessRuns } from './errorlessHalf';

/** The runs of one half-inning that the method calls earned, before the scorer's overrules. */
export function earnedByRule(half: readonly Step[], method: EarnedRunMethod): Set<Run> {
    const runs = half.flatMap((step) => step.runs).filter((run) => !run.placed);
    if (method === 'simple') return new Set(half.some(({ play }) => play && errorsOn(play) > 0) ? [] : runs);

    const pitchers = [...new Set(runs.map((run) => run.pitcherId))];
    return new Set(
        pitchers.flatMap((pitcherId) => {
            const trips = errorlessRuns(half, pitcherId);
            return runs.filter((run) => run.pitcherId === pitcherId && trips.has(run.trip));
        })
    );
}

import type { PlannedInning } from '../lineup';
import { FIELD_POSITIONS } from '../roster';
import { planInnings } from './planner/planInnings';
import type { PlanContext } from './restrictions';
import { advanceRotation, EMPTY_INNING, isOnBench, isSameDefense, type Rotation } from './rotation';

/** Tried in order until the plan differs. All are far below the weights of the fairness rules. */
const UNCHANGED_POSITION_COSTS = [12, 120, 1200];

/** Assigns bench players to the open positions of `slots`, the inning after the played ones. No fielder moves. */
export function fillOpenPositions(slots: PlannedInning['slots'], rotation: Rotation, context: PlanContext): PlannedInning['slots'] {
    const positions = FIELD_POSITIONS.filter((position) => !slots[position]);
    const players = rotation.players.filter(({ id }) => isOnBench(slots, id));
    if (positions.length === 0 || players.length === 0) return slots;
    const [inning] = planInnings({ ...rotation, players, plannedInnings: [EMPTY_INNING] }, context, { positions });
    return { ...slots, ...inning?.slots };
}

/** Runs `plan` on the innings after the first. The first inning is the coach's lineup, so only its open positions are filled. */
function planAfterFirstInning(
    rotation: Rotation,
    context: PlanContext,
    plan: (rest: Rotation) => PlannedInning[]
): PlannedInning[] {
    const [firstInning, ...laterInnings] = rotation.plannedInnings;
    if (!firstInning || rotation.playedInnings.length > 0) return plan(rotation);
    const filledInning = { ...firstInning, slots: fillOpenPositions(firstInning.slots, rotation, context) };
    return [filledInning, ...plan(advanceRotation({ ...rotation, plannedInnings: [filledInning, ...laterInnings] }, 1))];
}

export const isSamePlan = (first: readonly PlannedInning[], second: readonly PlannedInning[]): boolean =>
    first.length === second.length && first.every(({ slots }, index) => isSameDefense(slots, second[index]?.slots ?? {}));

/** Returns the fairest plan found, changing as little of `rotation` as the rules allow. */
export function fillPlan(rotation: Rotation, context: PlanContext): PlannedInning[] {
    return planAfterFirstInning(rotation, context, (rest) => planInnings(rest, context));
}

/** Returns a different plan under the same rules, or the same plan when the locks and restrictions allow no other. */
export function findAlternativePlan(rotation: Rotation, context: PlanContext, seed: number): PlannedInning[] {
    for (const unchangedPositionCost of UNCHANGED_POSITION_COSTS) {
        const innings = planAfterFirstInning(rotation, context, (rest) =>
            planInnings(rest, context, { seed, unchangedPositionCost })
        );
        if (!isSamePlan(innings, rotation.plannedInnings)) return innings;
    }
    return [...rotation.plannedInnings];
}

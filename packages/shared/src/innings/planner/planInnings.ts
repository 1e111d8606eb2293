import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';
import type { PlannedInning } from '../../lineup';
import { FIELD_POSITIONS, type FieldPosition } from '../../roster';
import type { PlanContext } from '../restrictions';
import { getAssignment, INFIELD_DEADLINE_INNING, type Rotation } from '../rotation';
import { createPlayerModels } from './playerModel';
import { resolveLocks } from './resolveLocks';
import { encodeAssignment, UNASSIGNED, type PlayerModel, type Schedule } from './scheduleCost';
import { searchSchedules, type SearchOptions, type Solution } from './search';

const MAX_RANDOM_COST = 24;
const DEFAULT_UNCHANGED_POSITION_COST = -160;

interface PlanOptions {
    seed?: number;
    /** Added for each fielder who keeps the position in `rotation`. Negative preserves the plan, positive varies it. */
    unchangedPositionCost?: number;
    positions?: readonly FieldPosition[];
}

/** The player's field positions and locks in `innings`. An unlocked bench inning is UNASSIGNED, so it can fill an open position. */
function getCurrentSchedule(playerId: string, innings: readonly PlannedInning[]): Schedule {
    return innings.map(({ slots, locked }) => {
        const assignment = getAssignment(slots, playerId);
        return assignment === 'bench' && !locked.includes(playerId) ? UNASSIGNED : encodeAssignment(assignment);
    });
}

function decodeSlots({ rows }: Solution, inningIndex: number): PlannedInning['slots'] {
    const slots: PlannedInning['slots'] = {};
    for (const position of FIELD_POSITIONS) {
        const row = rows.find(({ schedule }) => schedule[inningIndex] === encodeAssignment(position));
        if (row) slots[position] = row.player.id;
    }
    return slots;
}

/** Fills every planned inning of `rotation` around its locks. The result is deterministic for a given `seed`. */
export function planInnings(rotation: Rotation, context: PlanContext, options: PlanOptions = {}): PlannedInning[] {
    const { seed = 0, unchangedPositionCost = DEFAULT_UNCHANGED_POSITION_COST, positions = FIELD_POSITIONS } = options;
    const innings = resolveLocks(rotation, context);
    const players = createPlayerModels({ ...rotation, plannedInnings: innings }, context);
    const generator = mersenne(seed);
    const searchOptions: SearchOptions = {
        positions: positions.map(encodeAssignment),
        inningCount: innings.length,
        infieldDeadlineIndex: Math.min(INFIELD_DEADLINE_INNING - rotation.playedInnings.length, innings.length) - 1,
    };

    const perturbCosts = (player: PlayerModel): PlayerModel => {
        const currentSchedule = getCurrentSchedule(player.id, innings);
        const assignmentCosts = player.assignmentCosts.map((costs, index) =>
            costs.map((cost, assignment) => {
                const randomCost = uniformInt(generator, 0, MAX_RANDOM_COST);
                return cost + randomCost + (assignment === currentSchedule[index] ? unchangedPositionCost : 0);
            })
        );
        return { ...player, assignmentCosts };
    };
    const searchFrom = (getInitialSchedule: (player: PlayerModel) => Schedule): Solution =>
        searchSchedules(
            players.map((player) => ({ player: perturbCosts(player), schedule: getInitialSchedule(player) })),
            searchOptions
        );

    // The first search cannot end less fair than the current plan. The second escapes that plan's local minimum.
    const refined = searchFrom(({ id }) => getCurrentSchedule(id, innings));
    const restarted = searchFrom(({ locks }) => locks);
    const best = restarted.cost < refined.cost ? restarted : refined;

    return rotation.plannedInnings.map((original, index) => {
        const slots = decodeSlots(best, index);
        return { slots, locked: original.locked.filter((id) => getAssignment(slots, id) === getAssignment(original.slots, id)) };
    });
}

import { munkres } from 'munkres';
import { BENCH, getScheduleCost, resolveSchedule, UNASSIGNED, type PlayerModel, type Schedule } from './scheduleCost';

const MAX_PASS_COUNT = 6;
/** A pass that gains less than this has only exchanged positions of similar fit. */
const MIN_PASS_IMPROVEMENT = 200;
const MAX_PAIR_DISTANCE = 3;

interface ScheduledPlayer {
    player: PlayerModel;
    schedule: Schedule;
}

export interface SearchOptions {
    /** The encoded positions to fill in each inning. */
    positions: readonly number[];
    inningCount: number;
    infieldDeadlineIndex: number;
}

export interface Solution {
    rows: ScheduledPlayer[];
    cost: number;
}

function copyInnings(source: Schedule, target: Schedule, inningIndexes: readonly number[]): void {
    for (const index of inningIndexes) target[index] = source[index] ?? BENCH;
}

/** Gives each of `rows` the assignments of one of `sources` in `inningIndexes`, at the minimum total cost. Mutates `rows`. */
function reassignInnings(
    rows: readonly ScheduledPlayer[],
    sources: readonly Schedule[],
    inningIndexes: readonly number[],
    { infieldDeadlineIndex }: SearchOptions
): void {
    const costMatrix = rows.map(({ player, schedule }) => {
        const candidate = [...schedule];
        return sources.map((source) => {
            copyInnings(source, candidate, inningIndexes);
            return getScheduleCost(player, candidate, infieldDeadlineIndex);
        });
    });
    for (const [rowIndex, sourceIndex] of munkres(costMatrix)) {
        const [row, source] = [rows[rowIndex], sources[sourceIndex]];
        if (row && source) copyInnings(source, row.schedule, inningIndexes);
    }
}

/** Replaces every UNASSIGNED in `rows`, one inning after the other. */
function completeSchedules(rows: readonly ScheduledPlayer[], options: SearchOptions): void {
    for (let index = 0; index < options.inningCount; index++) {
        const unassignedRows = rows.filter(({ schedule }) => schedule[index] === UNASSIGNED);
        const openPositions = options.positions.filter((position) => rows.every(({ schedule }) => schedule[index] !== position));
        const benchSize = Math.max(0, unassignedRows.length - openPositions.length);
        const assignments = [...openPositions, ...Array<number>(benchSize).fill(BENCH)];
        const sources = assignments.map((assignment) => Array<number>(options.inningCount).fill(assignment));
        reassignInnings(unassignedRows, sources, [index], options);
    }
}

/** A pair of innings exchanges bench turns, a suffix exchanges the rest of the game, and a single inning exchanges positions. */
function listInningGroups(inningCount: number): number[][] {
    const indexes = Array.from({ length: inningCount }, (_, index) => index);
    const pairs = indexes.flatMap((first) =>
        indexes.slice(first + 1, first + 1 + MAX_PAIR_DISTANCE).map((second) => [first, second])
    );
    const suffixes = indexes.slice(0, -2).map((first) => indexes.slice(first));
    return [...pairs, ...suffixes, ...indexes.map((index) => [index])];
}

function improveSchedules(rows: readonly ScheduledPlayer[], options: SearchOptions): void {
    const hasLargeBench = rows.length > 2 * options.positions.length;
    for (const group of listInningGroups(options.inningCount)) {
        // Omitting those who sit through the whole group bounds the size of the cost matrix.
        const groupRows = hasLargeBench ? rows.filter(({ schedule }) => group.some((index) => schedule[index] !== BENCH)) : rows;
        const sources = groupRows.map(({ schedule }) => [...schedule]);
        reassignInnings(groupRows, sources, group, options);
    }
}

/** Local search: completes `initialRows`, then reassigns groups of innings until the cost stops decreasing. */
export function searchSchedules(initialRows: readonly ScheduledPlayer[], options: SearchOptions): Solution {
    const rows = initialRows.map(({ player, schedule }) => ({ player, schedule: [...schedule] }));
    const getTotalCost = (): number =>
        rows.reduce((sum, { player, schedule }) => sum + getScheduleCost(player, schedule, options.infieldDeadlineIndex), 0);

    completeSchedules(rows, options);
    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
        const previousCost = getTotalCost();
        improveSchedules(rows, options);
        if (previousCost - getTotalCost() < MIN_PASS_IMPROVEMENT) break;
    }
    return {
        rows: rows.map(({ player, schedule }) => ({ player, schedule: resolveSchedule(player, schedule) })),
        cost: getTotalCost(),
    };
}

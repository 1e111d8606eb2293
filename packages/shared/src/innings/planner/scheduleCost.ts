import { PLACES } from '../../game';
import { INNINGS_CAUGHT_THAT_BAR_PITCHING } from '../../pitching';
import { zoneOf } from '../../stats';
import type { Assignment } from '../rotation';

/** The search evaluates tens of thousands of schedules, so it encodes an assignment as its index in PLACES. */
export const encodeAssignment = (assignment: Assignment): number => PLACES.indexOf(assignment);

export const PITCHER = encodeAssignment('P');
export const CATCHER = encodeAssignment('C');
export const BENCH = encodeAssignment('bench');
export const UNASSIGNED = -1;

/** One player's encoded assignment in each planned inning. */
export type Schedule = number[];

export type PitchingStatus = 'unused' | 'pitching' | 'relieved';

/** A player's totals over the played innings. */
interface PlayedTotals {
    benchCount: number;
    infieldCount: number;
    outfieldCount: number;
    catcherCount: number;
    pitcherCount: number;
    lastAssignment: number;
    pitchingStatus: PitchingStatus;
}

/** The inputs of the cost function for one player. */
export interface PlayerModel {
    id: string;
    /** By encoded assignment. */
    isAllowed: boolean[];
    /** By inning index, then encoded assignment. */
    assignmentCosts: number[][];
    /** UNASSIGNED in each inning without a lock. */
    locks: Schedule;
    /** The number of teammates with fewer bench innings this season. */
    seasonBenchRank: number;
    /** The number of innings after which a pitcher should be relieved. */
    preferredOutingLength: number;
    played: PlayedTotals;
}

// The rules, in order of priority. Each weight exceeds what one move can gain under the rules below it.
// All costs are integers and their sums stay below 2^53, so comparisons are exact.
const BROKEN_LOCK_COST = 2e13;
const OPEN_POSITION_COST = 1e12;
const UNEVEN_BENCH_COST = 2e8;
const CONSECUTIVE_BENCH_COST = 2e7;
const NO_INFIELD_INNING_COST = 2e6;
const SEASON_BENCH_RANK_COST = 1e4;

// Preferences, on the scale of `PlayerModel.assignmentCosts`.
const LATE_INFIELD_COST = 130;
const PITCHING_CHANGE_COST = 60;
const SHORT_OUTING_COST = 300;
const LONG_OUTING_COST = 200;
const CATCHER_CHANGE_COST = 50;
const REPEATED_CATCHER_COST = 30;
const BATTERY_OVERUSE_COST = 1500;
const REPEATED_OUTFIELD_COST = 8;
const POSITION_CHANGE_COST = 6;

/** An outing of this length is likely to reach the pitch count that bars catching. */
const INNINGS_PITCHED_THAT_BAR_CATCHING = 2;
const IS_INFIELD = PLACES.map((assignment) => zoneOf(assignment) === 'infield');

/** A player who may not take `assignment` sits instead, which leaves that position open. */
function resolveAssignment(player: PlayerModel, assignment: number, status: PitchingStatus): number {
    if (assignment === UNASSIGNED) return UNASSIGNED;
    return player.isAllowed[assignment] && !(assignment === PITCHER && status === 'relieved') ? assignment : BENCH;
}

function getNextPitchingStatus(status: PitchingStatus, assignment: number): PitchingStatus {
    if (assignment === PITCHER) return 'pitching';
    return status === 'pitching' ? 'relieved' : status;
}

/** Replaces each forbidden assignment with the bench. This guarantees the hard rules, whatever the search returns. */
export function resolveSchedule(player: PlayerModel, schedule: Schedule): Schedule {
    let status = player.played.pitchingStatus;
    return schedule.map((requested) => {
        const assignment = resolveAssignment(player, requested, status);
        status = getNextPitchingStatus(status, assignment);
        return assignment;
    });
}

/**
 * The cost of one player's schedule. A plan costs the sum over its players, so exchanging parts of schedules is an
 * assignment problem. `infieldDeadlineIndex` is the index in `schedule` by which the player needs an infield inning.
 */
export function getScheduleCost(player: PlayerModel, schedule: Schedule, infieldDeadlineIndex: number): number {
    let { benchCount, infieldCount, outfieldCount, catcherCount, pitcherCount, lastAssignment, pitchingStatus } = player.played;
    let hasUnassignedInning = false;
    let cost = 0;

    for (let index = 0; index < schedule.length; index++) {
        const requested = schedule[index] ?? UNASSIGNED;
        const assignment = resolveAssignment(player, requested, pitchingStatus);
        if (assignment !== requested) cost += OPEN_POSITION_COST;
        if (player.locks[index] !== UNASSIGNED && assignment !== player.locks[index]) cost += BROKEN_LOCK_COST;

        if (assignment === UNASSIGNED) {
            hasUnassignedInning = true;
        } else if (assignment === BENCH) {
            // Games end early, so each inning weighs more than all later innings together.
            cost += benchCount * UNEVEN_BENCH_COST * (1 << (schedule.length - 1 - index));
            cost += player.seasonBenchRank * SEASON_BENCH_RANK_COST;
            if (lastAssignment === BENCH) cost += CONSECUTIVE_BENCH_COST;
            benchCount += 1;
        } else {
            cost += player.assignmentCosts[index]?.[assignment] ?? 0;
            if (assignment !== lastAssignment) cost += assignment === CATCHER ? CATCHER_CHANGE_COST : POSITION_CHANGE_COST;
            if (IS_INFIELD[assignment]) {
                infieldCount += 1;
            } else {
                cost += outfieldCount * REPEATED_OUTFIELD_COST;
                outfieldCount += 1;
            }
        }

        if (assignment === PITCHER) {
            pitcherCount += 1;
            cost += Math.max(0, pitcherCount - player.preferredOutingLength) * LONG_OUTING_COST;
            if (pitchingStatus === 'unused') cost += PITCHING_CHANGE_COST;
            if (catcherCount >= INNINGS_CAUGHT_THAT_BAR_PITCHING) cost += BATTERY_OVERUSE_COST;
        } else if (assignment !== UNASSIGNED && pitchingStatus === 'pitching' && pitcherCount < player.preferredOutingLength) {
            cost += (player.preferredOutingLength - pitcherCount) * SHORT_OUTING_COST;
        }
        if (assignment === CATCHER) {
            cost += catcherCount * REPEATED_CATCHER_COST;
            if (pitcherCount >= INNINGS_PITCHED_THAT_BAR_CATCHING) cost += BATTERY_OVERUSE_COST;
            catcherCount += 1;
        }
        if (infieldCount === 0 && index === infieldDeadlineIndex)
            cost += hasUnassignedInning ? LATE_INFIELD_COST : NO_INFIELD_INNING_COST;
        if (infieldCount === 0 && index > infieldDeadlineIndex && assignment !== UNASSIGNED) cost += LATE_INFIELD_COST;

        pitchingStatus = getNextPitchingStatus(pitchingStatus, assignment);
        lastAssignment = assignment;
    }
    return cost;
}

import { PLACES } from '../../game';
import { rankCandidates } from '../../lineup';
import type { Player } from '../../roster';
import { zoneOf } from '../../stats';
import { findRestriction, type PlanContext } from '../restrictions';
import { countBenchInnings, countInningsByZone, getAssignment, type Assignment, type Rotation } from '../rotation';
import { CATCHER, encodeAssignment, PITCHER, UNASSIGNED, type PitchingStatus, type PlayerModel } from './scheduleCost';

const SECONDARY_POSITION_COST = 20;
const OUT_OF_POSITION_COSTS: Partial<Record<Assignment, number>> = { P: 600, C: 350 };
const DEFAULT_OUT_OF_POSITION_COST = 60;
/** Equal for all players, so they only decide which positions a team of fewer than nine leaves open. */
const OUTFIELD_BASE_COSTS: Partial<Record<Assignment, number>> = { RF: 3000, LF: 2000, CF: 1500 };
const COST_PER_MISSING_RATING_POINT = { infield: 0.25, outfield: 0.1, bench: 0 };
const SHORT_OUTING_LENGTH = 2;
const LONG_OUTING_LENGTH = 3;

function getFitCost(player: Player, assignment: Assignment): number {
    const candidate = assignment === 'bench' ? undefined : rankCandidates(assignment, [player])[0];
    if (!candidate) return 0;
    const ratingCost = Math.round((100 - candidate.rating) * COST_PER_MISSING_RATING_POINT[zoneOf(assignment)]);
    const baseCost = ratingCost + (OUTFIELD_BASE_COSTS[assignment] ?? 0);
    if (candidate.fit === 'primary') return baseCost;
    if (candidate.fit === 'secondary') return baseCost + SECONDARY_POSITION_COST;
    return baseCost + (OUT_OF_POSITION_COSTS[assignment] ?? DEFAULT_OUT_OF_POSITION_COST);
}

function getPitchingStatus({ pitcherId, relievedPitcherIds }: Rotation, playerId: string): PitchingStatus {
    if (playerId === pitcherId) return 'pitching';
    return relievedPitcherIds.includes(playerId) ? 'relieved' : 'unused';
}

/** Outings are long when the team's own pitchers cannot cover the game with short ones. */
function getPreferredOutingLength(rotation: Rotation, context: PlanContext): number {
    const { players, playedInnings, plannedInnings } = rotation;
    const pitcherCount = players.filter(
        (player) => player.positions.includes('P') && !findRestriction(player, 'P', context)
    ).length;
    const inningCount = playedInnings.length + plannedInnings.length;
    return pitcherCount > 0 && pitcherCount * SHORT_OUTING_LENGTH < inningCount ? LONG_OUTING_LENGTH : SHORT_OUTING_LENGTH;
}

export function createPlayerModels(rotation: Rotation, context: PlanContext): PlayerModel[] {
    const { players, playedInnings, plannedInnings } = rotation;
    const benchCounts = countBenchInnings(rotation);
    const preferredOutingLength = getPreferredOutingLength(rotation, context);
    const getSeasonBenchCount = ({ id }: Player): number => context.seasonBenchInnings[id] ?? 0;

    return players.map((player) => {
        const { id } = player;
        const zoneCounts = countInningsByZone(playedInnings, id);
        const playedAssignments = playedInnings.map((assignments) => encodeAssignment(assignments[id] ?? 'bench'));
        const fitCosts = PLACES.map((assignment) => getFitCost(player, assignment));
        return {
            id,
            isAllowed: PLACES.map((assignment) => !findRestriction(player, assignment, context)),
            assignmentCosts: plannedInnings.map(() => fitCosts),
            locks: plannedInnings.map(({ slots, locked }) =>
                locked.includes(id) ? encodeAssignment(getAssignment(slots, id)) : UNASSIGNED
            ),
            seasonBenchRank: players.filter((teammate) => getSeasonBenchCount(teammate) < getSeasonBenchCount(player)).length,
            preferredOutingLength,
            played: {
                benchCount: benchCounts[id] ?? 0,
                infieldCount: zoneCounts.infield,
                outfieldCount: zoneCounts.outfield,
                catcherCount: playedAssignments.filter((assignment) => assignment === CATCHER).length,
                pitcherCount: playedAssignments.filter((assignment) => assignment === PITCHER).length,
                lastAssignment: playedAssignments.at(-1) ?? UNASSIGNED,
                pitchingStatus: getPitchingStatus(rotation, id),
            },
        };
    });
}

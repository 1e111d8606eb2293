import type { GamePlan } from '../game';
import { autoLineup, battersInOrder, changeLineup, setOrderMode, type Lineup, type PlannedInning } from '../lineup';
import { FIELD_POSITIONS, type Player, type Position } from '../roster';
import { fillPlan } from './fillPlan';
import type { PlanContext, Restrictions } from './restrictions';
import { advanceRotation, filterInning, isOnBench, resizeInnings, type Rotation } from './rotation';
import { isPlayable } from './violations';

export const MIN_PLANNED_INNINGS = 2;

/** A plan is kept but inactive outside the Everyone order, where a substitution would change who bats. */
export const hasActivePlan = ({ laterInnings, orderMode }: Lineup): boolean =>
    laterInnings !== undefined && orderMode === 'everyone';

/** Undefined for a lineup without an active plan. */
export const getPlannedInningCount = (lineup: Lineup): number | undefined =>
    lineup.laterInnings && hasActivePlan(lineup) ? lineup.laterInnings.length + 1 : undefined;

const getHolderIds = ({ slots }: Lineup, positions: readonly Position[]): string[] =>
    positions.flatMap((position) => slots[position] ?? []);

/** The plan of `lineup` for the players who are present. Its first inning is the lineup's own defense. */
export function getLineupRotation(lineup: Lineup, roster: readonly Player[]): Rotation {
    const players = battersInOrder(lineup, roster).map(({ player }) => player);
    const firstInning = { slots: lineup.slots, locked: getHolderIds(lineup, lineup.lockedPositions) };
    const plannedInnings = [firstInning, ...(lineup.laterInnings ?? [])].map((inning) => filterInning(inning, players));
    return { players, playedInnings: [], plannedInnings, relievedPitcherIds: [] };
}

/** Stores `innings`, which starts with the first inning. An absent player who has a position in it is marked present. */
export function setLineupPlan(lineup: Lineup, roster: readonly Player[], innings: readonly PlannedInning[]): Lineup {
    const [firstInning, ...laterInnings] = innings;
    const absent = lineup.absent.filter((id) => innings.every(({ slots }) => isOnBench(slots, id)));
    return firstInning ? changeLineup(lineup, { slots: firstInning.slots, laterInnings, absent }, roster) : lineup;
}

export const removeLineupPlan = (lineup: Lineup): Lineup => ({ ...lineup, laterInnings: undefined });

export const fillLineupPlan = (lineup: Lineup, roster: readonly Player[], context: PlanContext): Lineup =>
    setLineupPlan(lineup, roster, fillPlan(getLineupRotation(lineup, roster), context));

/** A lineup's position locks apply to each inning of a new plan, except the pitcher's, which would mean a complete game. */
function createLockedInning(lineup: Lineup): PlannedInning {
    const positions = lineup.lockedPositions.filter((position) => position !== 'P');
    const slots = Object.fromEntries(positions.map((position) => [position, lineup.slots[position]]));
    return { slots, locked: getHolderIds(lineup, positions) };
}

/** Switches to the Everyone order and plans `inningCount` innings. An empty lineup starts from Auto; an inactive plan is reused. */
export function createLineupPlan(lineup: Lineup, roster: readonly Player[], inningCount: number, context: PlanContext): Lineup {
    const continuous = setOrderMode(lineup, roster, 'everyone');
    const starters = lineup.battingOrder.length === 0 ? autoLineup(continuous, roster, context.restingPitcherIds) : continuous;
    const laterInnings = Array.from(
        { length: inningCount - 1 },
        (_, index) => lineup.laterInnings?.[index] ?? createLockedInning(starters)
    );
    return fillLineupPlan({ ...starters, laterInnings }, roster, context);
}

/** Truncates the plan to `inningCount`, or plans the added innings without changing the existing ones. */
export function resizePlan(rotation: Rotation, inningCount: number, context: PlanContext): PlannedInning[] {
    const keptInnings = rotation.plannedInnings.slice(0, inningCount);
    if (keptInnings.length === inningCount) return keptInnings;
    const extended = { ...rotation, plannedInnings: resizeInnings(keptInnings, inningCount) };
    return [...keptInnings, ...fillPlan(advanceRotation(extended, keptInnings.length), context)];
}

/** Whether the players in the stored plan differ from those in `rotation`: someone is absent, or joined after it was made. */
function hasRosterChanged({ laterInnings = [] }: Lineup, { players, plannedInnings }: Rotation): boolean {
    const isPresent = (playerId: string): boolean => players.some(({ id }) => id === playerId);
    const isOmitted = ({ id }: Player): boolean =>
        plannedInnings.every(({ slots, locked }) => isOnBench(slots, id) && !locked.includes(id));
    const canAllPlay = players.length <= plannedInnings.length * FIELD_POSITIONS.length;
    return laterInnings.some(({ slots }) => !Object.values(slots).every(isPresent)) || (canAllPlay && players.some(isOmitted));
}

/** Whether the first `inningCount` innings of the lineup's plan can be played as they are. */
export function isPlanReady(lineup: Lineup, roster: readonly Player[], inningCount: number, restrictions: Restrictions): boolean {
    const rotation = getLineupRotation(lineup, roster);
    if (rotation.plannedInnings.length < inningCount || hasRosterChanged(lineup, rotation)) return false;
    const truncated = { ...rotation, plannedInnings: rotation.plannedInnings.slice(0, inningCount) };
    return isPlayable(advanceRotation(truncated, 1), restrictions);
}

/** The plan with which a game of `inningCount` innings starts, adjusted for attendance, pitchers' rest and the game's length. */
export function getStartingPlan(lineup: Lineup, roster: readonly Player[], inningCount: number, context: PlanContext): GamePlan {
    const rotation = getLineupRotation(lineup, roster);
    const { players, plannedInnings } = rotation;
    const playerIds = players.map(({ id }) => id);
    if (isPlanReady(lineup, roster, Math.min(inningCount, plannedInnings.length), context)) {
        return { innings: resizePlan(rotation, inningCount, context), playerIds };
    }
    const resized = { ...rotation, plannedInnings: resizeInnings(plannedInnings, inningCount) };
    return { innings: [...plannedInnings.slice(0, 1), ...fillPlan(advanceRotation(resized, 1), context)], playerIds };
}

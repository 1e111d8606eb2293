import { isOutOfPosition } from '../lineup';
import { FIELD_POSITIONS, type FieldPosition, type Player } from '../roster';
import { findRestriction, type PlanContext, type Restrictions } from './restrictions';
import {
    advanceRotation,
    countBenchInnings,
    countInningsByZone,
    EMPTY_INNING,
    getAllInnings,
    getAssignment,
    INFIELD_DEADLINE_INNING,
    isOnBench,
    type Rotation,
} from './rotation';

/** In order of priority. The planner never violates the first four; only a manual edit can. */
export const PLAN_RULES = [
    'barredPosition',
    'restingPitcher',
    'ineligibleCatcher',
    'returnToMound',
    'openPosition',
    'unevenBench',
    'consecutiveBench',
    'noInfieldInning',
    'seasonBench',
    'batteryOutOfPosition',
] as const;

export type PlanRule = (typeof PLAN_RULES)[number];

export interface Violation {
    rule: PlanRule;
    playerId?: string;
    inningNumber?: number;
    position?: FieldPosition;
}

/** Calls `find` for each planned inning, with a rotation in which that inning is the first planned one. */
function findInEachInning(rotation: Rotation, find: (advanced: Rotation) => Violation[]): Violation[] {
    return rotation.plannedInnings.flatMap((_, index) => {
        const inningNumber = rotation.playedInnings.length + index + 1;
        return find(advanceRotation(rotation, index)).map((violation) => ({ ...violation, inningNumber }));
    });
}

/** Violations of the rules that the planner never breaks. */
function findHardViolations(rotation: Rotation, restrictions: Restrictions): Violation[] {
    return findInEachInning(rotation, ({ players, plannedInnings: [inning = EMPTY_INNING], relievedPitcherIds }) =>
        players.flatMap((player): Violation[] => {
            const position = getAssignment(inning.slots, player.id);
            if (position === 'bench') return [];
            const isReturnToMound = position === 'P' && relievedPitcherIds.includes(player.id);
            const rule = isReturnToMound ? 'returnToMound' : findRestriction(player, position, restrictions);
            return rule ? [{ rule, playerId: player.id, position }] : [];
        })
    );
}

function findBenchViolations(rotation: Rotation): Violation[] {
    const { players, playedInnings } = rotation;
    const { slots, locked } = rotation.plannedInnings[0] ?? EMPTY_INNING;
    const benchCounts = countBenchInnings(rotation);
    const unlockedFielders = players.filter(({ id }) => !isOnBench(slots, id) && !locked.includes(id));
    const minFielderBenchCount = Math.min(...unlockedFielders.map(({ id }) => benchCounts[id] ?? 0));

    const violations: Violation[] = [];
    for (const { id: playerId } of players.filter(({ id }) => isOnBench(slots, id))) {
        if ((benchCounts[playerId] ?? 0) > minFielderBenchCount) violations.push({ rule: 'unevenBench', playerId });
        if (playedInnings.at(-1)?.[playerId] === 'bench') violations.push({ rule: 'consecutiveBench', playerId });
    }
    return violations;
}

function findPositionViolations({ players, plannedInnings: [inning = EMPTY_INNING] }: Rotation): Violation[] {
    return FIELD_POSITIONS.flatMap((position): Violation[] => {
        const player = players.find(({ id }) => id === inning.slots[position]);
        if (!player) return [{ rule: 'openPosition', position }];
        const isUnlockedBattery = (position === 'P' || position === 'C') && !inning.locked.includes(player.id);
        return isUnlockedBattery && isOutOfPosition(player, position)
            ? [{ rule: 'batteryOutOfPosition', playerId: player.id, position }]
            : [];
    });
}

function findInfieldViolations(rotation: Rotation): Violation[] {
    const innings = getAllInnings(rotation).slice(0, INFIELD_DEADLINE_INNING);
    if (innings.length < INFIELD_DEADLINE_INNING || rotation.playedInnings.length >= INFIELD_DEADLINE_INNING) return [];
    return rotation.players
        .filter(({ id }) => countInningsByZone(innings, id).infield === 0)
        .map(({ id }) => ({ rule: 'noInfieldInning', playerId: id }));
}

/** Players who sit more in this game than an unlocked teammate who has sat less this season. */
function findSeasonViolations(rotation: Rotation, { seasonBenchInnings }: PlanContext): Violation[] {
    const { players, playedInnings, plannedInnings } = rotation;
    const innings = getAllInnings(rotation);
    // The planner chooses neither the played innings nor the first.
    const adjustableInnings = innings.slice(Math.max(playedInnings.length, 1));
    const totals = players
        .filter(({ id }) => innings.every((assignments) => id in assignments))
        .filter(({ id }) => plannedInnings.every(({ locked }) => !locked.includes(id)))
        .map(({ id }) => ({ id, gameCount: countInningsByZone(innings, id).bench, seasonCount: seasonBenchInnings[id] ?? 0 }));
    return totals
        .filter(({ id }) => adjustableInnings.some((assignments) => assignments[id] === 'bench'))
        .filter((player) =>
            totals.some((teammate) => player.gameCount > teammate.gameCount && player.seasonCount > teammate.seasonCount)
        )
        .map(({ id }) => ({ rule: 'seasonBench', playerId: id }));
}

/** Every rule that the planned innings violate, with the player and inning concerned. */
export function findViolations(rotation: Rotation, context: PlanContext): Violation[] {
    return [
        ...findHardViolations(rotation, context),
        ...findInEachInning(rotation, findPositionViolations),
        ...findInEachInning(rotation, findBenchViolations),
        ...findInfieldViolations(rotation),
        ...findSeasonViolations(rotation, context),
    ];
}

/** Whether an unlocked bench player could take an open position in some planned inning. */
function hasFillablePosition(rotation: Rotation, restrictions: Restrictions): boolean {
    const { players, plannedInnings, pitcherId, relievedPitcherIds } = rotation;
    const usedPitcherIds = [pitcherId, ...relievedPitcherIds, ...plannedInnings.map(({ slots }) => slots.P)];
    const isEligible = (player: Player, position: FieldPosition): boolean =>
        !findRestriction(player, position, restrictions) && !(position === 'P' && usedPitcherIds.includes(player.id));
    return plannedInnings.some(({ slots, locked }) => {
        const available = players.filter(({ id }) => isOnBench(slots, id) && !locked.includes(id));
        return FIELD_POSITIONS.some((position) => !slots[position] && available.some((player) => isEligible(player, position)));
    });
}

/** A playable plan may be unfair, but it breaks no hard rule and leaves no position open that the bench could fill. */
export const isPlayable = (rotation: Rotation, restrictions: Restrictions): boolean =>
    !hasFillablePosition(rotation, restrictions) && findHardViolations(rotation, restrictions).length === 0;

import type { Place } from '../game';
import type { PlannedInning, Slots } from '../lineup';
import { FIELD_POSITIONS, type Player } from '../roster';
import { zoneOf, type Zone } from '../stats';

/** Every player should have an infield inning by the end of this inning. */
export const INFIELD_DEADLINE_INNING = 4;
export const EMPTY_INNING: PlannedInning = { slots: {}, locked: [] };

/** A field position or the bench. */
export type Assignment = Place;
/** One inning, by player id. A player who was not at the game has no entry. */
type InningAssignments = Record<string, Assignment>;

/** A team's defense over a whole game: the innings that can no longer change, followed by the planned ones. */
export interface Rotation {
    /** The players present, in batting order. */
    players: readonly Player[];
    playedInnings: readonly InningAssignments[];
    plannedInnings: readonly PlannedInning[];
    /** The pitcher on the mound before the first planned inning. */
    pitcherId?: string;
    relievedPitcherIds: readonly string[];
}

export const getAssignment = (slots: Slots, playerId: string): Assignment =>
    FIELD_POSITIONS.find((position) => slots[position] === playerId) ?? 'bench';

export const isOnBench = (slots: Slots, playerId: string): boolean => getAssignment(slots, playerId) === 'bench';

export const getAssignments = (slots: Slots, players: readonly Player[]): InningAssignments =>
    Object.fromEntries(players.map(({ id }) => [id, getAssignment(slots, id)]));

export const isSameDefense = (first: Slots, second: Slots): boolean =>
    FIELD_POSITIONS.every((position) => first[position] === second[position]);

export const getAllInnings = ({ players, playedInnings, plannedInnings }: Rotation): InningAssignments[] => [
    ...playedInnings,
    ...plannedInnings.map(({ slots }) => getAssignments(slots, players)),
];

/** `inningNumber` counts from 1. Returns undefined for a played inning. */
export const getPlannedInning = ({ playedInnings, plannedInnings }: Rotation, inningNumber: number): PlannedInning | undefined =>
    plannedInnings[inningNumber - 1 - playedInnings.length];

export const getPlannedInningNumbers = ({ playedInnings, plannedInnings }: Rotation): number[] =>
    plannedInnings.map((_, index) => playedInnings.length + index + 1);

export function countInningsByZone(innings: readonly InningAssignments[], playerId: string): Record<Zone, number> {
    const counts = { infield: 0, outfield: 0, bench: 0 };
    for (const { [playerId]: assignment } of innings) if (assignment) counts[zoneOf(assignment)] += 1;
    return counts;
}

/** Bench innings by player id. A missed inning raises a player's count to the highest, so a late arrival is not due to sit. */
export function countBenchInnings({ players, playedInnings }: Rotation): Record<string, number> {
    const counts: Record<string, number> = {};
    for (const assignments of playedInnings) {
        for (const { id } of players) counts[id] = (counts[id] ?? 0) + (assignments[id] === 'bench' ? 1 : 0);
        const maxCount = Math.max(...Object.values(counts));
        for (const { id } of players) if (!assignments[id]) counts[id] = maxCount;
    }
    return counts;
}

/** Removes from a stored inning every id that is not in `players`: absent, archived and deleted players. */
export function filterInning({ slots, locked }: PlannedInning, players: readonly Player[]): PlannedInning {
    const filteredSlots: PlannedInning['slots'] = {};
    for (const { id } of players) {
        const assignment = getAssignment(slots, id);
        if (assignment !== 'bench') filteredSlots[assignment] = id;
    }
    return { slots: filteredSlots, locked: players.map(({ id }) => id).filter((id) => locked.includes(id)) };
}

/** Treats the first `inningCount` planned innings as played. */
export function advanceRotation(rotation: Rotation, inningCount: number): Rotation {
    const { players, playedInnings, plannedInnings } = rotation;
    const advancedInnings = plannedInnings.slice(0, inningCount);
    const pitcherIds = [rotation.pitcherId, ...advancedInnings.map(({ slots }) => slots.P)];
    const pitcherId = pitcherIds.at(-1);
    return {
        players,
        playedInnings: [...playedInnings, ...advancedInnings.map(({ slots }) => getAssignments(slots, players))],
        plannedInnings: plannedInnings.slice(inningCount),
        pitcherId,
        relievedPitcherIds: [...rotation.relievedPitcherIds, ...pitcherIds].flatMap((id) => (id && id !== pitcherId ? id : [])),
    };
}

/** Truncates `innings` to `inningCount`, or pads it with empty innings. */
export const resizeInnings = (innings: readonly PlannedInning[], inningCount: number): PlannedInning[] =>
    Array.from({ length: inningCount }, (_, index) => innings[index] ?? EMPTY_INNING);

import type { Player } from '../roster';
import { refillOrder, seatLocked } from './battingOrder';
import { battersOf, positionsInUse, presentPlayers } from './lineup';
import type { Lineup, Slots } from './lineupSchema';
import { positionOf } from './slots';

/** Applies a change and restores every rule of a lineup around it. All edits end here. */
export function changeLineup(before: Lineup, change: Partial<Lineup>, roster: readonly Player[]): Lineup {
    const wanted = { ...before, ...change };
    const present = new Set(presentPlayers(wanted, roster).map((player) => player.id));
    const slots: Slots = {};
    for (const position of positionsInUse(wanted)) {
        const holder = wanted.slots[position];
        if (holder && present.has(holder) && !positionOf(slots, holder)) slots[position] = holder;
    }

    const fielded = { ...wanted, slots };
    const batters = battersOf(fielded, roster);
    const { battingOrder, vacatedSpots } = refillOrder(fielded, batters, before.slots);
    const lockedSpots = batters
        .flatMap((id) => wanted.lockedSpots.find((lock) => lock.playerId === id) ?? [])
        .sort((a, b) => a.spot - b.spot);
    return {
        ...fielded,
        battingOrder: seatLocked(battingOrder, lockedSpots),
        vacatedSpots,
        lockedSpots,
        lockedPositions: wanted.lockedPositions.filter((position) => slots[position] && slots[position] === before.slots[position]),
        absent: wanted.absent.filter((id) => roster.some((player) => player.id === id && !player.archived)),
    };
}

/** A stored lineup as it reads with today's roster. Players and lineups are saved apart, so always read through this. */
export function reconcileLineup(lineup: Lineup, roster: readonly Player[]): Lineup {
    return changeLineup(lineup, {}, roster);
}

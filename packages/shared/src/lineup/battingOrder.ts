import type { Position } from '../roster';
import { openPositions } from './lineup';
import type { Lineup, Slots } from './lineupSchema';
import { positionOf } from './slots';

/** Locked batters take their spots and the others close up around them. A spot past the end means as late as possible. */
export function seatLocked(order: readonly string[], locks: Lineup['lockedSpots']): string[] {
    const seated = order.filter((id) => !locks.some((lock) => lock.playerId === id));
    for (const { playerId, spot } of [...locks].sort((a, b) => a.spot - b.spot)) seated.splice(spot, 0, playerId);
    return seated;
}

interface Seat {
    batter?: string;
    /** The position of the batter who left it. */
    position?: Position;
}

/** Makes the order hold exactly `batters`: a newcomer takes the spot of the one he replaces, or else bats last. */
export function refillOrder(
    lineup: Lineup,
    batters: readonly string[],
    slotsBefore: Slots
): Pick<Lineup, 'battingOrder' | 'vacatedSpots'> {
    const keepsVacancies = lineup.orderMode !== 'everyone';
    const allSeats = [...new Set(lineup.battingOrder)].map((id): Seat =>
        batters.includes(id) ? { batter: id } : { position: positionOf(slotsBefore, id) }
    );
    for (const { position, spot } of lineup.vacatedSpots) allSeats.splice(spot, 0, { position });
    const seats = allSeats.filter((seat) => seat.batter ?? (keepsVacancies && seat.position));

    for (const batter of batters.filter((id) => !lineup.battingOrder.includes(id))) {
        const vacant = seats.filter((seat) => !seat.batter);
        const seat = vacant.find(({ position }) => position === positionOf(lineup.slots, batter)) ?? vacant[0];
        if (seat) seat.batter = batter;
        else seats.push({ batter });
    }
    return {
        battingOrder: seats.flatMap((seat) => seat.batter ?? []),
        vacatedSpots: seats
            .flatMap(({ batter, position }, spot) => (!batter && position ? { position, spot } : []))
            .slice(0, openPositions(lineup).length),
    };
}

export const isSpotLocked = (lineup: Lineup, playerId: string): boolean =>
    lineup.lockedSpots.some((lock) => lock.playerId === playerId);

export function toggleSpotLock(lineup: Lineup, playerId: string): Lineup {
    const lockedSpots = lineup.battingOrder.flatMap((id, spot) =>
        isSpotLocked(lineup, id) !== (id === playerId) ? { playerId: id, spot } : []
    );
    return { ...lineup, lockedSpots };
}

const unlockedBatters = (lineup: Lineup): string[] => lineup.battingOrder.filter((id) => !isSpotLocked(lineup, id));

/** Locked batters neither move nor give way. */
export function moveBatter(lineup: Lineup, playerId: string, spot: number): Lineup {
    const free = unlockedBatters(lineup);
    const from = free.indexOf(playerId);
    const to = free.findIndex((id) => id === lineup.battingOrder[spot]);
    if (from < 0 || to < 0) return lineup;
    free.splice(to, 0, ...free.splice(from, 1));
    return { ...lineup, battingOrder: seatLocked(free, lineup.lockedSpots) };
}

/** Up (-1) or down (1) to the nearest spot that is not locked. The same lineup comes back if there is none. */
export function stepBatter(lineup: Lineup, playerId: string, direction: -1 | 1): Lineup {
    const free = unlockedBatters(lineup);
    const neighbor = free[free.indexOf(playerId) + direction];
    return neighbor === undefined ? lineup : moveBatter(lineup, playerId, lineup.battingOrder.indexOf(neighbor));
}

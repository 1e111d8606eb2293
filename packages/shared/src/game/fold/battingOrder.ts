import type { SpotId } from '../model/events';
import type { SideState, Situation, Spot } from './situation';

export const spotById = (side: SideState, id: SpotId | undefined): Spot | undefined => side.order.find((spot) => spot.id === id);
export const spotOf = (side: SideState, playerId: string | undefined): Spot | undefined =>
    side.order.find((spot) => spot.playerId === playerId);

/** Every spot, vacated ones too, starting with the one that comes up next. */
export function comingUp({ order, dueSpot, lastSpot }: SideState): Spot[] {
    const pinned = order.findIndex((spot) => spot.id === dueSpot);
    const start = pinned >= 0 ? pinned : order.findIndex((spot) => spot.id === lastSpot) + 1;
    return [...order.slice(start), ...order.slice(0, start)];
}

/** The side's batters, starting with the one who is up or leads off next. */
export const dueUp = (side: SideState): Spot[] => comingUp(side).filter((spot) => !spot.vacated);

/** Absent only when the side has nobody in its order. */
export const currentBatter = (now: Situation): Spot | undefined => dueUp(now[now.batting])[0];

/** A replaced starter who joins again at the end cannot share an id with the spot that he began in. */
export function newSpotId(side: SideState, playerId: string): SpotId {
    let id = playerId;
    for (let copy = 2; spotById(side, id); copy += 1) id = `${playerId}_${copy}`;
    return id;
}

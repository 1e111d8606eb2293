import { POSITIONS, type Position } from '../roster';
import type { Slots } from './lineupSchema';

export type Place = Position | 'bench';

export function positionOf(slots: Slots, playerId: string): Position | undefined {
    return POSITIONS.find((position) => slots[position] === playerId);
}

/** Whoever held the place goes to where the player came from. */
export function moveInSlots(slots: Slots, playerId: string, to: Place): Slots {
    const displaced = to === 'bench' ? undefined : slots[to];
    const moved: Slots = {};
    for (const position of POSITIONS) {
        const staying = slots[position] === playerId ? displaced : slots[position];
        const holder = position === to ? playerId : staying;
        if (holder) moved[position] = holder;
    }
    return moved;
}

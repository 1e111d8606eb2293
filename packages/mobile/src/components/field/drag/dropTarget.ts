import type { Box, Point } from '@rosinbook/shared/field';
import type { Place } from '@rosinbook/shared/lineup';
import type { Position } from '@rosinbook/shared/roster';

export interface SlotPoint extends Point {
    position: Position;
}

/** Where a player can be dropped, in pixels from the editor's corner. */
export interface DropZones {
    slots: SlotPoint[];
    /** How far from a slot a finger still counts as on it. */
    reach: number;
    bench: Box;
}

export function dropTarget({ slots, reach, bench }: DropZones, { x, y }: Point): Place | undefined {
    'worklet';
    // On a short screen the field scrolls away under the bench, where its slots are out of sight.
    if (y >= bench.y) return y <= bench.y + bench.height && x >= bench.x && x <= bench.x + bench.width ? 'bench' : undefined;

    let nearest: Position | undefined;
    let shortest = reach;
    for (const slot of slots) {
        const distance = Math.hypot(slot.x - x, slot.y - y);
        if (distance < shortest) {
            nearest = slot.position;
            shortest = distance;
        }
    }
    return nearest;
}

import type { Formation } from '../lineup';
import type { Position } from '../roster';
import type { Point } from './geometry';

/** A fielder's disc and the name label under it, in field units. Drawn within these, no two fielders ever touch. */
export const FIELDER_MARK = { diameter: 11, labelTop: 4.8, labelHeight: 5, labelWidth: 22 } as const;

// The designated hitter waits beside the field.
const UNSHIFTED = { P: { x: 50, y: 67.5 }, C: { x: 50, y: 96 }, DH: { x: 86, y: 96 } };

export const FORMATION_POINTS: Record<Formation, Record<Position, Point>> = {
    standard: {
        ...UNSHIFTED,
        '1B': { x: 74, y: 56 },
        '2B': { x: 63, y: 40 },
        '3B': { x: 26, y: 56 },
        SS: { x: 37, y: 40 },
        LF: { x: 23, y: 22.5 },
        CF: { x: 50, y: 14 },
        RF: { x: 77, y: 22.5 },
    },
    // Three infielders left of second. The first baseman only shades over: he has to take the throw.
    shiftLeft: {
        ...UNSHIFTED,
        '1B': { x: 68.5, y: 54.5 },
        '2B': { x: 47, y: 35.5 },
        '3B': { x: 21.5, y: 56.5 },
        SS: { x: 28, y: 41 },
        LF: { x: 14, y: 26 },
        CF: { x: 37, y: 14.5 },
        RF: { x: 66, y: 18 },
    },
    // Not a mirror image: the second baseman drops into short right, and the third baseman is free to leave his bag.
    shiftRight: {
        ...UNSHIFTED,
        '1B': { x: 78.5, y: 56.5 },
        '2B': { x: 73, y: 41.1 },
        '3B': { x: 33, y: 47 },
        SS: { x: 53, y: 35.5 },
        LF: { x: 34, y: 18 },
        CF: { x: 63, y: 14.5 },
        RF: { x: 86, y: 25.5 },
    },
};

import { FIELD_VIEWS, type Point } from '../field';

export const STROKE_KINDS = ['arrow', 'line', 'curve', 'dashed', 'cone', 'ball'] as const;
export const TOOLS = [...STROKE_KINDS, 'eraser'] as const;

export type StrokeKind = (typeof STROKE_KINDS)[number];
export type Tool = (typeof TOOLS)[number];

export const MAX_STROKES = 300;
export const MAX_CURVE_POINTS = 24;

export const INKS = { yellow: '#FFD93B', white: '#FFFFFF', red: '#FF5436', blue: '#6FD3FF', black: '#0C1D35' } as const;

export type Ink = keyof typeof INKS;

export interface Stroke {
    kind: StrokeKind;
    /** From 0 to 1 across the whole ballpark, whichever view it was drawn in. A curve passes through all of its points. */
    points: Point[];
    color: string;
}

export const isMarker = (tool: Tool): tool is 'cone' | 'ball' => tool === 'cone' || tool === 'ball';

const PARK = FIELD_VIEWS.whole;

// A thousandth of the park is under a pixel on a phone.
const toFraction = (part: number): number => Math.round(Math.min(1, Math.max(0, part)) * 1000) / 1000;

export function createStroke(kind: StrokeKind, color: string, fieldPoints: readonly Point[]): Stroke {
    return {
        kind,
        points: fieldPoints.map(({ x, y }) => ({ x: toFraction(x / PARK.width), y: toFraction(y / PARK.height) })),
        color,
    };
}

export const fieldPointsOf = ({ points }: Stroke): Point[] => points.map(({ x, y }) => ({ x: x * PARK.width, y: y * PARK.height }));

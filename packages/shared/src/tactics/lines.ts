import type { Point } from '../field';
import { fitCurve } from './curves';
import { distance, inEqualSteps, lengthOf } from './plane';
import { createStroke, type Stroke, type StrokeKind } from './strokes';

/** In field units. Smaller than on a lineup, to leave room for drawing. */
export const FIELDER_DIAMETER = 7.6;

const CLEAR_OF_FIELDER = FIELDER_DIAMETER / 2 + 0.7;
const SHORTEST_LINE = 2;
const STEP_COUNT = 96;

const endsOf = (route: readonly Point[]): Point[] => [...route.slice(0, 1), ...route.slice(-1)];

/** A line along a route, or nothing if it is too short. An end on a fielder stops at the disc, so that its label stays readable. */
export function lineAlong(
    kind: StrokeKind,
    color: string,
    route: readonly Point[],
    fielders: readonly Point[]
): Stroke | undefined {
    const steps = inEqualSteps(kind === 'curve' ? route : endsOf(route), STEP_COUNT);
    const clear = steps.map((point) => fielders.every((fielder) => distance(fielder, point) >= CLEAR_OF_FIELDER));
    const visible = steps.slice(clear.indexOf(true), clear.lastIndexOf(true) + 1);
    if (lengthOf(visible) < SHORTEST_LINE) return undefined;
    return createStroke(kind, color, kind === 'curve' ? fitCurve(visible) : endsOf(visible));
}

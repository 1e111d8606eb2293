import type { Point } from '../field';
import { traceSpline } from './curves';
import { lineAlong } from './lines';
import { distance, gapBetween, segmentsOf, type Segment } from './plane';
import { createStroke, fieldPointsOf, isMarker, type Stroke, type Tool } from './strokes';

// In pixels, since a fingertip is the same size at any zoom.
const TAP_SLOP = 8;
export const GRAB_REACH = 22;
export const ERASER_REACH = 14;

const TAPS_TO_DRAW: Record<Tool, number> = { arrow: 2, line: 2, dashed: 2, curve: 3, cone: 1, ball: 1, eraser: 1 };
const TAPS_TO_MOVE = 2;

export interface Pen {
    tool: Tool;
    color: string;
    /** Pixels to a field unit. */
    scale: number;
    fielders: readonly Point[];
}

/** One change in the making, by a drag or by a few taps. Its points are in field units. */
export interface Sketch {
    pen: Pen;
    before: Stroke[];
    /** The same array until a stroke is erased or picked up, so that these need no redrawing as the finger moves. */
    resting: Stroke[];
    live?: Stroke;
    /** The cone or ball being moved, as it was. */
    held?: Stroke;
    taps: Point[];
    /** Where the finger has been since it landed. Empty between taps. */
    trail: Point[];
    dragged: boolean;
}

function gapTo(stroke: Stroke, sweep: Segment): number {
    const points = fieldPointsOf(stroke);
    return Math.min(...segmentsOf(stroke.kind === 'curve' ? traceSpline(points) : points).map((piece) => gapBetween(piece, sweep)));
}

function nearestMarker(strokes: readonly Stroke[], point: Point, reach: number): Stroke | undefined {
    const gap = (stroke: Stroke): number => gapTo(stroke, [point, point]);
    return strokes.filter((stroke) => isMarker(stroke.kind) && gap(stroke) <= reach).sort((one, other) => gap(one) - gap(other))[0];
}

export function moveFinger(sketch: Sketch, point: Point): Sketch {
    const { pen, resting, held, taps } = sketch;
    const dragged = sketch.dragged || distance(sketch.trail[0] ?? point, point) * pen.scale > TAP_SLOP;
    const moved = { ...sketch, dragged, trail: [...sketch.trail, point] };

    if (pen.tool === 'eraser') {
        // The whole way from the last point, or a quick swipe would jump over a line.
        const sweep: Segment = [sketch.trail.at(-1) ?? point, point];
        const spared = resting.filter((stroke) => gapTo(stroke, sweep) * pen.scale > ERASER_REACH);
        return spared.length < resting.length ? { ...moved, resting: spared } : moved;
    }
    if (held) return { ...moved, live: dragged || taps.length > 0 ? createStroke(held.kind, held.color, [point]) : held };
    if (isMarker(pen.tool)) return { ...moved, live: createStroke(pen.tool, pen.color, [point]) };
    return { ...moved, live: lineAlong(pen.tool, pen.color, dragged ? moved.trail : traceSpline([...taps, point]), pen.fielders) };
}

export function beginSketch(strokes: Stroke[], pen: Pen, point: Point): Sketch {
    const held = isMarker(pen.tool) ? nearestMarker(strokes, point, GRAB_REACH / pen.scale) : undefined;
    const resting = held ? strokes.filter((stroke) => stroke !== held) : strokes;
    return moveFinger({ pen, before: strokes, resting, held, taps: [], trail: [], dragged: false }, point);
}

/** The board's strokes once the finger lifts, and the sketch itself if it waits for another tap. */
export function liftFinger(sketch: Sketch): { strokes: Stroke[]; waiting?: Sketch } {
    const { pen, before, resting, live, held, dragged } = sketch;
    const taps = [...sketch.taps, ...sketch.trail.slice(-1)];
    if (!dragged && taps.length < (held ? TAPS_TO_MOVE : TAPS_TO_DRAW[pen.tool])) {
        return { strokes: before, waiting: { ...sketch, taps, trail: [] } };
    }
    return { strokes: live ? [...resting, live] : resting };
}

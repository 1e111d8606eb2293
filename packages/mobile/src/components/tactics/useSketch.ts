import type { FieldFrame, Point } from '@rosinbook/shared/field';
import { beginSketch, liftFinger, moveFinger, type Pen, type Sketch, type Stroke } from '@rosinbook/shared/tactics';
import { useMemo, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';
import type { Size } from '../../hooks/useMeasuredSize';

interface Surface extends Size {
    strokes: Stroke[];
    pen: Pen;
    frame: FieldFrame;
    onDraw: (strokes: Stroke[]) => void;
}

interface Finger {
    touch: (pixels: Point) => void;
    lift: (event: { state: State }) => void;
}

/** Clamps to the surface, so that a marker dragged past the edge of the zoomed view stays visible. */
function convertToFieldPoint(pixels: Point, { frame, width, height }: Surface): Point {
    const x = Math.min(width, Math.max(0, pixels.x));
    const y = Math.min(height, Math.max(0, pixels.y));
    return { x: (x - frame.offsetX) / frame.scale, y: (y - frame.offsetY) / frame.scale };
}

function followFinger(surface: Surface, show: (sketch?: Sketch) => void): Finger {
    const { strokes, pen, onDraw } = surface;
    let current: Sketch | undefined;
    const update = (sketch?: Sketch): void => {
        current = sketch;
        show(sketch);
    };
    const touch = (pixels: Point): void => {
        const point = convertToFieldPoint(pixels, surface);
        update(current ? moveFinger(current, point) : beginSketch(strokes, pen, point));
    };
    const lift = ({ state }: { state: State }): void => {
        if (!current || state === State.CANCELLED) return update(undefined);
        const lifted = liftFinger(current);
        update(lifted.waiting);
        if (lifted.strokes !== strokes) onDraw(lifted.strokes);
    };
    return { touch, lift };
}

// On the JS thread, since the drawing rules are ordinary functions. The callbacks are passed in because
// Babel would turn any defined here into worklets, which keep a frozen copy of the variables around them.
function panWith(finger: Finger): PanGesture {
    return Gesture.Pan()
        .withTestId('sketch')
        .runOnJS(true)
        .minDistance(0)
        .maxPointers(1)
        .onBegin(finger.touch)
        .onUpdate(finger.touch)
        .onFinalize(finger.lift);
}

/** The gesture that draws, and the change that it has under way. A new tool, or an undo, drops a half-tapped line. */
export function useSketch({ strokes, pen, frame, width, height, onDraw }: Surface): [PanGesture, Sketch | undefined] {
    const [shown, setShown] = useState<{ surface: Surface; sketch?: Sketch }>();
    const surface = useMemo(() => ({ strokes, pen, frame, width, height, onDraw }), [strokes, pen, frame, width, height, onDraw]);
    const gesture = useMemo(() => panWith(followFinger(surface, (sketch) => setShown({ surface, sketch }))), [surface]);
    return [gesture, shown?.surface === surface ? shown.sketch : undefined];
}

import type { FieldFrame, Point } from '@rosinbook/shared/field';
import { beginSketch, liftFinger, moveFinger, type Pen, type Sketch, type Stroke } from '@rosinbook/shared/tactics';
import { useMemo, useState } from 'react';
import { Gesture, State, type PanGesture } from 'react-native-gesture-handler';

interface Surface {
    strokes: Stroke[];
    pen: Pen;
    frame: FieldFrame;
    onDraw: (strokes: Stroke[]) => void;
}

interface Finger {
    touch: (pixels: Point) => void;
    lift: (event: { state: State }) => void;
}

function followFinger({ strokes, pen, frame, onDraw }: Surface, show: (sketch?: Sketch) => void): Finger {
    let current: Sketch | undefined;
    const update = (sketch?: Sketch): void => {
        current = sketch;
        show(sketch);
    };
    const touch = ({ x, y }: Point): void => {
        const point = { x: (x - frame.offsetX) / frame.scale, y: (y - frame.offsetY) / frame.scale };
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
export function useSketch({ strokes, pen, frame, onDraw }: Surface): [PanGesture, Sketch | undefined] {
    const [shown, setShown] = useState<{ surface: Surface; sketch?: Sketch }>();
    const surface = useMemo(() => ({ strokes, pen, frame, onDraw }), [strokes, pen, frame, onDraw]);
    const gesture = useMemo(() => panWith(followFinger(surface, (sketch) => setShown({ surface, sketch }))), [surface]);
    return [gesture, shown?.surface === surface ? shown.sketch : undefined];
}

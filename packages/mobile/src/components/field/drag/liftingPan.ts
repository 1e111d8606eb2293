import type { Point } from '@rosinbook/shared/field';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';

/** Less than a list needs to start scrolling, so the drag decides first. */
const LIFT_DISTANCE = 6;
/** About 27 degrees: the way from the end of the bench to the catcher is far flatter than 45. */
const LIFT_SLOPE = 0.5;
const { MOUSE } = PointerType;

/** A pan that starts in any direction or, in a list that scrolls sideways, only upward. */
export function liftingPan(inScroller: boolean): PanGesture {
    const pan = Gesture.Pan().maxPointers(1);
    return inScroller ? pan.activeOffsetY(-LIFT_DISTANCE) : pan.minDistance(LIFT_DISTANCE);
}

/** Whether a finger has only drifted upward in the course of a sideways swipe. */
export function isSwipe(start: Point, now: { absoluteX: number; absoluteY: number; pointerType: PointerType }): boolean {
    'worklet';
    return now.pointerType !== MOUSE && start.y - now.absoluteY < Math.abs(now.absoluteX - start.x) * LIFT_SLOPE;
}

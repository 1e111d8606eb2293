import type { Point } from '@rosinbook/shared/field';
import type { Place } from '@rosinbook/shared/lineup';
import { useEffect, useMemo } from 'react';
import type { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { measure, useAnimatedRef, useSharedValue, withSpring, withTiming, type AnimatedRef } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { dropTarget } from './dropTarget';
import { isSwipe, liftingPan } from './liftingPan';
import type { DragSession } from './useDragSession';

const LIFT = { duration: 120 };
const LAND = { duration: 120, dampingRatio: 1 };
const SPRING_BACK = { duration: 260, dampingRatio: 0.7 };

interface DragSource {
    playerId: string;
    from: Place;
    /** The centre of the token within the view that is dragged. */
    tokenX: number;
    tokenY: number;
    /** Leaves sideways swipes to the list that the view scrolls in. */
    inScroller?: boolean;
}

interface Grip {
    /** From the gesture's window coordinates to the editor's. */
    shift: Point;
    home: Point;
}

export function usePlayerDrag(session: DragSession, source: DragSource): [PanGesture, AnimatedRef<View>] {
    const { playerId, from, tokenX, tokenY, inScroller = false } = source;
    const sourceRef = useAnimatedRef<View>();
    const touchedAt = useSharedValue<Point>({ x: 0, y: 0 });
    const grip = useSharedValue<Grip | undefined>(undefined);

    const gesture = useMemo(() => {
        const { editorRef, fieldRef, benchRef, fieldZones, zones, target, x, y, lift, onLift, onHover, onDrop, onSettle } = session;
        return liftingPan(inScroller)
            .onBegin((event) => {
                'worklet';
                touchedAt.set({ x: event.absoluteX, y: event.absoluteY });
            })
            .onStart((event) => {
                'worklet';
                if (inScroller && isSwipe(touchedAt.get(), event)) return;
                const [editor, field, bench, view] = [measure(editorRef), measure(fieldRef), measure(benchRef), measure(sourceRef)];
                if (!editor || !field || !bench || !view || zones.get()) return;
                const [left, top] = [view.pageX - editor.pageX, view.pageY - editor.pageY];
                const { slots, reach } = fieldZones.get();
                zones.set({
                    slots: slots.map((slot) => ({
                        ...slot,
                        x: slot.x + field.pageX - editor.pageX,
                        y: slot.y + field.pageY - editor.pageY,
                    })),
                    reach,
                    bench: {
                        x: bench.pageX - editor.pageX,
                        y: bench.pageY - editor.pageY,
                        width: bench.width,
                        height: bench.height,
                    },
                });
                grip.set({
                    shift: { x: left + event.x - event.absoluteX, y: top + event.y - event.absoluteY },
                    home: { x: left + tokenX, y: top + tokenY },
                });
                x.set(left + event.x);
                y.set(top + event.y);
                lift.set(withTiming(1, LIFT));
                scheduleOnRN(onLift, playerId);
            })
            .onUpdate((event) => {
                'worklet';
                const [held, measured] = [grip.get(), zones.get()];
                if (!held || !measured) return;
                const finger = { x: event.absoluteX + held.shift.x, y: event.absoluteY + held.shift.y };
                const under = dropTarget(measured, finger);
                const next = under === from ? undefined : under;
                if (next && next !== target.get()) scheduleOnRN(onHover);
                target.set(next);
                x.set(finger.x);
                y.set(finger.y);
            })
            .onEnd((_, released) => {
                'worklet';
                const held = grip.get();
                if (!held) return;
                const to = released ? target.get() : undefined;
                const slot = zones.get()?.slots.find(({ position }) => position === to);
                const rest = to === 'bench' ? { x: x.get(), y: y.get() } : (slot ?? held.home);
                const motion = to ? LAND : SPRING_BACK;
                grip.set(undefined);
                zones.set(undefined);
                target.set(undefined);
                if (to) scheduleOnRN(onDrop, playerId, to);
                x.set(withSpring(rest.x, motion));
                y.set(withSpring(rest.y, motion));
                lift.set(
                    withSpring(0, motion, (finished) => {
                        if (finished) scheduleOnRN(onSettle);
                    })
                );
            });
    }, [session, playerId, from, tokenX, tokenY, inScroller, sourceRef, touchedAt, grip]);

    // A second finger can remove the token under the first, by tapping Auto, and then the gesture never ends.
    const { zones, target, onSettle } = session;
    useEffect(
        () => () => {
            if (!grip.get()) return;
            zones.set(undefined);
            target.set(undefined);
            onSettle();
        },
        [grip, zones, target, onSettle]
    );

    return [gesture, sourceRef];
}

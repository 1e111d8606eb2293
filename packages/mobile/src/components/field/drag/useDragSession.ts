import type { Place } from '@rosinbook/shared/lineup';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { View } from 'react-native';
import {
    useAnimatedRef,
    useDerivedValue,
    useSharedValue,
    type AnimatedRef,
    type DerivedValue,
    type SharedValue,
} from 'react-native-reanimated';
import { haptics } from '../../../services/haptics';
import type { DropZones } from './dropTarget';

/** The slots in pixels from the field's corner. */
type FieldZones = Pick<DropZones, 'slots' | 'reach'>;

interface DragEvents {
    onLift: (playerId: string) => void;
    onHover: () => void;
    onDrop: (playerId: string, to: Place) => void;
    /** The token has come to rest, on its target or back where it was. */
    onSettle: () => void;
}

/** What the tokens of one editor share. All that changes during a drag is a shared value, so no frame renders React. */
export interface DragSession extends DragEvents {
    editorRef: AnimatedRef<View>;
    fieldRef: AnimatedRef<View>;
    benchRef: AnimatedRef<View>;
    fieldZones: DerivedValue<FieldZones>;
    /** Measured when a token is lifted, and present only while a finger holds it. */
    zones: SharedValue<DropZones | undefined>;
    target: SharedValue<Place | undefined>;
    x: SharedValue<number>;
    y: SharedValue<number>;
    /** 0 at rest, 1 in the hand. */
    lift: SharedValue<number>;
}

/** The session, and the id of the player who is in the air. */
export function useDragSession(field: FieldZones, onMove: DragEvents['onDrop']): [DragSession, string | undefined] {
    const [liftedId, setLiftedId] = useState<string>();
    // Read at the drop, so that a new callback does not rebuild every token's gesture.
    const latestOnMove = useRef(onMove);
    useLayoutEffect(() => {
        latestOnMove.current = onMove;
    });

    const editorRef = useAnimatedRef<View>();
    const fieldRef = useAnimatedRef<View>();
    const benchRef = useAnimatedRef<View>();
    const fieldZones = useDerivedValue(() => field);
    const zones = useSharedValue<DropZones | undefined>(undefined);
    const target = useSharedValue<Place | undefined>(undefined);
    const x = useSharedValue(0);
    const y = useSharedValue(0);
    const lift = useSharedValue(0);

    const session = useMemo<DragSession>(
        () => ({
            editorRef,
            fieldRef,
            benchRef,
            fieldZones,
            zones,
            target,
            x,
            y,
            lift,
            onLift: (playerId) => {
                haptics.tap();
                setLiftedId(playerId);
            },
            onHover: haptics.select,
            onDrop: (playerId, to) => {
                haptics.confirm();
                latestOnMove.current(playerId, to);
            },
            onSettle: () => setLiftedId(undefined),
        }),
        [editorRef, fieldRef, benchRef, fieldZones, zones, target, x, y, lift]
    );
    return [session, liftedId];
}

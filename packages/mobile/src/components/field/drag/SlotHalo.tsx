import { brand, radius, withAlpha } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { SlotPoint } from './dropTarget';
import type { DragSession } from './useDragSession';

const FADE = { duration: 100 };

interface Props {
    slot: SlotPoint;
    tokenSize: number;
    /** One of the dragged player's own positions. */
    own: boolean;
    target: DragSession['target'];
}

/** Under a slot during a drag: a chalk ring if the player belongs there, and a wider amber one while the finger is over it. */
export function SlotHalo({ slot: { position, x, y }, tokenSize, own, target }: Props): ReactElement {
    const size = tokenSize * 1.45;
    const lit = useAnimatedStyle(() => {
        const under = target.get() === position;
        return { opacity: withTiming(under ? 1 : 0, FADE), transform: [{ scale: withTiming(under ? 1.35 : 1, FADE) }] };
    });
    return (
        <View style={[styles.halo, { left: x - size / 2, top: y - size / 2, width: size, height: size }]}>
            {own && <View testID={`own-position-${position}`} style={[styles.ring, styles.own]} />}
            <Animated.View testID={`drop-target-${position}`} style={[styles.ring, styles.target, lit]} />
        </View>
    );
}

const styles = StyleSheet.create({
    halo: { position: 'absolute', pointerEvents: 'none' },
    ring: { position: 'absolute', inset: 0, borderRadius: radius.pill, borderWidth: 2 },
    own: { borderColor: brand.white, backgroundColor: withAlpha(brand.white, 0.4) },
    target: { borderColor: brand.accent, backgroundColor: withAlpha(brand.accent, 0.45) },
});

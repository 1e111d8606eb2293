import type { FieldFrame, Point } from '@rosinbook/shared/field';
import { useLayoutEffect, type PropsWithChildren, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const GLIDE = { duration: 380, easing: Easing.out(Easing.cubic) };

interface Props extends PropsWithChildren {
    frame: FieldFrame;
    to: Point;
    /** Jumps instead: the coach has carried it there. */
    instant?: boolean;
    style?: StyleProp<ViewStyle>;
    testID?: string;
}

/** Stands at a point of the field, and glides when the point changes. */
export function Gliding({ frame: { scale, offsetX, offsetY }, to, instant, style, ...view }: Props): ReactElement {
    const x = useSharedValue(to.x);
    const y = useSharedValue(to.y);

    useLayoutEffect(() => {
        x.set(instant ? to.x : withTiming(to.x, GLIDE));
        y.set(instant ? to.y : withTiming(to.y, GLIDE));
    }, [x, y, to.x, to.y, instant]);

    const placed = useAnimatedStyle(() => ({
        transform: [{ translateX: x.get() * scale + offsetX }, { translateY: y.get() * scale + offsetY }],
    }));
    return <Animated.View style={[style, placed]} {...view} />;
}

import { useState } from 'react';
import { Animated, Platform, type ScrollViewProps, type ViewStyle } from 'react-native';

export type PinStyle = Animated.WithAnimatedObject<ViewStyle>;

interface PinnedColumn {
    pin: PinStyle;
    onScroll?: ScrollViewProps['onScroll'];
}

function createPin(): PinnedColumn {
    // React Native's types leave out the browser's `sticky`.
    if (Platform.OS === 'web') return { pin: { position: 'sticky' as ViewStyle['position'], left: 0 } };
    const x = new Animated.Value(0);
    return {
        pin: { transform: [{ translateX: x }] },
        onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: true }),
    };
}

/** Holds each row's first cell still while the row scrolls sideways, so that a row stays one element. */
export const usePinnedColumn = (): PinnedColumn => useState(createPin)[0];

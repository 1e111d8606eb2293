import { useRef, useState, type Ref } from 'react';
import {
    Animated,
    Platform,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
    type ScrollView,
    type ScrollViewProps,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import type { TableLayout } from './tableLayout';

/** In pixels. Scroll offsets and measured widths are rounded differently. */
const TOLERANCE = 2;

interface HorizontalScroll {
    scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
    isOverflowing: boolean;
    isAtEnd: boolean;
    /** Scrolls to the first clipped column, or back to the start if `isAtEnd`. */
    scrollToNextPage: () => void;
}

interface ScrollTracker extends Pick<ScrollViewProps, 'onScroll'> {
    getOffset: () => number;
}

function createScrollTracker(scrollX: Animated.Value, setAtEnd: (isAtEnd: boolean) => void): ScrollTracker {
    let offset = 0;
    const listener = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
        offset = nativeEvent.contentOffset.x;
        setAtEnd(offset + nativeEvent.layoutMeasurement.width + TOLERANCE >= nativeEvent.contentSize.width);
    };
    const useNativeDriver = Platform.OS !== 'web';
    return {
        onScroll: Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], { useNativeDriver, listener }),
        getOffset: () => offset,
    };
}

export function useHorizontalScroll<Line>({ scrollX, nameWidth, columns }: TableLayout<Line>): HorizontalScroll {
    const scrollView = useRef<ScrollView>(null);
    const animated = !useReducedMotion();
    const [size, onLayout] = useMeasuredSize();
    const [contentWidth, setContentWidth] = useState(0);
    const [isAtEnd, setAtEnd] = useState(false);
    const [{ onScroll, getOffset }] = useState(() => createScrollTracker(scrollX, setAtEnd));
    const viewportWidth = size?.width ?? Infinity;

    const getNextPageOffset = (): number => {
        let columnOffset = 0;
        for (const { width } of columns) {
            const isClipped = nameWidth + columnOffset + width > getOffset() + viewportWidth;
            if (isClipped && columnOffset > getOffset() + TOLERANCE) break;
            columnOffset += width;
        }
        return columnOffset;
    };

    return {
        scrollProps: {
            ref: scrollView,
            onLayout,
            onScroll,
            onContentSizeChange: (width) => setContentWidth(width),
            scrollEventThrottle: 1,
        },
        isOverflowing: contentWidth > viewportWidth + TOLERANCE,
        isAtEnd,
        scrollToNextPage: () => scrollView.current?.scrollTo({ x: isAtEnd ? 0 : getNextPageOffset(), animated }),
    };
}

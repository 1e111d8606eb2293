import { useRef, useState, type Ref } from 'react';
import {
    Animated,
    Platform,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
    type ScrollView,
    type ScrollViewProps,
    type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';

export type PinStyle = Animated.WithAnimatedObject<ViewStyle>;

interface SidewaysScroll {
    /** Holds each row's first cell still, so that a row can stay one element. */
    pin: PinStyle;
    scrollProps: ScrollViewProps & { ref: Ref<ScrollView> };
    overflows: boolean;
    atEnd: boolean;
    /** Moves on to the first column that is cut off or, from the end, back to the start. */
    turnPage: (pinnedWidth: number, columns: readonly { width: number }[]) => void;
}

const ON_WEB = Platform.OS === 'web';
// React Native's types leave out the browser's `sticky`.
const STICKY = { position: 'sticky' as ViewStyle['position'], left: 0 };
const SLACK = 2;

interface Tracker extends Pick<SidewaysScroll, 'pin'>, Pick<ScrollViewProps, 'onScroll'> {
    offset: () => number;
}

function trackScrolling(setAtEnd: (atEnd: boolean) => void): Tracker {
    const x = new Animated.Value(0);
    let offset = 0;
    const listener = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void => {
        offset = nativeEvent.contentOffset.x;
        setAtEnd(offset + nativeEvent.layoutMeasurement.width + SLACK >= nativeEvent.contentSize.width);
    };
    return {
        pin: ON_WEB ? STICKY : { transform: [{ translateX: x }] },
        onScroll: Animated.event([{ nativeEvent: { contentOffset: { x } } }], { useNativeDriver: !ON_WEB, listener }),
        offset: () => offset,
    };
}

export function useSidewaysScroll(): SidewaysScroll {
    const view = useRef<ScrollView>(null);
    const animated = !useReducedMotion();
    const [size, onLayout] = useMeasuredSize();
    const [contentWidth, setContentWidth] = useState(0);
    const [atEnd, setAtEnd] = useState(false);
    const [{ pin, onScroll, offset }] = useState(() => trackScrolling(setAtEnd));
    const width = size?.width ?? Infinity;

    return {
        pin,
        scrollProps: {
            ref: view,
            onLayout,
            onScroll,
            onContentSizeChange: (wide) => setContentWidth(wide),
            scrollEventThrottle: 1,
        },
        overflows: contentWidth > width + SLACK,
        atEnd,
        turnPage(pinnedWidth, columns) {
            let passed = 0;
            for (const column of columns) {
                if (passed > offset() + SLACK && pinnedWidth + passed + column.width > offset() + width) break;
                passed += column.width;
            }
            view.current?.scrollTo({ x: atEnd ? 0 : passed, animated });
        },
    };
}

import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
    width: number;
    height: number;
}

/** A view's size, once known, and the `onLayout` that measures it. */
export function useMeasuredSize(): [Size | undefined, (event: LayoutChangeEvent) => void] {
    const [size, setSize] = useState<Size>();
    const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
        const { width, height } = nativeEvent.layout;
        // A browser measures a covered screen as 0 wide.
        if (width > 0) setSize((known) => (known?.width === width && known.height === height ? known : { width, height }));
    }, []);
    return [size, onLayout];
}

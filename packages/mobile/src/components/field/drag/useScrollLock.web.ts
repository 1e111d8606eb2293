import { useEffect, type RefObject } from 'react';
import type { View } from 'react-native';

const neverScrolls = (target: EventTarget): boolean => target instanceof Element && getComputedStyle(target).touchAction === 'none';

/**
 * Left alone, a browser takes a drag for a scroll: it cancels a flat one out of a list, and after a quick one it spends the
 * next tap on stopping a fling, even where nothing may scroll.
 */
export function useScrollLock(area: RefObject<View | null>, dragging?: { get: () => unknown }): void {
    useEffect(() => {
        const element = area.current;
        if (!(element instanceof HTMLElement)) return;
        const holdStill = (event: TouchEvent): void => {
            const path = event.composedPath();
            const held = dragging?.get() ?? path.slice(0, path.indexOf(element)).some(neverScrolls);
            if (held && event.cancelable) event.preventDefault();
        };
        element.addEventListener('touchmove', holdStill, { passive: false });
        return () => element.removeEventListener('touchmove', holdStill);
    }, [area, dragging]);
}

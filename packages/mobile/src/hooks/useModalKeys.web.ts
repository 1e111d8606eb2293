import { useEffect, useState, type RefObject } from 'react';
import type { View } from 'react-native';

/** Escape closes the layer. Focus moves into it, and goes back afterwards. */
export function useModalKeys(layer: RefObject<View | null>, close: (() => void) | undefined): void {
    const [opener] = useState(() => document.activeElement);

    useEffect(() => {
        const element = layer.current;
        if (element instanceof HTMLElement && !element.contains(document.activeElement)) {
            element.setAttribute('tabindex', '-1');
            element.focus({ preventScroll: true });
        }
        // The opener is inert until the next frame.
        return () =>
            void requestAnimationFrame(
                () =>
                    document.activeElement === document.body &&
                    opener instanceof HTMLElement &&
                    opener.focus({ preventScroll: true })
            );
    }, [layer, opener]);

    useEffect(() => {
        const onKeyDown = (event: KeyboardEvent): void => {
            if (event.key === 'Escape') close?.();
        };
        document.addEventListener('keydown', onKeyDown, true);
        return () => document.removeEventListener('keydown', onKeyDown, true);
    }, [close]);
}

import { useEffect } from 'react';
import type { DragSession } from './useDragSession';

/** Left alone, a browser takes a drag for a scroll: it cancels a flat one, and swallows the tap after a fast one. */
export function useScrollLock({ editorRef, zones }: DragSession): void {
    useEffect(() => {
        const editor = editorRef.current;
        if (!(editor instanceof HTMLElement)) return;
        const holdStill = (event: TouchEvent): void => {
            if (zones.get() && event.cancelable) event.preventDefault();
        };
        editor.addEventListener('touchmove', holdStill, { passive: false });
        return () => editor.removeEventListener('touchmove', holdStill);
    }, [editorRef, zones]);
}

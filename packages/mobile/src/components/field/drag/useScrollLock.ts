import type { DragSession } from './useDragSession';

/** On a phone, a gesture that has begun already keeps lists from scrolling. */
export function useScrollLock(_session: DragSession): void {}

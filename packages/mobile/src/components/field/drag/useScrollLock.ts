import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone, a gesture that has begun already keeps lists from scrolling. */
export function useScrollLock(_area: RefObject<View | null>, _dragging?: { get: () => unknown }): void {}

import type { RefCallback } from 'react';
import type { View } from 'react-native';

const preventDefault = (event: Event): void => event.preventDefault();

/** Chromium takes a quick drag for a fling even where nothing scrolls, and then swallows the next tap to stop it. */
export const claimTouches: RefCallback<View> = (view) => {
    if (view instanceof HTMLElement) view.addEventListener('touchstart', preventDefault, { passive: false });
};

import { AppState, Platform } from 'react-native';

/** Calls back when a dead connection is worth another try: back in the foreground or, where the platform says so, online. */
export function onWake(listener: () => void): () => void {
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
    const browser = Platform.OS === 'web' ? window : undefined;
    browser?.addEventListener('online', listener);
    return () => {
        foreground.remove();
        browser?.removeEventListener('online', listener);
    };
}

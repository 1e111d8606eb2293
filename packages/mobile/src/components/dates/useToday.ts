import { toDay, type Day } from '@rosinbook/shared/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

function subscribe(check: () => void): () => void {
    const timer = setInterval(check, CHECK_EVERY_MS);
    const foreground = AppState.addEventListener('change', check);
    return () => {
        clearInterval(timer);
        foreground.remove();
    };
}

/** Today, also on a screen that has stayed open overnight. */
export const useToday = (): Day => useSyncExternalStore(subscribe, () => toDay(new Date()));

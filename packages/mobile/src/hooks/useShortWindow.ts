import { useWindowDimensions } from 'react-native';

const MAX_SHORT_WINDOW_HEIGHT = 640;

/** True on small phones, where pictures and floating labels must leave room for the content. */
export function useShortWindow(): boolean {
    return useWindowDimensions().height <= MAX_SHORT_WINDOW_HEIGHT;
}

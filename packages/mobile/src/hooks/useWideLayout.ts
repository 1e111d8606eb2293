import { WIDE_LAYOUT_MIN } from '@rosinbook/shared/theme';
import { useWindowDimensions } from 'react-native';

/** Whether this is a tablet or a desktop browser, where screens take two columns. */
export function useWideLayout(): boolean {
    const { width, height } = useWindowDimensions();
    return Math.min(width, height) >= WIDE_LAYOUT_MIN;
}

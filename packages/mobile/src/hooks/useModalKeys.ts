import { useEffect, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

export function useModalKeys(_layer: RefObject<View | null>, close: (() => void) | undefined): void {
    useEffect(() => {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            close?.();
            return close !== undefined;
        });
        return () => subscription.remove();
    }, [close]);
}

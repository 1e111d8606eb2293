import { space } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_CLEARANCE } from './Fab';

export const CONTENT_MAX_WIDTH = 1120;
export const NARROW_MAX_WIDTH = 600;

/** Lets a keyboard reach, and so scroll, an area that holds no controls. */
const KEYBOARD_SCROLLABLE = Platform.OS === 'web' ? ({ tabIndex: 0 } as const) : {};

interface Props extends PropsWithChildren {
    /** One centred column on a tablet, for content too short to fill two. */
    narrow?: boolean;
    underFab?: boolean;
    ref?: Ref<ScrollView>;
}

export function ScrollBody({ narrow, underFab, ref, children }: Props): ReactElement {
    const { bottom } = useSafeAreaInsets();
    const sizes = {
        maxWidth: narrow ? NARROW_MAX_WIDTH : CONTENT_MAX_WIDTH,
        paddingBottom: bottom + (underFab ? FAB_CLEARANCE : space.lg),
    };
    return (
        <ScrollView
            ref={ref}
            {...KEYBOARD_SCROLLABLE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, sizes]}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, width: '100%', alignSelf: 'center', padding: space.md, gap: space.md },
});

import { brand, radius, space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../common';

interface Props {
    label: string;
    accessibilityLabel?: string;
    opensMenu?: boolean;
    onPress: () => void;
}

/** An outlined, worded button on the app bar. */
export function BarButton({ label, accessibilityLabel, opensMenu, onPress }: Props): ReactElement {
    return (
        <Touchable aria-label={accessibilityLabel ?? label} onPress={() => onPress()} style={styles.target}>
            <View style={[styles.box, opensMenu && styles.withArrow]}>
                <AppText variant="bodyStrong" color="onNavy" maxFontSizeMultiplier={1.2}>
                    {label}
                </AppText>
                {opensMenu && <Icon name="menu-down" color="onNavy" />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { minHeight: TOUCH_TARGET, justifyContent: 'center', paddingHorizontal: space.sm },
    box: {
        minHeight: 36,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.md,
        borderRadius: radius.sm,
        borderWidth: 1,
        borderColor: brand.navyOutline,
    },
    withArrow: { paddingRight: space.xs },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common';

/** A rating or an average over its name, at the end of a player's row. */
export function Figure({ value, label }: { value: string | number; label: string }): ReactElement {
    return (
        <View style={styles.figure}>
            <AppText variant="label" maxFontSizeMultiplier={1.2} style={styles.value}>
                {value}
            </AppText>
            <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.2} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    figure: { minWidth: 36, alignItems: 'flex-end' },
    value: { fontSize: 15, fontVariant: ['tabular-nums'] },
    label: { fontSize: 11 },
});

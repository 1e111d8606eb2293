import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common';

interface Props {
    figures: { label: string; text: string }[];
    /** In each row. By default they all share one. */
    columns?: number;
    large?: boolean;
}

/** Figures over their names, in even columns. */
export function Figures({ figures, columns = figures.length, large }: Props): ReactElement {
    return (
        <View style={styles.grid}>
            {figures.map(({ label, text }) => (
                <View key={label} accessible role="group" aria-label={`${label} ${text}`} style={{ width: `${99.9 / columns}%` }}>
                    <AppText variant={large ? 'figureLarge' : 'figure'} align="center" maxFontSizeMultiplier={1.15}>
                        {text}
                    </AppText>
                    <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
                        {label}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm } });

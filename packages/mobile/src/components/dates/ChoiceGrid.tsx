import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, type ChoiceProps } from '../common';

/** One choice among chips of equal width. */
export function ChoiceGrid<Value extends string | number>({
    label,
    columns,
    options,
    value,
    onChange,
}: ChoiceProps<Value> & { columns: number }): ReactElement {
    return (
        <View role="radiogroup" aria-label={label} style={styles.grid}>
            {options.map(({ value: own, ...labels }) => (
                <View key={own} style={[styles.cell, { width: `${Math.floor(10000 / columns) / 100}%` }]}>
                    <Chip exclusive {...labels} selected={own === value} onPress={() => onChange(own)} style={styles.chip} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexGrow: 1, alignContent: 'stretch', flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
    cell: { padding: 2 },
    chip: { flexGrow: 1, paddingHorizontal: 0 },
});

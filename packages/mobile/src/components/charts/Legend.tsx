import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { usePalette } from '../../styles/theme';
import { AppText } from '../common';
import { DASHES, seriesColor } from './chart';

const SWATCHES = { bars: { length: 10, weight: 10 }, lines: { length: 16, weight: 3 } };

export type Marks = keyof typeof SWATCHES;

export function Legend({ names, marks }: { names: string[]; marks: Marks }): ReactElement {
    const palette = usePalette();
    const { length, weight } = SWATCHES[marks];
    return (
        <View aria-hidden style={styles.legend}>
            {names.map((name, order) => (
                <View key={order} style={styles.entry}>
                    <Svg width={length} height={weight}>
                        <Line
                            x1={0}
                            x2={length}
                            y1={weight / 2}
                            y2={weight / 2}
                            stroke={palette[seriesColor(order)]}
                            strokeWidth={weight}
                            strokeDasharray={marks === 'lines' && order > 0 ? DASHES : undefined}
                        />
                    </Svg>
                    <AppText variant="caption" color="muted" numberOfLines={1} style={styles.name}>
                        {name}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
    entry: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    name: { flexShrink: 1 },
});

import { radius, space } from '@rosinbook/shared/theme';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { makeStyles, usePalette } from '../../styles/theme';
import { AppText, Card, IconButton } from '../common';
import { Bars } from './Bars';
import { bandNearest, bandsAcross, CHART_HEIGHT, PLOT, type ChartData } from './chart';
import { Legend, type Marks } from './Legend';
import { Lines } from './Lines';

const POINTS_READ_ALOUD = 10;

interface Props extends PropsWithChildren {
    title: string;
    marks: Marks;
    /** At least one point. */
    data: ChartData;
    /** Fixes the axis of a line chart. */
    ticks?: number[];
    /** The point spelled out at first. By default the last. */
    opensAt?: number;
}

/** A chart with one point spelled out under it. A tap picks the point, and the arrows step through them all. */
export function ChartCard({ title, marks, data, ticks, opensAt = Infinity, children }: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const palette = usePalette();
    const [size, onLayout] = useMeasuredSize();
    const [picked, setPicked] = useState(opensAt);
    const { series, titleAt, format } = data;
    const last = series[0].values.length - 1;
    const selected = Math.min(picked, last);
    const width = size?.width ?? 0;
    const x = bandsAcross(last + 1, width);

    const valuesAt = (index: number): string => series.map(({ name, values }) => `${name} ${format(values[index])}`).join(' · ');
    const spoken = x
        .domain()
        .slice(-POINTS_READ_ALOUD)
        .map((index) => `${titleAt(index)}: ${valuesAt(index)}`);

    return (
        <Card title={title} aside={series.length > 1 && <Legend names={series.map(({ name }) => name)} marks={marks} />}>
            <View style={styles.chart}>
                <View
                    accessible
                    role="img"
                    aria-label={[title, ...spoken].join('. ')}
                    onLayout={onLayout}
                    onStartShouldSetResponder={() => true}
                    onResponderRelease={({ nativeEvent }) => setPicked(bandNearest(x, nativeEvent.locationX))}
                    style={styles.plot}
                >
                    {size && (
                        <Svg width={width} height={CHART_HEIGHT} style={styles.drawing}>
                            {last > 0 && (
                                <Rect
                                    x={x(selected)}
                                    y={0}
                                    width={x.step()}
                                    height={PLOT.bottom}
                                    rx={4}
                                    fill={palette.primaryTint}
                                />
                            )}
                            {marks === 'bars' ? (
                                <Bars data={data} width={width} x={x} />
                            ) : (
                                <Lines data={data} width={width} x={x} selected={selected} ticks={ticks} />
                            )}
                        </Svg>
                    )}
                </View>
                <View style={styles.readout}>
                    <IconButton
                        icon="chevron-left"
                        label={t('stats.charts.previous', { title })}
                        disabled={selected === 0}
                        onPress={() => setPicked(selected - 1)}
                    />
                    <View accessible role="status" aria-live="polite" style={styles.reading}>
                        <AppText variant="caption" color="muted" align="center" numberOfLines={1}>
                            {titleAt(selected)}
                        </AppText>
                        <AppText variant="label" align="center">
                            {valuesAt(selected)}
                        </AppText>
                    </View>
                    <IconButton
                        icon="chevron-right"
                        label={t('stats.charts.next', { title })}
                        disabled={selected === last}
                        onPress={() => setPicked(selected + 1)}
                    />
                </View>
            </View>
            {children}
        </Card>
    );
}

const useStyles = makeStyles((palette) => ({
    chart: { gap: space.xs },
    plot: { height: CHART_HEIGHT, pointerEvents: 'box-only' },
    drawing: { position: 'absolute' },
    readout: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.sm, backgroundColor: palette.background },
    reading: { flex: 1 },
}));

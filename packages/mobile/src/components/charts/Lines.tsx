import type { Rate } from '@rosinbook/shared/stats';
import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '../../styles/theme';
import { Axes } from './Axes';
import { bandCenter, DASHES, highestValue, PLOT, seriesColor, type PlotProps } from './chart';

const ROOM_FOR_A_DOT = 16;

interface Props extends PlotProps {
    selected: number;
    /** Fixes the axis, lowest first. Otherwise it runs from zero to fit the values. */
    ticks?: number[];
}

export function Lines({ selected, ticks, ...plot }: Props): ReactElement {
    const palette = usePalette();
    const { data, x } = plot;
    const range = [PLOT.bottom, PLOT.top];
    const y = ticks
        ? scaleLinear([Math.min(...ticks), Math.max(...ticks)], range)
        : scaleLinear([0, Math.max(...data.series.map(highestValue)) || 1], range).nice(3);
    const path = line<Rate>(
        (_, index) => bandCenter(x, index),
        (value) => y(value ?? 0)
    ).defined((value) => value !== undefined);

    return (
        <>
            <Axes {...plot} y={y} ticks={ticks ?? y.ticks(3)} />
            {data.series.map(({ name, values }, order) => (
                <G key={name} fill={palette[seriesColor(order)]}>
                    <Path
                        d={path(values) ?? ''}
                        fill="none"
                        stroke={palette[seriesColor(order)]}
                        strokeWidth={x.step() >= ROOM_FOR_A_DOT ? 2.5 : 2}
                        strokeLinejoin="round"
                        strokeDasharray={order === 0 ? undefined : DASHES}
                    />
                    {values.map(
                        (value, index) =>
                            value !== undefined &&
                            (index === selected || x.step() >= ROOM_FOR_A_DOT) && (
                                <Circle key={index} cx={bandCenter(x, index)} cy={y(value)} r={index === selected ? 5 : 3.5} />
                            )
                    )}
                </G>
            ))}
        </>
    );
}

import { scaleLinear } from 'd3-scale';
import { Fragment, type ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';
import { usePalette } from '../../styles/theme';
import { Axes, ChartText } from './Axes';
import { bandCenter, highestValue, PLOT, seriesColor, type PlotProps, type ValueScale } from './chart';

const NARROWEST_PAIR = 28;

const wholeTicks = (y: ValueScale): number[] => y.ticks(4).filter(Number.isInteger);

function PairedBars(plot: PlotProps): ReactElement {
    const palette = usePalette();
    const { data, x } = plot;
    const y = scaleLinear([0, Math.max(1, ...data.series.map(highestValue))], [PLOT.bottom, PLOT.top]).nice(4);
    const barWidth = x.step() * 0.35;
    return (
        <>
            <Axes {...plot} y={y} ticks={wholeTicks(y)} />
            {data.series.flatMap(({ values }, order) =>
                values.map((value = 0, index) => {
                    const left = bandCenter(x, index) + (order === 0 ? -barWidth - 0.5 : 0.5);
                    return (
                        <Fragment key={`${order} ${index}`}>
                            <Rect
                                x={left}
                                y={y(value)}
                                width={barWidth}
                                height={y(0) - y(value)}
                                rx={3}
                                fill={palette[seriesColor(order)]}
                            />
                            <ChartText x={left + barWidth / 2} y={y(value) - 4} fontSize={value < 100 ? 12 : 10}>
                                {data.format(value)}
                            </ChartText>
                        </Fragment>
                    );
                })
            )}
        </>
    );
}

function MirroredBars(plot: PlotProps): ReactElement {
    const palette = usePalette();
    const { data, x } = plot;
    const [above = 0, below = 0] = data.series.map(highestValue);
    const y = scaleLinear([-below, Math.max(1, above)], [PLOT.bottom, PLOT.top / 2]);
    const outline = (value: number, index: number): string => `M${bandCenter(x, index)} ${y(0)}V${y(value)}`;
    return (
        <>
            <Axes {...plot} y={y} ticks={wholeTicks(y)} />
            {data.series.map(({ name, values }, order) => (
                <Path
                    key={name}
                    d={values.map((value = 0, index) => outline(order === 0 ? value : -value, index)).join('')}
                    stroke={palette[seriesColor(order)]}
                    strokeWidth={x.step() * 0.7}
                />
            ))}
        </>
    );
}

/** Two series side by side or, once too many to label, the second hanging under the first. */
export function Bars(plot: PlotProps): ReactElement {
    return plot.x.step() >= NARROWEST_PAIR ? <PairedBars {...plot} /> : <MirroredBars {...plot} />;
}

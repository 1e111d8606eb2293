import { Fragment, type ReactElement } from 'react';
import { Line, Text, type TextProps } from 'react-native-svg';
import { fonts } from '../../styles/fonts';
import { usePalette } from '../../styles/theme';
import { bandCenter, CHART_HEIGHT, PLOT, type PlotProps, type ValueScale } from './chart';

const LETTER_WIDTH = 7;
const TICK_GAP = 8;

export function ChartText(props: TextProps): ReactElement {
    return <Text fontFamily={fonts.regular} fontSize={12} fill={usePalette().muted} textAnchor="middle" {...props} />;
}

/** Grid lines at the `ticks`, and as many labels along the bottom as fit, none twice running. */
export function Axes({ data, width, x, y, ticks }: PlotProps & { y: ValueScale; ticks: number[] }): ReactElement {
    const palette = usePalette();
    const last = x.domain().length - 1;
    const labelWidth = LETTER_WIDTH * Math.max(...[0, last >> 1, last].map((index) => data.tickAt(index).length));
    const every = Math.ceil((labelWidth + TICK_GAP) / x.step());
    const labelled = x
        .domain()
        .filter((index) => (last - index) % every === 0 && (index < every || data.tickAt(index) !== data.tickAt(index - every)));
    return (
        <>
            {ticks.map((tick) => (
                <Fragment key={tick}>
                    <Line x1={PLOT.left} x2={width} y1={y(tick)} y2={y(tick)} stroke={palette.hairline} />
                    <ChartText x={PLOT.left - 5} y={y(tick) + 4} textAnchor="end">
                        {data.format(Math.abs(tick))}
                    </ChartText>
                </Fragment>
            ))}
            {labelled.map((index) => (
                <ChartText key={index} x={Math.min(bandCenter(x, index), width - labelWidth / 2)} y={CHART_HEIGHT - 5}>
                    {data.tickAt(index)}
                </ChartText>
            ))}
        </>
    );
}

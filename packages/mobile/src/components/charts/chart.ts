import type { Rate } from '@rosinbook/shared/stats';
import { scaleBand, type ScaleBand, type ScaleLinear } from 'd3-scale';

export interface Series {
    name: string;
    values: Rate[];
}

/** One or two series over the same points. Points are worded on demand, since few of them are ever named. */
export interface ChartData {
    series: [Series] | [Series, Series];
    /** Under the axis. */
    tickAt: (index: number) => string;
    titleAt: (index: number) => string;
    format: (value: Rate) => string;
}

export interface PlotProps {
    data: ChartData;
    width: number;
    x: ScaleBand<number>;
}

export type ValueScale = ScaleLinear<number, number>;

export const CHART_HEIGHT = 168;
export const PLOT = { left: 34, right: 8, top: 16, bottom: CHART_HEIGHT - 22 };
export const DASHES = '6 4';

const WIDEST_BAND = 72;

export const seriesColor = (index: number): 'primary' | 'amber' => (index === 0 ? 'primary' : 'amber');
export const highestValue = ({ values }: Series): number => Math.max(0, ...values.map((value) => value ?? 0));
export const bandCenter = (x: ScaleBand<number>, index: number): number => (x(index) ?? 0) + x.bandwidth() / 2;

/** A few points gather in the middle; many share the whole width. */
export function bandsAcross(count: number, width: number): ScaleBand<number> {
    const spare = Math.max(0, width - PLOT.left - PLOT.right - count * WIDEST_BAND) / 2;
    return scaleBand(
        Array.from({ length: count }, (_, index) => index),
        [PLOT.left + spare, width - PLOT.right - spare]
    );
}

export function bandNearest(x: ScaleBand<number>, position: number): number {
    return Math.max(0, Math.min(x.domain().length - 1, Math.floor((position - x.range()[0]) / x.step())));
}

import type { FieldShape, Point } from '../field';
import { brand, isReadable } from '../theme';
import { splineThrough, traceSpline } from './curves';
import { advance, distance, headingOf } from './plane';
import { fieldPointsOf, type Stroke } from './strokes';

interface StrokeShape extends FieldShape {
    strokeDasharray?: readonly number[];
}

// In field units, so that a play keeps its proportions at any size and zoom.
const INK_WIDTH = 0.85;
const CASING_WIDTH = 1.45;
const DASHES = [1.5, 2.3];
const HEAD_LENGTH = 2.5;
const HEAD_SPREAD = 0.46;

const CONE_BASE = 'm-2.5 1.5h5v1h-5Z';
const CONE_BODY = 'm-1.8 1.5l1.3 -4.2h1l1.3 4.2Z';
const CONE_BAND = 'm-1.2 0.3l0.37 -1.2h1.66l0.37 1.2Z';
const BALL_SEAMS = 'm-1.05 -1.15q0.95 1.15 0 2.3m2.1 0q-0.95 -1.15 0 -2.3';

const disc = (r: number): string => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
const at = ({ x, y }: Point): string => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** No one colour stands out on both grass and dirt, so each is edged with its opposite. */
export const casingOf = (color: string): string => (isReadable(brand.navyDeep, color) ? brand.navyDeep : brand.white);

function arrowhead(points: readonly Point[], start: Point, tip: Point): string {
    const neck = traceSpline(points)
        .reverse()
        .find((point) => distance(point, tip) >= HEAD_LENGTH);
    const backwards = headingOf(tip, neck ?? start);
    const barbs = [-HEAD_SPREAD, HEAD_SPREAD].map((spread) => advance(tip, backwards + spread, HEAD_LENGTH));
    return `M${[tip, ...barbs].map(at).join('L')}Z`;
}

/** A stroke as SVG paths, back to front, to be drawn with round caps and joins. */
export function strokeShapes(stroke: Stroke): StrokeShape[] {
    const { kind, color } = stroke;
    const points = fieldPointsOf(stroke);
    const [start] = points;
    const end = points.at(-1);
    if (!start || !end) return [];
    const origin = `M${at(start)}`;
    const casing = casingOf(color);

    if (kind === 'cone') {
        return [
            { d: origin + CONE_BODY + origin + CONE_BASE, fill: color, stroke: casing, strokeWidth: 0.35 },
            { d: origin + CONE_BAND, fill: color === brand.white ? brand.live : brand.white },
        ];
    }
    if (kind === 'ball') {
        return [
            { d: origin + disc(2.25), fill: color, stroke: casing, strokeWidth: 0.35 },
            { d: origin + disc(1.65), fill: brand.white },
            { d: origin + BALL_SEAMS, fill: 'none', stroke: brand.live, strokeWidth: 0.3 },
        ];
    }

    const d =
        origin +
        splineThrough(points)
            .map((bezier) => `C${bezier.slice(1).map(at).join(' ')}`)
            .join('');
    const heads = kind === 'arrow' || kind === 'curve' ? [arrowhead(points, start, end)] : [];
    const coat = (paint: string, strokeWidth: number): StrokeShape[] => [
        { d, fill: 'none', stroke: paint, strokeWidth, strokeDasharray: kind === 'dashed' ? DASHES : undefined },
        ...heads.map((head) => ({ d: head, fill: paint, stroke: paint, strokeWidth })),
    ];
    return [...coat(casing, CASING_WIDTH), ...coat(color, INK_WIDTH)];
}

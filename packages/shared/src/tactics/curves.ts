import type { Point } from '../field';
import { advance, between, distance, distanceToSegment, headingOf, segmentsOf } from './plane';
import { MAX_CURVE_POINTS } from './strokes';

type Bezier = readonly [from: Point, fromHandle: Point, toHandle: Point, to: Point];

/** How far a curve may stray from the finger, in field units. */
const TOLERANCE = 0.9;
/** A wobble shorter than this is the hand shaking. */
const WOBBLE = 5;
const SAMPLE_PARTS = [0, 1, 2, 3, 4, 5, 6, 7, 8].map((eighths) => eighths / 8);

const halfTurn = (from: number, to: number): number => Math.atan2(Math.sin(to - from), Math.cos(to - from)) / 2;

/** A spline through the points. Its ends keep bending as their neighbours do, so three points make a round arc. */
export function splineThrough(points: readonly Point[]): Bezier[] {
    return segmentsOf(points).map(([from, to], index) => {
        const heading = headingOf(from, to);
        const previous = points[index - 1];
        const next = points[index + 2];
        const turnIn = previous && halfTurn(headingOf(previous, from), heading);
        const turnOut = next && halfTurn(heading, headingOf(to, next));
        const handle = distance(from, to) / 3;
        return [
            from,
            advance(from, heading - (turnIn ?? turnOut ?? 0), handle),
            advance(to, heading + (turnOut ?? turnIn ?? 0), -handle),
            to,
        ];
    });
}

function sample([from, fromHandle, toHandle, to]: Bezier): Point[] {
    return SAMPLE_PARTS.map((part) => {
        const middle = between(fromHandle, toHandle, part);
        return between(
            between(between(from, fromHandle, part), middle, part),
            between(middle, between(toHandle, to, part), part),
            part
        );
    });
}

export const traceSpline = (points: readonly Point[]): Point[] => splineThrough(points).flatMap(sample);

function steadied(route: readonly Point[]): Point[] {
    const [firstStep] = segmentsOf(route);
    const widest = firstStep ? Math.floor(WOBBLE / distance(...firstStep)) : 0;
    return route.map((_, index) => {
        const reach = Math.min(widest, index, route.length - 1 - index);
        return route.slice(index - reach, index + reach + 1).reduce((mean, point, count) => between(mean, point, 1 / (count + 1)));
    });
}

function worstMiss(route: readonly Point[], knots: readonly Point[]): Point | undefined {
    let worst: Point | undefined;
    let worstGap = TOLERANCE;
    for (const bezier of splineThrough(knots)) {
        const pieces = segmentsOf(sample(bezier));
        for (const point of route.slice(route.indexOf(bezier[0]) + 1, route.indexOf(bezier[3]))) {
            const gap = Math.min(...pieces.map((piece) => distanceToSegment(point, piece)));
            if (gap > worstGap) [worst, worstGap] = [point, gap];
        }
    }
    return worst;
}

/** The few points whose spline follows a route of equal steps: the two ends, then wherever it misses most. */
export function fitCurve(equalSteps: readonly Point[]): Point[] {
    const route = steadied(equalSteps);
    let knots = [...route.slice(0, 1), ...route.slice(-1)];
    while (knots.length < MAX_CURVE_POINTS) {
        const missed = worstMiss(route, knots);
        if (!missed) break;
        const kept = new Set([...knots, missed]);
        knots = route.filter((point) => kept.has(point));
    }
    return knots;
}

import type { Point } from '../field';

export type Segment = readonly [from: Point, to: Point];

export const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);
export const headingOf = (from: Point, to: Point): number => Math.atan2(to.y - from.y, to.x - from.x);

export function advance({ x, y }: Point, heading: number, length: number): Point {
    return { x: x + Math.cos(heading) * length, y: y + Math.sin(heading) * length };
}

export function between(from: Point, to: Point, part: number): Point {
    return { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part };
}

/** A lone point is one segment of no length. */
export function segmentsOf(points: readonly Point[]): Segment[] {
    return points.slice(0, Math.max(1, points.length - 1)).map((from, index) => [from, points[index + 1] ?? from]);
}

export const lengthOf = (points: readonly Point[]): number => segmentsOf(points).reduce((sum, ends) => sum + distance(...ends), 0);

export function distanceToSegment(point: Point, [from, to]: Segment): number {
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const part = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
    return distance(point, between(from, to, Math.min(1, Math.max(0, part))));
}

const sideOf = ({ x, y }: Point, [from, to]: Segment): number => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
const straddles = ([from, to]: Segment, line: Segment): boolean => sideOf(from, line) * sideOf(to, line) < 0;

export function gapBetween(one: Segment, other: Segment): number {
    if (straddles(one, other) && straddles(other, one)) return 0;
    return Math.min(...one.map((end) => distanceToSegment(end, other)), ...other.map((end) => distanceToSegment(end, one)));
}

/** The same route in equal steps, however fast or slowly it was drawn. */
export function inEqualSteps(points: readonly Point[], stepCount: number): Point[] {
    const step = lengthOf(points) / stepCount;
    const stops: Point[] = [];
    let walked = 0;
    for (const [from, to] of segmentsOf(points)) {
        const length = distance(from, to);
        while (stops.length < stepCount && stops.length * step < walked + length) {
            stops.push(between(from, to, (stops.length * step - walked) / length));
        }
        walked += length;
    }
    return [...stops, ...points.slice(-1)];
}

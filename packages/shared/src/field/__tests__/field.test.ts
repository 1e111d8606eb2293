import { BASE_POINTS, FIELD_VIEWS, FIELDER_MARK, fieldingRange, FORMATION_POINTS, frameField, toPixels, type Point } from '..';
import { FORMATIONS } from '../../lineup';
import { FIELD_POSITIONS, POSITIONS } from '../../roster';

const { diameter, labelTop, labelHeight, labelWidth } = FIELDER_MARK;
const distance = (a: Point, b: Point) => Math.hypot(a.x - b.x, a.y - b.y);
const clamp = (value: number, low: number, high: number) => Math.min(Math.max(value, low), high);

function touches(a: Point, b: Point) {
    const nearestOnLabel = {
        x: clamp(a.x, b.x - labelWidth / 2, b.x + labelWidth / 2),
        y: clamp(a.y, b.y + labelTop, b.y + labelTop + labelHeight),
    };
    const labelsMeet = Math.abs(a.x - b.x) < labelWidth && Math.abs(a.y - b.y) < labelHeight;
    return labelsMeet || distance(a, b) < diameter || distance(a, nearestOnLabel) < diameter / 2;
}

describe.each(FORMATIONS)('%s', (formation) => {
    const points = FORMATION_POINTS[formation];

    it('keeps every disc and the widest label apart', () => {
        const clashes = POSITIONS.flatMap((a) =>
            POSITIONS.filter((b) => a !== b && touches(points[a], points[b])).map((b) => `${a}/${b}`)
        );
        expect(clashes).toEqual([]);
    });

    it('keeps them all in view', () => {
        for (const { x, y } of Object.values(points)) {
            expect(Math.min(x, FIELD_VIEWS.whole.width - x)).toBeGreaterThan(labelWidth / 2);
            expect(y).toBeGreaterThan(diameter / 2);
            expect(y + labelTop + labelHeight).toBeLessThan(FIELD_VIEWS.whole.height);
        }
    });

    it('has only the catcher in foul territory', () => {
        const { home } = BASE_POINTS;
        expect(FIELD_POSITIONS.filter((position) => Math.abs(points[position].x - home.x) >= home.y - points[position].y)).toEqual([
            'C',
        ]);
    });

    it('leaves the first baseman a much shorter run to his bag than the batter has', () => {
        expect(distance(points['1B'], BASE_POINTS.first)).toBeLessThan(0.6 * distance(BASE_POINTS.home, BASE_POINTS.first));
    });
});

it.each([
    ['shiftLeft', -1],
    ['shiftRight', 1],
] as const)('%s moves all but the battery toward its line', (formation, direction) => {
    for (const position of FIELD_POSITIONS) {
        const [from, to] = [FORMATION_POINTS.standard[position], FORMATION_POINTS[formation][position]];
        if (position === 'P' || position === 'C') expect(to).toEqual(from);
        else expect((to.x - from.x) * direction).toBeGreaterThan(4);
    }
});

it('centres a view in a rectangle of another shape', () => {
    const frame = frameField('whole', 400, 216);
    expect(toPixels(frame, { x: 50, y: 54 })).toEqual({ x: 200, y: 108 });
    expect(frame.viewBox).toBe('-50 0 200 108');
});

it('widens a range with speed and with fielding', () => {
    const average = fieldingRange('SS', { spd: 50, fld: 50 });
    expect(fieldingRange('SS', { spd: 90, fld: 50 })).toBeGreaterThan(average);
    expect(fieldingRange('SS', { spd: 50, fld: 10 })).toBeLessThan(average);
});

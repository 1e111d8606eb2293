import fc from 'fast-check';
import { beginSketch, casingOf, createTactic, INKS, liftFinger, moveFinger, strokeShapes, tacticSchema, TOOLS } from '..';
import { brand, contrastRatio } from '../../theme';
import { traceSpline } from '../curves';
import { distance } from '../plane';
import { fieldPointsOf } from '../strokes';

const pen = (tool, rest = {}) => ({ tool, color: INKS.yellow, scale: 4, fielders: [], ...rest });
const at = (x, y) => ({ x, y });

/** Each touch is the points that a finger passes between landing and lifting. */
function touch(strokes, withPen, ...touches) {
    let waiting;
    for (const [first, ...rest] of touches) {
        const landed = waiting ? moveFinger(waiting, first) : beginSketch(strokes, withPen, first);
        ({ strokes, waiting } = liftFinger(rest.reduce(moveFinger, landed)));
    }
    return strokes;
}

describe.each(['arrow', 'line', 'dashed'])('%s', (kind) => {
    const drawn = [{ kind, color: INKS.yellow, points: [at(0.1, 0.25), at(0.8, 0.5)] }];

    test('runs straight between the ends of a drag, or between two taps', () => {
        expect(touch([], pen(kind), [at(10, 27), at(40, 90), at(80, 54)])).toEqual(drawn);
        expect(touch([], pen(kind), [at(10, 27)], [at(80, 54)])).toEqual(drawn);
    });

    test('ignores a stray tap before a drag, and two taps on one spot', () => {
        expect(touch([], pen(kind), [at(60, 60)], [at(10, 27), at(80, 54)])).toEqual(drawn);
        expect(touch([], pen(kind), [at(60, 60)], [at(60, 60)])).toEqual([]);
    });
});

test('a line stops at the edge of the fielders that it joins', () => {
    const fielders = [at(20, 54), at(70, 54)];
    const [from, to] = fieldPointsOf(touch([], pen('arrow', { fielders }), fielders)[0]);
    expect([Math.round(from.x), Math.round(to.x)]).toEqual([25, 65]);
    expect(touch([], pen('arrow', { fielders }), [at(18, 54), at(22, 54)])).toEqual([]);
});

test.each([
    ['half circle', Math.PI, 5],
    ['full circle', 2 * Math.PI, 9],
])('a shaky %s comes out round, in a few points', (_, sweep, mostPoints) => {
    const trail = Array.from({ length: 121 }, (_, step) => {
        const reach = 30 + 0.8 * Math.sin(step * 2.1);
        return at(50 + reach * Math.cos((sweep * step) / 120), 54 + reach * Math.sin((sweep * step) / 120));
    });
    const [curve] = touch([], pen('curve'), trail);
    expect(curve.points.length).toBeLessThanOrEqual(mostPoints);
    for (const point of traceSpline(fieldPointsOf(curve))) expect(Math.abs(distance(point, at(50, 54)) - 30)).toBeLessThan(1.5);
});

test('three taps make a curve through all three', () => {
    const taps = [at(20, 80), at(35, 40), at(80, 30)];
    const route = traceSpline(fieldPointsOf(touch([], pen('curve'), ...taps.map((tap) => [tap]))[0]));
    for (const tap of taps) expect(Math.min(...route.map((point) => distance(point, tap)))).toBeLessThan(3);
});

test.each(['cone', 'ball'])('a %s is placed by a tap, and moved in its own colour by a drag or two taps', (kind) => {
    const placed = touch([], pen(kind, { color: INKS.red }), [at(10, 27)]);
    const moved = [{ kind, color: INKS.red, points: [at(0.8, 0.5)] }];
    expect(placed).toEqual([{ kind, color: INKS.red, points: [at(0.1, 0.25)] }]);
    expect(touch(placed, pen('cone'), [at(12, 28), at(80, 54)])).toEqual(moved);
    expect(touch(placed, pen('ball'), [at(12, 28)], [at(80, 54)])).toEqual(moved);
    expect(touch(placed, pen('arrow'), [at(10, 27), at(80, 54)])).toMatchObject([placed[0], { kind: 'arrow' }]);
});

describe('the eraser', () => {
    const [line] = touch([], pen('line'), [at(50, 5), at(50, 30)]);
    const [arch] = touch([], pen('curve'), [at(20, 90)], [at(50, 60)], [at(80, 90)]);
    const [cone] = touch([], pen('cone'), [at(70, 20)]);
    const strokes = [line, arch, cone];

    test('takes everything that a quick swipe crosses', () => {
        expect(touch(strokes, pen('eraser'), [at(5, 20), at(95, 20)])).toEqual([arch]);
    });

    test('takes a curve by its bend, not by the gap between its ends', () => {
        expect(touch(strokes, pen('eraser'), [at(29, 69)])).toEqual([line, cone]);
        expect(touch(strokes, pen('eraser'), [at(50, 90)])).toBe(strokes);
    });
});

test('any touch sequence, inside or outside the field, yields valid strokes', () => {
    const coordinate = fc.oneof(fc.integer({ min: -40, max: 150 }), fc.constant(50));
    const touches = fc.array(fc.array(fc.record({ x: coordinate, y: coordinate }), { minLength: 1, maxLength: 12, size: 'max' }), {
        maxLength: 4,
    });
    fc.assert(
        fc.property(fc.array(fc.tuple(fc.constantFrom(...TOOLS), touches), { maxLength: 5 }), (turns) => {
            const strokes = turns.reduce((drawn, [tool, made]) => touch(drawn, pen(tool, { fielders: [at(50, 50)] }), ...made), []);
            const tactic = createTactic({ id: 'play', teamId: 'foxes', updatedAt: '2027-04-03T10:00:00.000Z', strokes });
            expect(tacticSchema.safeParse(tactic).error).toBeUndefined();
            expect(JSON.stringify(strokes.map(strokeShapes))).not.toContain('NaN');
        }),
        { seed: 7, numRuns: 40 }
    );
});

test.each(Object.entries(INKS))('%s or its edge stands out on grass, dirt and the stands', (_, color) => {
    for (const ground of [brand.grass, brand.dirt, brand.surround]) {
        expect(Math.max(contrastRatio(color, ground), contrastRatio(casingOf(color), ground))).toBeGreaterThanOrEqual(3);
    }
});

import { FORMATION_POINTS, type Point } from '../field';
import { traceSpline } from './curves';
import { lineAlong } from './lines';
import { createStroke, INKS, isMarker, type StrokeKind } from './strokes';
import { createTactic, fieldersOf } from './tactic';
import type { Tactic } from './tacticSchema';

export const STARTERS = ['bunt', 'relay', 'firstAndThird'] as const;

export type Starter = (typeof STARTERS)[number];

interface Mark {
    kind: StrokeKind;
    color: string;
    route: Point[];
}

const { P, C, '1B': first, '2B': second, '3B': third, SS, LF, CF, RF } = FORMATION_POINTS.standard;

const spot = (x: number, y: number): Point => ({ x, y });
const path = (color: string, route: Point[]): Mark => ({ kind: route.length > 2 ? 'curve' : 'arrow', color, route });
const fielder = (...route: Point[]): Mark => path(INKS.yellow, route);
const runner = (...route: Point[]): Mark => path(INKS.blue, route);
const thrown = (...route: Point[]): Mark => ({ kind: 'dashed', color: INKS.white, route });
const ball = (point: Point): Mark => ({ kind: 'ball', color: INKS.white, route: [point] });

const PLANS: Record<Starter, { view: Tactic['view']; marks: Mark[] }> = {
    // Runner on first. The corners and pitcher charge, second covers first, short covers second, and the catcher takes third.
    bunt: {
        view: 'infield',
        marks: [
            runner(spot(64.5, 63.5), spot(53.5, 52.5)),
            thrown(spot(43, 77.5), spot(66, 69)),
            fielder(third, spot(40.5, 74)),
            fielder(first, spot(69.5, 71), spot(57, 79.5)),
            fielder(P, spot(50, 81)),
            fielder(second, spot(66.5, 51), spot(67.3, 64.5)),
            fielder(SS, spot(47.5, 47.3)),
            fielder(C, spot(37, 86), spot(31, 72)),
            ball(spot(43, 77.5)),
        ],
    },
    // A ball in the left-center gap. Short is the relay with second trailing, first is the cutoff, and the pitcher backs up home.
    relay: {
        view: 'whole',
        marks: [
            runner(spot(28.5, 71), spot(34.5, 80.5), spot(45.5, 86.5)),
            thrown(spot(33, 10.5), spot(39.5, 27)),
            thrown(spot(39.5, 27), spot(49.5, 84)),
            fielder(LF, spot(30.5, 13.5)),
            fielder(CF, spot(37.5, 11)),
            fielder(SS, spot(37.5, 28)),
            fielder(second, spot(44.5, 34)),
            fielder(RF, spot(71, 44), spot(54, 49)),
            fielder(first, spot(48.5, 59.5)),
            fielder(third, spot(31, 65.5)),
            fielder(P, spot(60.5, 84), spot(55.5, 102)),
            ball(spot(33, 10.5)),
        ],
    },
    // The runner on first goes. Short covers the bag, and second cuts in front of it in case the runner on third breaks.
    firstAndThird: {
        view: 'infield',
        marks: [
            runner(spot(65.5, 65.5), spot(59, 59)),
            runner(spot(31.5, 72), spot(41, 81.5)),
            thrown(C, P),
            thrown(P, spot(50, 52)),
            fielder(SS, spot(47.5, 47.3)),
            fielder(second, spot(61.5, 52), spot(52.5, 59.5)),
            fielder(third, spot(31, 65.5)),
            fielder(first, spot(69, 65.5)),
            ball(spot(50, 89.5)),
        ],
    },
};

/** A play that coaches teach, as the team's own copy. Fielders move in yellow, runners in blue, and throws are dashed. */
export function starterTactic(starter: Starter, fields: Pick<Tactic, 'id' | 'teamId' | 'name' | 'updatedAt'>): Tactic {
    const { view, marks } = PLANS[starter];
    const tactic = createTactic({ ...fields, view });
    const strokes = marks.map(({ kind, color, route }) =>
        isMarker(kind) ? createStroke(kind, color, route) : lineAlong(kind, color, traceSpline(route), fieldersOf(tactic))
    );
    return { ...tactic, strokes: strokes.filter((stroke) => stroke !== undefined) };
}

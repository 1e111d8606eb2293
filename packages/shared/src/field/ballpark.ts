import { brand } from '../theme';
import { BASE_POINTS, MOUND, type Point } from './geometry';

/** The attributes of one SVG path, named as both React DOM and react-native-svg take them. */
export interface FieldShape {
    d: string;
    fill: string;
    fillRule?: 'evenodd';
    stroke?: string;
    strokeWidth?: number;
    opacity?: number;
}

const WARNING_TRACK = '#B9814F';
const WORN_DIRT = '#BD8653';
const RAISED_DIRT = '#D8A673';
const WALL = '#0E2F1C';

const { home, first, second, third } = BASE_POINTS;

const circle = ({ x, y }: Point, r: number): string => `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
const bag = ({ x, y }: Point): string => `M${x} ${y - 1.7}l1.7 1.7l-1.7 1.7l-1.7 -1.7Z`;
const chalk = (d: string, strokeWidth: number, opacity = 1): FieldShape => ({
    d,
    fill: 'none',
    stroke: brand.white,
    strokeWidth,
    opacity,
});

/** The mower's passes, parallel to one foul line. */
function mownStripes(direction: 1 | -1): string {
    const pass = 38 / 5;
    const starts = Array.from({ length: 14 }, (_, index) => home.x + direction * ((index - 9) * 2 * pass - pass - 21));
    return starts.map((x) => `M${x.toFixed(1)} 108h${direction * pass}l${direction * 108} -108h${-direction * pass}Z`).join('');
}

const PARK_EDGE =
    'M50 1.5C75 1.5 98.5 15 98.5 38V52Q98.5 56 96 59L64 99Q58 106.5 50 106.5T36 99L4 59Q1.5 56 1.5 52V38C1.5 15 25 1.5 50 1.5Z';
const GRASS_EDGE =
    'M50 4.3C73.6 4.3 96 16.6 96 38V51.6Q96 55 94 57.5L62.1 97.4Q56.8 104 50 104T37.9 97.4L6 57.5Q4 55 4 51.6V38C4 16.6 26.4 4.3 50 4.3Z';
const BEYOND_ANY_VIEW = 'M-400 -400H500V500H-400Z';
const INFIELD_DIRT = 'M50 89.8L19 58.8A32.5 32.5 0 0 1 81 58.8Z';
const INFIELD_GRASS =
    'M54.4 79.8L63.7 70.5A5.5 5.5 0 0 1 63.7 65.5L52.5 54.3A5.5 5.5 0 0 1 47.5 54.3L36.3 65.5A5.5 5.5 0 0 1 36.3 70.5L45.6 79.8A8 8 0 0 1 54.4 79.8Z';
const FOUL_LINES = 'M46.6 83.6L1.8 38.8M53.4 83.6L98.2 38.8';
const BATTERS_BOXES = 'M45 83.6h3v5.4h-3ZM52 83.6h3v5.4h-3ZM48 89v3.6h4V89';
const RUNNING_LANE = 'M59.5 77.5l0.9 0.9l8 -8';
const COACHES_BOXES = 'M77.4 69.4l-1.2 -1.2l-5 5l1.2 1.2M22.6 69.4l1.2 -1.2l5 5l-1.2 1.2';
const HOME_PLATE = 'M48.8 85.2h2.4v1.2L50 87.6L48.8 86.4Z';

// The corner bags lie inside the foul lines, not astride them.
const BAGS = [{ x: first.x - 1.5, y: first.y }, second, { x: third.x + 1.5, y: third.y }].map(bag).join('');

/** All that lies outside the wall. Painting it over a drawing does the work of a clip, with no SVG id. */
export const STANDS: FieldShape = { d: BEYOND_ANY_VIEW + PARK_EDGE, fill: brand.surround, fillRule: 'evenodd' };

/** Back to front. */
export const BALLPARK: readonly FieldShape[] = [
    { d: PARK_EDGE, fill: brand.grass },
    { d: mownStripes(1), fill: brand.white, opacity: 0.055 },
    { d: mownStripes(-1), fill: brand.white, opacity: 0.055 },
    { d: PARK_EDGE + GRASS_EDGE, fill: WARNING_TRACK, fillRule: 'evenodd' },
    STANDS,
    { d: PARK_EDGE, fill: 'none', stroke: WALL, strokeWidth: 1 },
    { d: INFIELD_DIRT, fill: brand.dirt, stroke: WORN_DIRT, strokeWidth: 0.4 },
    { d: circle(home, 7.6) + circle(first, 4.4) + circle(third, 4.4), fill: brand.dirt },
    { d: INFIELD_GRASS, fill: brand.grass, stroke: WORN_DIRT, strokeWidth: 0.4 },
    { d: INFIELD_GRASS, fill: brand.white, opacity: 0.055 },
    { d: circle(MOUND, 3.8), fill: brand.dirt, stroke: WORN_DIRT, strokeWidth: 0.4 },
    { d: circle(MOUND, 2.3), fill: RAISED_DIRT },
    chalk(FOUL_LINES, 0.45),
    chalk(BATTERS_BOXES + RUNNING_LANE, 0.3),
    chalk(COACHES_BOXES, 0.3, 0.6),
    chalk(`M${MOUND.x - 1.1} ${MOUND.y}h2.2`, 0.6),
    { d: BAGS + HOME_PLATE, fill: brand.white },
];

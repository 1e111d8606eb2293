import type { SpotId } from '../model/events';
import type { GameRules } from '../model/rules';
import { awaySide, type GameSetup, type HomeAway, otherSide, type Side, type SideSetup, UNASSIGNED } from '../model/setup';

export const OUTS_PER_HALF = 3;

export type Half = 'top' | 'bottom';

export interface Spot {
    id: SpotId;
    playerId: string;
    /** Those who held it before, earliest first. */
    earlier: string[];
    /** Its holder has left, and the turn is passed over or costs an out. */
    vacated?: 'skip' | 'out';
}

export interface Runner {
    base: number;
    playerId: string;
    spot: SpotId;
    /** Who is charged if this runner scores. */
    pitcherId: string;
    /** Tells one trip around the bases from another. */
    trip: string;
    /** Put on base to start an extra inning. */
    placed?: boolean;
}

export interface PitchTally {
    total: number;
    /** The count once the first pitch to the latest batter was thrown. */
    firstToLastBatter: number;
    /** The scorer has recorded single pitches. */
    followed: boolean;
    /** `likely`: results added their last pitch. `no`: a walk, a strikeout or whole turns went by with no pitch recorded. */
    complete: 'yes' | 'likely' | 'no';
}

export interface SideState extends Omit<SideSetup, 'order'> {
    order: Spot[];
    /** Players who have left the game. */
    gone: string[];
    lastSpot?: SpotId;
    /** Set once a turn has begun, or by the scorer. Otherwise the spot after `lastSpot` is due. */
    dueSpot?: SpotId;
    /** Runs in each inning batted. */
    line: number[];
    runs: number;
    hits: number;
    /** Made in the field. */
    errors: number;
    /** In finished halves. */
    leftOnBase: number;
    pitches: Record<string, PitchTally>;
}

interface Turn {
    pitches: number;
    /** The last pitcher to throw to this batter. */
    facing?: string;
    /** Who keeps a walk or a strikeout after a change in mid-count. */
    walkPitcherId?: string;
    strikeoutBatterId?: string;
}

/** The game at one moment. */
export interface Situation {
    rules: GameRules;
    homeAway: HomeAway;
    inning: number;
    half: Half;
    batting: Side;
    /** Something has happened on the field in this half. */
    begun: boolean;
    outs: number;
    balls: number;
    strikes: number;
    /** Lead runner first. */
    runners: Runner[];
    turn: Turn;
    /** The last to complete a turn in this half. */
    lastBatterId?: string;
    us: SideState;
    them: SideState;
}

export const NEW_TURN = { balls: 0, strikes: 0, turn: { pitches: 0 } };
const NEW_HALF = { ...NEW_TURN, begun: false, outs: 0, runners: [], lastBatterId: undefined };

function openingSide(side: SideSetup): SideState {
    const order = [...new Set(side.order)].map((playerId) => ({ id: playerId, playerId, earlier: [] }));
    return { ...side, order, gone: [], line: [], runs: 0, hits: 0, errors: 0, leftOnBase: 0, pitches: {} };
}

export function openingSituation({ rules, homeAway, us, them }: GameSetup): Situation {
    const sides = { us: openingSide(us), them: openingSide(them) };
    return { rules, homeAway, inning: 1, half: 'top', batting: awaySide(homeAway), ...NEW_HALF, ...sides };
}

export const fieldingSide = (now: Situation): Side => otherSide(now.batting);
export const currentPitcher = (now: Situation): string => now[fieldingSide(now)].field.P ?? UNASSIGNED;
export const runnerOn = (now: Situation, base: number): Runner | undefined => now.runners.find((runner) => runner.base === base);
export const isBeforeFirstPitch = (now: Situation): boolean => now.inning === 1 && now.half === 'top' && !now.begun;
export const isBetweenHalves = (now: Situation): boolean => !now.begun && !isBeforeFirstPitch(now);

export const previousHalf = ({ inning, half }: Situation): { inning: number; half: Half } =>
    half === 'top' ? { inning: inning - 1, half: 'bottom' } : { inning, half: 'top' };

export function withSide(now: Situation, side: Side, changes: Partial<SideState>): Situation {
    return side === 'us' ? { ...now, us: { ...now.us, ...changes } } : { ...now, them: { ...now.them, ...changes } };
}

export function beginHalf(now: Situation): Situation {
    return now.begun ? now : withSide({ ...now, begun: true }, now.batting, { line: [...now[now.batting].line, 0] });
}

export function addRuns(now: Situation, added: number): Situation {
    if (added === 0) return now;
    const { line, runs } = now[now.batting];
    return withSide(now, now.batting, { runs: runs + added, line: [...line.slice(0, -1), (line.at(-1) ?? 0) + added] });
}

export function changeSides(now: Situation): Situation {
    return {
        ...withSide(now, now.batting, { leftOnBase: now[now.batting].leftOnBase + now.runners.length }),
        ...NEW_HALF,
        inning: now.half === 'top' ? now.inning : now.inning + 1,
        half: now.half === 'top' ? 'bottom' : 'top',
        batting: fieldingSide(now),
    };
}

import type { Formation } from '../../lineup';
import type { FieldPosition, Position } from '../../roster';
import type { GameRules } from './rules';
import type { GamePlayer, HomeAway, Side } from './setup';

export const PITCHES = ['BALL', 'STRIKE', 'FOUL'] as const;
/** SH is a sacrifice bunt, FC a fielder's choice, CI interference and IBB an intentional walk. */
export const PLATE_RESULTS = ['1B', '2B', '3B', 'HR', 'BB', 'IBB', 'HBP', 'CI', 'K', 'OUT', 'SF', 'SH', 'FC', 'E'] as const;
export const BATTED_BALLS = ['ground', 'fly', 'line'] as const;
export const RUNNER_ACTS = ['steal', 'caughtStealing', 'pickoff'] as const;
export const CAUSES = ['wildPitch', 'passedBall', 'balk', 'indifference'] as const;
export const UNKNOWN_FIELDER = '?';
export const MAX_PITCH_TOTAL = 999;

/** Where a move starts for the batter, and where it ends for a run. */
export const PLATE = 0;
export const HOME = 4;

export type PlateResult = (typeof PLATE_RESULTS)[number];
export type RunnerAct = (typeof RUNNER_ACTS)[number];
export type Cause = (typeof CAUSES)[number];

/**
 * Events name batters and runners by their spot in the order, whose id is that of its first holder. So a play stays
 * with its players when another is inserted before it, and passes to a substitute who is inserted before it.
 */
export type SpotId = string;

export interface Move {
    /** Absent for the batter. */
    runner?: SpotId;
    from: number;
    /** For an out, the base at which it was made. */
    to: number;
    out?: boolean;
    onError?: boolean;
    as?: RunnerAct;
    /** The scorer's overrule. A player's id credits someone other than the batter who had just batted. */
    rbi?: boolean | string;
    /** The scorer's overrule. */
    earned?: boolean;
}

/** On the field, `side` is the side at bat: it keeps a play in its half when a correction adds or removes an out. */
interface OnField {
    side: Side;
    /** Only when the scorer overrules who was on the mound. */
    pitcherId?: string;
}

/** A pitch that leaves the batter up. */
export interface PitchEvent extends OnField {
    type: (typeof PITCHES)[number];
}

/** One play with all its moves. After RUNNERS the batter stays up. A runner with no move stays put. */
export interface PlayEvent extends OnField {
    type: PlateResult | 'RUNNERS';
    batterId?: string;
    /** Absent when it equals `batterId`. */
    spot?: SpotId;
    moves: Move[];
    batted?: (typeof BATTED_BALLS)[number];
    /** On an error or a fielder's choice that still counts as a sacrifice. */
    sacrifice?: 'fly' | 'bunt';
    cause?: Cause;
    errors?: (FieldPosition | typeof UNKNOWN_FIELDER)[];
    noPitch?: boolean;
}

/** A run by nobody in particular, added to catch up. */
export interface RunEvent extends OnField, Pick<Move, 'rbi' | 'earned'> {
    type: 'RUN';
}

/** Sets what it names, to catch up. */
export interface SetEvent extends OnField {
    type: 'SET';
    balls?: number;
    strikes?: number;
    outs?: number;
    runners?: { base: number; spot: SpotId }[];
    batter?: SpotId;
}

/** The extra-inning runner. */
interface PlaceEvent extends OnField {
    type: 'PLACE';
    base: number;
    spot: SpotId;
}

/** Runs for `spot` while its holder stays in the game. */
interface CourtesyEvent extends OnField {
    type: 'COURTESY';
    spot: SpotId;
    playerId: string;
}

/** The out taken when the turn of a player who has left comes up. */
interface AutomaticOutEvent extends OnField {
    type: 'AUTO_OUT';
    spot: SpotId;
}

interface EndHalfEvent extends OnField {
    type: 'END_HALF';
}

/** For people, `side` is their own. */
interface People {
    side: Side;
    /** Newcomers, and new names or numbers. */
    players?: GamePlayer[];
}

/** Any change of who bats in a spot or who plays where. It holds only what changes; null empties a position. */
export interface SubEvent extends People {
    type: 'SUB';
    spots?: { spot: SpotId; playerId: string }[];
    field?: Partial<Record<Position, string | null>>;
    formation?: Formation;
}

/** A late arrival, or a return. */
export interface JoinEvent extends People {
    type: 'JOIN';
    playerId: string;
    bats: boolean;
}

export interface LeaveEvent extends People {
    type: 'LEAVE';
    playerId: string;
    /** Whether the empty spot costs an out each time it comes up. */
    out: boolean;
}

export interface OrderEvent extends People {
    type: 'ORDER';
    order: string[];
}

/** The coach's own count for a pitcher so far. */
interface PitchTotalEvent extends People {
    type: 'PITCH_TOTAL';
    playerId: string;
    total: number;
}

interface RulesEvent {
    type: 'RULES';
    rules: GameRules;
}

interface SidesEvent {
    type: 'SIDES';
    homeAway: HomeAway;
}

export type FieldEvent =
    PitchEvent | PlayEvent | RunEvent | SetEvent | PlaceEvent | CourtesyEvent | AutomaticOutEvent | EndHalfEvent;
export type PeopleEvent = SubEvent | JoinEvent | LeaveEvent | OrderEvent | PitchTotalEvent;
export type GameEvent = FieldEvent | PeopleEvent | RulesEvent | SidesEvent;

const PEOPLE_EVENTS = new Set<GameEvent['type']>(['SUB', 'JOIN', 'LEAVE', 'ORDER', 'PITCH_TOTAL']);

export const isPitch = (event: GameEvent): event is PitchEvent =>
    event.type === 'BALL' || event.type === 'STRIKE' || event.type === 'FOUL';
export const isPlay = (event: GameEvent): event is PlayEvent => 'moves' in event;
export const isPeopleEvent = (event: GameEvent): event is PeopleEvent => PEOPLE_EVENTS.has(event.type);
export const isFieldEvent = (event: GameEvent): event is FieldEvent => 'side' in event && !isPeopleEvent(event);

import type { Day } from '../../time';
import type { GameEvent } from './events';
import type { GameSetup } from './setup';

export const GAME_STATES = ['draft', 'inProgress', 'suspended', 'final'] as const;
/** The most events that one correction touches. */
export const MAX_CORRECTED_EVENTS = 50;

export type GameState = (typeof GAME_STATES)[number];

/** An event is known for good by the `seq` of the entry that added it. */
export interface Edit {
    target: number;
    event: GameEvent;
}

export type Correction =
    /** Adjusts the play just made: one Undo takes back both. */
    | ({ type: 'AMEND' } & Edit)
    | { type: 'EDIT'; edits: Edit[] }
    | { type: 'INSERT'; before: number; event: GameEvent }
    | { type: 'DELETE'; targets: number[] };

/** Starts, suspends, resumes, ends or reopens the game. Undo leaves it alone. */
interface StateChange {
    type: 'STATE';
    state: Exclude<GameState, 'draft'>;
    /** On resuming: the day on which later pitches count. */
    day?: Day;
}

export type JournalEvent = GameEvent | Correction | StateChange | { type: 'UNDO' } | { type: 'REDO' };

export interface JournalEntry {
    /** Counts up from 1 with no gaps. */
    seq: number;
    event: JournalEvent;
}

/** All that it takes to follow a game. */
export interface Scoresheet {
    setup: GameSetup;
    journal: readonly JournalEntry[];
}

export const UNDO: JournalEvent = { type: 'UNDO' };
export const REDO: JournalEvent = { type: 'REDO' };
/** Also reopens a final game. */
export const START_GAME: JournalEvent = { type: 'STATE', state: 'inProgress' };
export const SUSPEND_GAME: JournalEvent = { type: 'STATE', state: 'suspended' };
export const END_GAME: JournalEvent = { type: 'STATE', state: 'final' };

export const resumeGameOn = (day: Day): JournalEvent => ({ type: 'STATE', state: 'inProgress', day });
export const editEvent = (target: number, event: GameEvent): JournalEvent => ({ type: 'EDIT', edits: [{ target, event }] });

/** With nothing to go before, the event goes at the end. */
export const insertEvent = (before: number | undefined, event: GameEvent): JournalEvent =>
    before === undefined ? event : { type: 'INSERT', before, event };

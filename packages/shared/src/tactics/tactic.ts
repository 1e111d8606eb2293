import { FORMATION_POINTS, type Point } from '../field';
import { FIELD_POSITIONS, type FieldPosition } from '../roster';
import type { Stroke } from './strokes';
import type { Tactic } from './tacticSchema';

/** What lies under the drawing. */
export type Backdrop = Pick<Tactic, 'view' | 'formation' | 'showsFielders'>;

export function createTactic(fields: Pick<Tactic, 'id' | 'teamId' | 'updatedAt'> & Partial<Tactic>): Tactic {
    return { strokes: [], view: 'whole', formation: 'standard', showsFielders: true, ...fields };
}

export const shownStrokes = ({ strokes, unsavedStrokes }: Tactic): Stroke[] => unsavedStrokes ?? strokes;

/** A board with no name and nothing on it, which is not worth listing. */
export const isBlank = (tactic: Tactic): boolean => tactic.name === undefined && shownStrokes(tactic).length === 0;

export function fieldersOf({ formation, showsFielders }: Omit<Backdrop, 'view'>): (Point & { position: FieldPosition })[] {
    return showsFielders ? FIELD_POSITIONS.map((position) => ({ position, ...FORMATION_POINTS[formation][position] })) : [];
}

import * as z from 'zod';
import { FORMATIONS } from '../lineup';
import { hexColorSchema, idSchema, instantSchema, nameSchema } from '../schema';
import { isMarker, MAX_CURVE_POINTS, MAX_STROKES, STROKE_KINDS, type Stroke } from './strokes';

const fractionSchema = z.number().min(0).max(1);

function hasItsPoints({ kind, points }: Stroke): boolean {
    return kind === 'curve' ? points.length >= 2 : points.length === (isMarker(kind) ? 1 : 2);
}

const strokeSchema = z
    .object({
        kind: z.enum(STROKE_KINDS),
        points: z.array(z.object({ x: fractionSchema, y: fractionSchema })).max(MAX_CURVE_POINTS),
        color: hexColorSchema,
    })
    .refine(hasItsPoints);

const strokesSchema = z.array(strokeSchema).max(MAX_STROKES);

export const tacticSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    /** Absent until the first save. */
    name: nameSchema.optional(),
    /** As last saved. */
    strokes: strokesSchema,
    /** What the board shows, while that differs. Each play keeps its own, so opening another loses nothing. */
    unsavedStrokes: strokesSchema.optional(),
    view: z.enum(['whole', 'infield']),
    formation: z.enum(FORMATIONS),
    showsFielders: z.boolean(),
    /** When it was last edited or opened. */
    updatedAt: instantSchema,
});

export type Tactic = z.infer<typeof tacticSchema>;

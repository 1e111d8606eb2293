import * as z from 'zod';
import { hexColorSchema, idSchema, instantSchema, nameSchema } from '../schema';

const unitSchema = z.number().min(0).max(1);

const strokeSchema = z.object({
    kind: z.enum(['arrow', 'line', 'curve', 'dashed', 'cone', 'ball']),
    points: z.array(z.object({ x: unitSchema, y: unitSchema })),
    color: hexColorSchema,
});

export const tacticSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    name: nameSchema,
    strokes: z.array(strokeSchema),
    updatedAt: instantSchema,
});

export type Tactic = z.infer<typeof tacticSchema>;

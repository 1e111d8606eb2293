import * as z from 'zod';
import { POSITIONS } from '../roster';
import { idSchema, instantSchema, nameSchema } from '../schema';
import { FORMATIONS } from './formations';

export const lineupSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    name: nameSchema,
    formation: z.enum(FORMATIONS),
    slots: z.partialRecord(z.enum(POSITIONS), idSchema),
    battingOrder: z.array(idSchema).max(100),
    updatedAt: instantSchema,
});

export type Lineup = z.infer<typeof lineupSchema>;

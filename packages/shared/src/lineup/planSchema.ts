import * as z from 'zod';
import { FIELD_POSITIONS, MAX_ROSTER_SIZE } from '../roster';
import { idSchema } from '../schema';

export const MAX_PLANNED_INNINGS = 9;

const plannedInningSchema = z.object({
    slots: z.partialRecord(z.enum(FIELD_POSITIONS), idSchema),
    /** The players whom the planner leaves where they are, in the field or on the bench. */
    locked: z.array(idSchema).max(MAX_ROSTER_SIZE),
});

export const plannedInningsSchema = z.array(plannedInningSchema).max(MAX_PLANNED_INNINGS);

export type PlannedInning = z.infer<typeof plannedInningSchema>;

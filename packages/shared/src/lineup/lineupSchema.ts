import * as z from 'zod';
import { MAX_ROSTER_SIZE, POSITIONS } from '../roster';
import { idSchema, instantSchema, nameSchema } from '../schema';
import { FORMATIONS } from './formations';
import { ORDER_MODES } from './lineup';
import { MAX_PLANNED_INNINGS, plannedInningsSchema } from './planSchema';

const positionSchema = z.enum(POSITIONS);
/** A place in the batting order; 0 leads off. */
const spotSchema = z.int().min(0).max(MAX_ROSTER_SIZE);

const slotsSchema = z.partialRecord(positionSchema, idSchema);

export const lineupSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    name: nameSchema,
    /** True until the coach saves it under a name. A draft is stored like any other lineup. */
    draft: z.boolean(),
    formation: z.enum(FORMATIONS),
    slots: slotsSchema,
    battingOrder: z.array(idSchema).max(MAX_ROSTER_SIZE),
    orderMode: z.enum(ORDER_MODES),
    dhBatsForPitcher: z.boolean(),
    lockedPositions: z.array(positionSchema).max(POSITIONS.length),
    lockedSpots: z.array(z.object({ playerId: idSchema, spot: spotSchema })).max(MAX_ROSTER_SIZE),
    /** Where players taken off the field used to bat, kept for those who replace them. */
    vacatedSpots: z.array(z.object({ position: positionSchema, spot: spotSchema })).max(POSITIONS.length),
    absent: z.array(idSchema).max(MAX_ROSTER_SIZE),
    /** The innings plan, from the second inning on. `slots` is its first inning. */
    laterInnings: plannedInningsSchema
        .min(1)
        .max(MAX_PLANNED_INNINGS - 1)
        .optional(),
    /** When it was last edited or opened. */
    updatedAt: instantSchema,
});

export type Lineup = z.infer<typeof lineupSchema>;
export type Slots = z.infer<typeof slotsSchema>;

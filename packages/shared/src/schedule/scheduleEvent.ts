import * as z from 'zod';
import { idSchema, noteSchema, wallClockSchema } from '../schema';

export const scheduleEventSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    kind: z.enum(['game', 'training']),
    start: wallClockSchema,
    end: wallClockSchema.optional(),
    place: noteSchema.optional(),
    note: noteSchema.optional(),
    gameId: idSchema.optional(),
});

export type ScheduleEvent = z.infer<typeof scheduleEventSchema>;

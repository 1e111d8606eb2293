import * as z from 'zod';
import { HOME_AWAY } from '../game';
import { idSchema, nameSchema, noteSchema, wallClockSchema } from '../schema';

export const EVENT_KINDS = ['game', 'training'] as const;

export const scheduleEventSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    kind: z.enum(EVENT_KINDS),
    start: wallClockSchema,
    end: wallClockSchema.optional(),
    place: noteSchema.optional(),
    note: noteSchema.optional(),
    opponent: nameSchema.optional(),
    homeAway: z.enum(HOME_AWAY).optional(),
    /** The game set up from this event. It may have been deleted since. */
    gameId: idSchema.optional(),
    /** Shared by the sessions of a weekly training. */
    seriesId: idSchema.optional(),
});

export type ScheduleEvent = z.infer<typeof scheduleEventSchema>;
export type EventKind = ScheduleEvent['kind'];

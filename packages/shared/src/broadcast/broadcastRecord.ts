import * as z from 'zod';
import { idSchema } from '../schema';

/** What the phone remembers of a published game. `id` is the game's. */
export const broadcastRecordSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    broadcastId: z.string(),
    state: z.enum(['off', 'live', 'ended']),
});

export type BroadcastRecord = z.infer<typeof broadcastRecordSchema>;

import * as z from 'zod';
import { broadcastIdSchema, youtubeIdSchema } from '../protocol';
import { idSchema, instantSchema } from '../schema';
import type { Team } from '../team';
import { NAME_STYLES } from './publicNames';

const seqSchema = z.int().min(0);

/** What the phone remembers of a published game. `id` is the game's. The queue itself is the game's journal. */
export const broadcastRecordSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    /** The account that published it. */
    userId: z.string(),
    broadcastId: broadcastIdSchema,
    link: z.string(),
    names: z.enum(NAME_STYLES),
    youtubeId: youtubeIdSchema.optional(),
    /** Set while the coach has stopped the broadcast: later entries stay on the phone. */
    stoppedAtSeq: seqSchema.optional(),
    /** Set only while out of touch with the server, to count what waits. The server says where to resume. */
    ackedSeq: seqSchema.optional(),
    /** The feed's mark once the server has all of a stopped or ended game, so that launch need not read that game. */
    settled: z.object({ mark: z.string(), at: instantSchema }).optional(),
    /** No longer a game's: kept, under an id of its own, until the server has deleted its copy. */
    deleting: z.boolean().optional(),
});

export type BroadcastRecord = z.infer<typeof broadcastRecordSchema>;

/** What the coach chooses on the share screen. */
export type BroadcastChoices = Pick<BroadcastRecord, 'names' | 'youtubeId' | 'stoppedAtSeq'>;

export const getDefaultChoices = (team: Team): BroadcastChoices => ({ names: team.broadcastNameStyle ?? 'short' });

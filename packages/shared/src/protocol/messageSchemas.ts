import * as z from 'zod';
import { gameSetupSchema, journalEntrySchema } from '../game';
import { LANGUAGES } from '../i18n';
import { idSchema, nameSchema } from '../schema';
import { uniformSchema } from '../uniform';
import { BROADCAST_ID } from './addresses';
import { CHEERS } from './cheers';
import type {
    BroadcastDetails,
    CoachMessage,
    EndRequest,
    Ping,
    Published,
    PublishRequest,
    Session,
    SignInProof,
    SpectatorMessage,
} from './messages';
import { YOUTUBE_ID } from './youtube';

export const broadcastIdSchema = z.string().regex(BROADCAST_ID);
export const youtubeIdSchema = z.string().regex(YOUTUBE_ID);

const counterSchema = z.int32().nonnegative();
const markSchema = z.string().regex(/^\w{0,32}$/);
const pingSchema = z.object({ type: z.literal('ping') });

const broadcastDetailsSchema: z.ZodType<BroadcastDetails> = z.object({
    setup: gameSetupSchema,
    teamName: nameSchema,
    opponent: nameSchema,
    uniform: uniformSchema,
    language: z.enum(LANGUAGES),
    pitchLimit: counterSchema.optional(),
    youtubeId: youtubeIdSchema.optional(),
});

export const signInProofSchema: z.ZodType<SignInProof> = z.object({
    idToken: z.string().min(1).max(8192),
    secret: z.string().min(32).max(256),
});

export const sessionSchema: z.ZodType<Session> = z.object({ token: z.string().min(1), userId: z.string().min(1) });

export const publishRequestSchema: z.ZodType<PublishRequest> = z.object({ gameId: idSchema, details: broadcastDetailsSchema });

export const publishedSchema: z.ZodType<Published> = z.object({
    broadcastId: broadcastIdSchema,
    link: z.string(),
    qrPayload: z.string(),
});

export const endRequestSchema: z.ZodType<EndRequest> = z
    .object({ status: z.enum(['stopped', 'ended']).default('ended'), turn: counterSchema.optional() })
    .prefault({});

const aboutBroadcast = z.object({ broadcastId: broadcastIdSchema });

export const coachMessageSchema: z.ZodType<CoachMessage | Ping> = z.union([
    aboutBroadcast.extend({ type: z.literal('entry'), mark: markSchema }).and(journalEntrySchema),
    pingSchema,
    aboutBroadcast.extend({ type: z.literal(['open', 'restart', 'resume']) }),
    aboutBroadcast.extend({ type: z.literal('details'), mark: markSchema, details: broadcastDetailsSchema }),
]);

export const spectatorMessageSchema: z.ZodType<SpectatorMessage | Ping> = z.union([
    pingSchema,
    aboutBroadcast.extend({ type: z.literal('watch'), epoch: counterSchema, seq: counterSchema }),
    z.object({ cheer: z.enum(CHEERS) }),
]);

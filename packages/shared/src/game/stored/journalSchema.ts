import * as z from 'zod';
import { FORMATIONS } from '../../lineup';
import { FIELD_POSITIONS, POSITIONS } from '../../roster';
import { idSchema } from '../../schema';
import {
    BATTED_BALLS,
    CAUSES,
    HOME,
    MAX_PITCH_TOTAL,
    PITCHES,
    PLATE,
    PLATE_RESULTS,
    RUNNER_ACTS,
    UNKNOWN_FIELDER,
} from '../model/events';
import { GAME_STATES, type JournalEntry, MAX_CORRECTED_EVENTS } from '../model/journal';
import { HOME_AWAY, MAX_SIDE_PLAYERS, SIDES } from '../model/setup';
import { baseSchema, gamePlayersSchema, gameRulesSchema, orderSchema } from './setupSchema';

/** A player's id, a spot's id or UNASSIGNED. */
export const referenceSchema = z.string().regex(/^(-|[A-Za-z0-9][\w-]{0,47})$/);

const seq = z.int().min(1);
const flag = z.boolean().optional();
const overrules = { rbi: z.union([z.boolean(), referenceSchema]).optional(), earned: flag };
const onField = { side: z.enum(SIDES), pitcherId: referenceSchema.optional() };
const people = { side: z.enum(SIDES), players: gamePlayersSchema.optional() };

const moveSchema = z.object({
    runner: referenceSchema.optional(),
    from: z.int().min(PLATE).max(3),
    to: z.int().min(1).max(HOME),
    out: flag,
    onError: flag,
    as: z.enum(RUNNER_ACTS).optional(),
    ...overrules,
});

const gameEventSchema = z.discriminatedUnion('type', [
    z.object({ type: z.enum(PITCHES), ...onField }),
    z.object({
        type: z.enum([...PLATE_RESULTS, 'RUNNERS']),
        ...onField,
        batterId: referenceSchema.optional(),
        spot: referenceSchema.optional(),
        moves: z.array(moveSchema).max(4),
        batted: z.enum(BATTED_BALLS).optional(),
        sacrifice: z.enum(['fly', 'bunt']).optional(),
        cause: z.enum(CAUSES).optional(),
        errors: z
            .array(z.enum([...FIELD_POSITIONS, UNKNOWN_FIELDER]))
            .max(FIELD_POSITIONS.length)
            .optional(),
        noPitch: flag,
    }),
    z.object({ type: z.literal('RUN'), ...onField, ...overrules }),
    z.object({
        type: z.literal('SET'),
        ...onField,
        balls: z.int().min(0).max(3).optional(),
        strikes: z.int().min(0).max(2).optional(),
        outs: z.int().min(0).max(3).optional(),
        runners: z
            .array(z.object({ base: baseSchema, spot: referenceSchema }))
            .max(3)
            .optional(),
        batter: referenceSchema.optional(),
    }),
    z.object({ type: z.literal('PLACE'), ...onField, base: baseSchema, spot: referenceSchema }),
    z.object({ type: z.literal('COURTESY'), ...onField, spot: referenceSchema, playerId: idSchema }),
    z.object({ type: z.literal('AUTO_OUT'), ...onField, spot: referenceSchema }),
    z.object({ type: z.literal('END_HALF'), ...onField }),
    z.object({
        type: z.literal('SUB'),
        ...people,
        spots: z
            .array(z.object({ spot: referenceSchema, playerId: idSchema }))
            .max(MAX_SIDE_PLAYERS)
            .optional(),
        field: z.partialRecord(z.enum(POSITIONS), idSchema.nullable()).optional(),
        formation: z.enum(FORMATIONS).optional(),
    }),
    z.object({ type: z.literal('JOIN'), ...people, playerId: idSchema, bats: z.boolean() }),
    z.object({ type: z.literal('LEAVE'), ...people, playerId: idSchema, out: z.boolean() }),
    z.object({ type: z.literal('ORDER'), ...people, order: orderSchema }),
    z.object({ type: z.literal('PITCH_TOTAL'), ...people, playerId: referenceSchema, total: z.int().min(0).max(MAX_PITCH_TOTAL) }),
    z.object({ type: z.literal('RULES'), rules: gameRulesSchema }),
    z.object({ type: z.literal('SIDES'), homeAway: z.enum(HOME_AWAY) }),
]);

const edit = { target: seq, event: gameEventSchema };

export const journalEntrySchema: z.ZodType<JournalEntry> = z.object({
    seq,
    event: z.discriminatedUnion('type', [
        ...gameEventSchema.options,
        z.object({ type: z.literal('AMEND'), ...edit }),
        z.object({ type: z.literal('EDIT'), edits: z.array(z.object(edit)).max(MAX_CORRECTED_EVENTS) }),
        z.object({ type: z.literal('INSERT'), before: seq, event: gameEventSchema }),
        z.object({ type: z.literal('DELETE'), targets: z.array(seq).max(MAX_CORRECTED_EVENTS) }),
        z.object({ type: z.literal('STATE'), state: z.enum(GAME_STATES).exclude(['draft']), day: z.iso.date().optional() }),
        z.object({ type: z.literal('UNDO') }),
        z.object({ type: z.literal('REDO') }),
    ]),
});

import * as z from 'zod';
import { FORMATIONS } from '../../lineup';
import { MAX_JERSEY_NUMBER, POSITIONS } from '../../roster';
import { idSchema, nameSchema } from '../../schema';
import { EARNED_RUN_METHODS, type GameRules, MAX_INNINGS, MAX_MERCY_RULES, MAX_RULE_RUNS } from '../model/rules';
import { type GameSetup, HOME_AWAY, MAX_SIDE_PLAYERS } from '../model/setup';

const inningSchema = z.int().min(1).max(MAX_INNINGS);
const runsSchema = z.int().min(1).max(MAX_RULE_RUNS);

export const baseSchema = z.int().min(1).max(3);

export const gameRulesSchema = z.object({
    innings: inningSchema,
    runCap: runsSchema.optional(),
    openLastInning: z.boolean(),
    mercy: z.array(z.object({ runs: runsSchema, afterInning: inningSchema })).max(MAX_MERCY_RULES),
    extraInningBase: baseSchema.optional(),
    earnedRuns: z.enum(EARNED_RUN_METHODS),
}) satisfies z.ZodType<GameRules>;

export const gamePlayersSchema = z
    .array(z.object({ id: idSchema, name: nameSchema.optional(), number: z.int().min(0).max(MAX_JERSEY_NUMBER).optional() }))
    .max(MAX_SIDE_PLAYERS);

export const orderSchema = z.array(idSchema).max(MAX_SIDE_PLAYERS);

const sideSchema = z.object({
    players: gamePlayersSchema,
    order: orderSchema,
    field: z.partialRecord(z.enum(POSITIONS), idSchema),
    formation: z.enum(FORMATIONS),
    everyoneBats: z.boolean(),
});

export const gameSetupSchema: z.ZodType<GameSetup> = z.object({
    homeAway: z.enum(HOME_AWAY),
    rules: gameRulesSchema,
    us: sideSchema,
    them: sideSchema,
});

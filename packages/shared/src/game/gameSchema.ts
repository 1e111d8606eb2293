import * as z from 'zod';
import { idSchema, nameSchema, wallClockSchema } from '../schema';

export const gameRulesSchema = z.object({ innings: z.int().min(1).max(9) });
export type GameRules = z.infer<typeof gameRulesSchema>;
export const DEFAULT_GAME_RULES: GameRules = { innings: 9 };

export const gameSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    opponent: nameSchema,
    date: wallClockSchema,
    homeAway: z.enum(['home', 'away']),
    state: z.enum(['draft', 'inProgress', 'suspended', 'final']),
    rules: gameRulesSchema,
});
export type Game = z.infer<typeof gameSchema>;

export const gameSummarySchema = gameSchema.omit({ rules: true });
export type GameSummary = z.infer<typeof gameSummarySchema>;

export const summarizeGame = (game: Game): GameSummary => gameSummarySchema.parse(game);

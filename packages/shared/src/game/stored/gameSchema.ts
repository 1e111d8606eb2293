import * as z from 'zod';
import { plannedInningsSchema } from '../../lineup';
import { idSchema, nameSchema, noteSchema, wallClockSchema } from '../../schema';
import { type Game, MAX_FINAL_SCORE, MAX_GAME_RATING } from '../game';
import { GAME_STATES } from '../model/journal';
import { HOME_AWAY, MAX_SIDE_PLAYERS } from '../model/setup';
import { GAME_RESULTS, type GameSummary } from '../reports/summary';
import { journalEntrySchema, referenceSchema } from './journalSchema';
import { packJournal, unpackJournal } from './packedJournal';
import { gameSetupSchema } from './setupSchema';

const heading = {
    id: idSchema,
    teamId: idSchema,
    opponent: nameSchema,
    date: wallClockSchema,
    homeAway: z.enum(HOME_AWAY),
    state: z.enum(GAME_STATES),
};
const rating = { rating: z.int().min(1).max(MAX_GAME_RATING).optional(), note: noteSchema.optional() };
const finalRuns = z.int().min(0).max(MAX_FINAL_SCORE);
const journalSchema = z.array(journalEntrySchema);

/** The form in which a game is stored or backed up. */
export const encodeGame = (game: Game): unknown => ({ ...game, journal: packJournal(game) });

/** Reads what `encodeGame` wrote. */
export const gameSchema: z.ZodType<Game> = z
    .object({
        ...heading,
        setup: gameSetupSchema,
        journal: z.array(z.unknown()),
        ratings: z.record(idSchema, z.object(rating)),
        plan: z.object({ innings: plannedInningsSchema, playerIds: z.array(idSchema).max(MAX_SIDE_PLAYERS) }).optional(),
        finalScore: z.object({ us: finalRuns, them: finalRuns }).optional(),
    })
    .transform((stored, context) => {
        const { data: journal, error } = journalSchema.safeParse(unpackJournal(stored.setup, stored.journal));
        if (journal) return { ...stored, journal };
        for (const { message, path } of error.issues) context.addIssue({ code: 'custom', message, path: ['journal', ...path] });
        return z.NEVER;
    });

const count = z.int().min(0);
const figures = z
    .string()
    .regex(/^[\d,]{0,120}$/)
    .optional();
const sideLine = z.object({ line: z.array(count), runs: count, hits: count, errors: count });

export const gameSummarySchema: z.ZodType<GameSummary> = z.object({
    ...heading,
    us: sideLine,
    them: sideLine,
    result: z.enum(GAME_RESULTS),
    scheduledInnings: count,
    inningsPlayed: count,
    scoreOnly: z.boolean(),
    workloads: z.array(
        z.object({
            playerId: referenceSchema,
            day: z.iso.date(),
            total: count,
            atLeast: z.boolean(),
            firstToLastBatter: count,
            inningsCaught: count,
        })
    ),
    players: z.record(
        referenceSchema,
        z.object({ bat: figures, pitch: figures, field: figures, errors: count.optional(), ...rating })
    ),
});

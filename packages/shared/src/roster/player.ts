import * as z from 'zod';
import { idSchema, nameSchema } from '../schema';
import { FIELD_POSITIONS, POSITIONS } from './positions';
import { MAX_RATING, STARTING_RATINGS } from './ratings';

export const BATTING_SIDES = ['L', 'R', 'S'] as const;
export const THROWING_ARMS = ['L', 'R'] as const;
export const MAX_JERSEY_NUMBER = 99;
/** One for each jersey number. */
export const MAX_ROSTER_SIZE = MAX_JERSEY_NUMBER + 1;

const ratingSchema = z.int().min(0).max(MAX_RATING);

export const playerSchema = z.object({
    id: idSchema,
    teamId: idSchema,
    name: nameSchema,
    number: z.int().min(0).max(MAX_JERSEY_NUMBER),
    bats: z.enum(BATTING_SIDES),
    throws: z.enum(THROWING_ARMS),
    /** The first is the primary position. */
    positions: z.array(z.enum(POSITIONS)).max(POSITIONS.length),
    /** Where an innings plan never puts this player. */
    barredPositions: z.array(z.enum(FIELD_POSITIONS)).max(FIELD_POSITIONS.length),
    /** A name in the photo store, not a path: the app's folder moves with each iOS update. */
    photo: z
        .string()
        .regex(/^[\w-]{1,40}\.jpg$/)
        .optional(),
    con: ratingSchema,
    pow: ratingSchema,
    spd: ratingSchema,
    fld: ratingSchema,
    eye: ratingSchema,
    arm: ratingSchema,
    archived: z.boolean(),
});

export type Player = z.infer<typeof playerSchema>;

export function createPlayer(fields: Pick<Player, 'id' | 'teamId' | 'name' | 'number'> & Partial<Player>): Player {
    return { bats: 'R', throws: 'R', positions: [], barredPositions: [], archived: false, ...STARTING_RATINGS, ...fields };
}

/** Reads 0-99 as typed, full-width digits and a leading # included. */
export function parseJerseyNumber(typed: string): number | undefined {
    const digits = /^#?\s*(\d{1,2})$/.exec(typed.normalize('NFKC').trim())?.[1];
    return digits === undefined ? undefined : Number(digits);
}

/** An archived player's number is free for someone else. */
export function wearerOf(number: number, players: readonly Player[]): Player | undefined {
    return players.find((player) => !player.archived && player.number === number);
}

/** The number field of any form that adds or edits a player among `teammates`. */
export function typedNumberSchema(teammates: readonly Player[]): z.ZodType<number, string> {
    return z
        .string()
        .transform(parseJerseyNumber)
        .pipe(z.number('common.errors.numberRange'))
        .refine((number) => !wearerOf(number, teammates), 'common.errors.numberTaken');
}

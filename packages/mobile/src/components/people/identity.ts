import type { GamePlayer } from '@rosinbook/shared/game';
import { typedNumberSchema } from '@rosinbook/shared/roster';
import { nameSchema } from '@rosinbook/shared/schema';
import * as z from 'zod';

export interface TypedIdentity {
    number: string;
    name: string;
}

const unlessBlank = z.string().transform((typed) => typed.trim() || undefined);

/** An opponent needs neither. */
export const opponentIdentitySchema = z.object({
    number: unlessBlank.pipe(typedNumberSchema([]).optional()),
    name: unlessBlank.pipe(nameSchema.optional()),
});

export const typedIdentity = (player?: GamePlayer): TypedIdentity => ({
    number: String(player?.number ?? ''),
    name: player?.name ?? '',
});

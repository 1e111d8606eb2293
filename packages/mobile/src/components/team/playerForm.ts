import { zodResolver } from '@hookform/resolvers/zod';
import { playerSchema, typedNumberSchema, type Player } from '@rosinbook/shared/roster';
import type { Control, Resolver } from 'react-hook-form';
import * as z from 'zod';

export type PlayerFormValues = Omit<Player, 'number' | 'photo'> & { number: string; photo: string };

export interface PlayerFieldsProps {
    control: Control<PlayerFormValues, unknown, Player>;
}

export const playerResolver = (teammates: readonly Player[]): Resolver<PlayerFormValues, unknown, Player> =>
    zodResolver(
        playerSchema.extend({ number: typedNumberSchema(teammates), photo: z.string().transform((name) => name || undefined) })
    );

export const formValuesOf = (player: Player): PlayerFormValues => ({
    ...player,
    number: String(player.number),
    photo: player.photo ?? '',
});

import { zodResolver } from '@hookform/resolvers/zod';
import { HOME_AWAY, MAX_FINAL_SCORE, type Game, type Side } from '@rosinbook/shared/game';
import { nameSchema, wallClockSchema } from '@rosinbook/shared/schema';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { typedCountSchema } from '../typedCount';

type GameFacts = Pick<Game, 'opponent' | 'date' | 'homeAway' | 'finalScore'>;
type TypedFacts = Omit<GameFacts, 'finalScore'> & { finalScore: Record<Side, string> };

export type GameFormControl = Control<TypedFacts, unknown, GameFacts>;

const factsSchema = z.object({ opponent: nameSchema, date: wallClockSchema, homeAway: z.enum(HOME_AWAY) });
const runsSchema = typedCountSchema(0, MAX_FINAL_SCORE, 'games.setup.runsRange');
const scoreOnlySchema = factsSchema.extend({ finalScore: z.object({ us: runsSchema, them: runsSchema }) });
const scoredSchema = factsSchema.extend({ finalScore: z.custom<TypedFacts['finalScore']>().transform(() => undefined) });

export function useGameForm(
    { opponent, date, homeAway, finalScore }: GameFacts,
    scoreOnly: boolean
): UseFormReturn<TypedFacts, unknown, GameFacts> {
    const schema: z.ZodType<GameFacts, TypedFacts> = scoreOnly ? scoreOnlySchema : scoredSchema;
    const typedScore = { us: String(finalScore?.us ?? ''), them: String(finalScore?.them ?? '') };
    return useForm({ resolver: zodResolver(schema), defaultValues: { opponent, date, homeAway, finalScore: typedScore } });
}

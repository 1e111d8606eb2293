import * as z from 'zod';
import { hexColorSchema, idSchema } from '../schema';
import { JERSEY_PATTERNS, type Uniform } from './uniform';

export const uniformSchema = z.object({
    preset: idSchema.optional(),
    pattern: z.enum(JERSEY_PATTERNS),
    primary: hexColorSchema,
    secondary: hexColorSchema,
    numberColor: hexColorSchema,
}) satisfies z.ZodType<Uniform>;

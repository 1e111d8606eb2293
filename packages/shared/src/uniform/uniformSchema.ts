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

/** A colour as people type or paste it: three or six digits, full-width or not, with or without the #. */
export const typedColorSchema = z
    .string()
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .regex(/^#?([0-9A-F]{3}){1,2}$/)
    .transform((typed) => {
        const digits = typed.replace('#', '');
        return `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`;
    });

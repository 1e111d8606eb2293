import type { TextKey } from '@rosinbook/shared/i18n';
import * as z from 'zod';

/** A whole number as typed, full-width digits included. */
export function typedCountSchema(min: number, max: number, message: TextKey): z.ZodType<number, string> {
    return z
        .string()
        .normalize('NFKC')
        .trim()
        .regex(/^\d{1,4}$/, message)
        .transform(Number)
        .pipe(z.number().min(min, message).max(max, message));
}

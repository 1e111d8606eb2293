import * as z from 'zod';

export const pitchLimitsSchema = z.object({
    dailyMaximum: z.int().min(1).max(200),
    /** The most pitches for 0, 1, 2 and 3 days of rest. */
    restBands: z.array(z.int().min(1).max(200)).max(4),
});

export type PitchLimits = z.infer<typeof pitchLimitsSchema>;

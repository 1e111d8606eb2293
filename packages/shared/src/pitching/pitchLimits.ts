import * as z from 'zod';

export const AGE_GROUPS = ['7-8', '9-10', '11-12', '13-14', '15-16', '17-18'] as const;
export const MAX_PITCH_LIMIT = 200;

const REST_BANDS = 4;
const limitSchema = z.int().min(1).max(MAX_PITCH_LIMIT);

export const pitchLimitsSchema = z.object({
    /** The preset that the figures started from. */
    ageGroup: z.enum(AGE_GROUPS),
    dailyMaximum: limitSchema,
    /** The most pitches for 0, 1, 2 and 3 days of rest. More means 4. */
    restBands: z.array(limitSchema).length(REST_BANDS),
    /** Nobody pitches three days running. */
    noThirdDay: z.boolean(),
    /** Little League: a pitcher may finish the batter, and rest follows the first pitch to him. */
    finishBatter: z.boolean(),
    /** Little League: much pitching bars catching that day, and much catching bars pitching. */
    protectCatchers: z.boolean(),
});

export type PitchLimits = z.infer<typeof pitchLimitsSchema>;
export type AgeGroup = PitchLimits['ageGroup'];

const YOUTH_BANDS = [20, 35, 50, 65];

// From Pitch Smart's table. At 7-8 the last band lies past the daily maximum.
const PRESETS: Record<AgeGroup, Pick<PitchLimits, 'dailyMaximum' | 'restBands'>> = {
    '7-8': { dailyMaximum: 50, restBands: YOUTH_BANDS },
    '9-10': { dailyMaximum: 75, restBands: YOUTH_BANDS },
    '11-12': { dailyMaximum: 85, restBands: YOUTH_BANDS },
    '13-14': { dailyMaximum: 95, restBands: YOUTH_BANDS },
    '15-16': { dailyMaximum: 95, restBands: [30, 45, 60, 75] },
    '17-18': { dailyMaximum: 105, restBands: [30, 45, 60, 80] },
};

/** An age group's figures, with the switches of `current`. Each switch starts on the side that spares the arm. */
export function presetLimits(ageGroup: AgeGroup, current?: PitchLimits): PitchLimits {
    return { noThirdDay: true, finishBatter: false, protectCatchers: true, ...current, ageGroup, ...PRESETS[ageGroup] };
}

export function followsPreset({ ageGroup, dailyMaximum, restBands }: PitchLimits): boolean {
    const preset = PRESETS[ageGroup];
    return dailyMaximum === preset.dailyMaximum && restBands.join() === preset.restBands.join();
}

export const restDaysFor = (pitches: number, { restBands }: PitchLimits): number =>
    restBands.filter((most) => pitches > most).length;

/** The other bands give way, so that more pitches never mean less rest. */
export function withRestBand(limits: PitchLimits, days: number, most: number): PitchLimits {
    const moved = (other: number, index: number): number => (index < days ? Math.min(other, most) : Math.max(other, most));
    return { ...limits, restBands: limits.restBands.map((other, index) => (index === days ? most : moved(other, index))) };
}

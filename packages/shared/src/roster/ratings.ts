export const RATING_KEYS = ['con', 'pow', 'spd', 'fld', 'eye', 'arm'] as const;
export const MAX_RATING = 99;

export type RatingKey = (typeof RATING_KEYS)[number];
export type Ratings = Record<RatingKey, number>;

export const STARTING_RATINGS: Ratings = { con: 50, pow: 50, spd: 50, fld: 50, eye: 50, arm: 50 };

export function overallRating(ratings: Ratings): number {
    return Math.round(RATING_KEYS.reduce((sum, key) => sum + ratings[key], 0) / RATING_KEYS.length);
}

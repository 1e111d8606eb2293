import { MAX_RATING, type FieldPosition, type Ratings } from '../roster';

/** An average player's range. A fly ball hangs long enough for an outfielder to run; the battery has no such time. */
const USUAL_RANGE: Record<FieldPosition, number> = {
    P: 8,
    C: 8,
    '1B': 9.5,
    '2B': 11,
    '3B': 9.5,
    SS: 11,
    LF: 13.5,
    CF: 14,
    RF: 13.5,
};

/** The radius that a fielder covers, in field units: from 70% of the usual with no speed or glove, to 130% with both. */
export function fieldingRange(position: FieldPosition, { spd, fld }: Pick<Ratings, 'spd' | 'fld'>): number {
    return USUAL_RANGE[position] * (0.7 + (0.3 * (spd + fld)) / MAX_RATING);
}

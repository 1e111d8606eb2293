import type { PlayTone } from '../game';
import type { Tone } from '../theme';

/** The theme tone of a play's badge. A note has the neutral colours. */
export const BADGE_TONES: Record<PlayTone, Tone | undefined> = {
    hit: 'hit',
    out: 'out',
    error: 'warning',
    onBase: 'primary',
    note: undefined,
};

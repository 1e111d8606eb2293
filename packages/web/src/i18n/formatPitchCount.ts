import type { PitchCount } from '@rosinbook/shared/game';

/** "62", or "62+" when some pitches went unrecorded. */
export const formatPitchCount = ({ total, atLeast }: Pick<PitchCount, 'total' | 'atLeast'>): string =>
    `${total}${atLeast ? '+' : ''}`;

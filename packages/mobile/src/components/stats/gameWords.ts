import type { GameResult, GameSummary } from '@rosinbook/shared/game';
import type { Translate } from '@rosinbook/shared/i18n';
import type { Tone } from '@rosinbook/shared/theme';

export const RESULT_TONES: Record<GameResult, Tone> = { W: 'hit', L: 'out', T: 'primary' };

export const versus = ({ homeAway, opponent }: Pick<GameSummary, 'homeAway' | 'opponent'>, t: Translate): string =>
    t(`baseball.versus.${homeAway}`, { opponent });

export const resultText = ({ result, us, them }: GameSummary, t: Translate): string =>
    `${t(`baseball.resultShort.${result}`)} ${us.runs}–${them.runs}`;

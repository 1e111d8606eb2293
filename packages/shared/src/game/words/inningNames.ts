import type { Translate } from '../../i18n';
import type { Half } from '../fold/situation';

/** "4th" */
export const inningName = (inning: number, t: Translate): string => t('plays.inning', { count: inning, ordinal: true });

/** "Bottom 4th" */
export const halfName = ({ inning, half }: { inning: number; half: Half }, t: Translate): string =>
    t(`plays.halves.${half}`, { inning: inningName(inning, t) });

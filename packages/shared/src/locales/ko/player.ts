import type { Translation } from '../../i18n';
import type { player as english } from '../en/player';

export const player: Translation<typeof english> = {};

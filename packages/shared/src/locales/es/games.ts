import type { Translation } from '../../i18n';
import type { games as english } from '../en/games';

export const games: Translation<typeof english> = {};

import type { Translation } from '../../i18n';
import type { spectator as english } from '../en/spectator';

export const spectator: Translation<typeof english> = {};

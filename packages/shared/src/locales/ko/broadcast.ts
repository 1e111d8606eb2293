import type { Translation } from '../../i18n';
import type { broadcast as english } from '../en/broadcast';

export const broadcast: Translation<typeof english> = {};

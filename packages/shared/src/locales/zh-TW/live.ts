import type { Translation } from '../../i18n';
import type { live as english } from '../en/live';

export const live: Translation<typeof english> = {};

import type { Translation } from '../../i18n';
import type { stats as english } from '../en/stats';

export const stats: Translation<typeof english> = {};

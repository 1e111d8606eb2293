import type { Translation } from '../../i18n';
import type { schedule as english } from '../en/schedule';

export const schedule: Translation<typeof english> = {};

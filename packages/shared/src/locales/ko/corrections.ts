import type { Translation } from '../../i18n';
import type { corrections as english } from '../en/corrections';

export const corrections: Translation<typeof english> = {};

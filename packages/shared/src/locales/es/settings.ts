import type { Translation } from '../../i18n';
import type { settings as english } from '../en/settings';

export const settings: Translation<typeof english> = {};

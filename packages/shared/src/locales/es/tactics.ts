import type { Translation } from '../../i18n';
import type { tactics as english } from '../en/tactics';

export const tactics: Translation<typeof english> = {};

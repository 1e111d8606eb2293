import type { Translation } from '../../i18n';
import type { data as english } from '../en/data';

export const data: Translation<typeof english> = {};

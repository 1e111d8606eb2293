import type { Translation } from '../../i18n';
import type { uniform as english } from '../en/uniform';

export const uniform: Translation<typeof english> = {};

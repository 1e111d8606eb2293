import type { Translation } from '../../i18n';
import type { common as english } from '../en/common';

export const common: Translation<typeof english> = {};

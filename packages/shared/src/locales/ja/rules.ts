import type { Translation } from '../../i18n';
import type { rules as english } from '../en/rules';

export const rules: Translation<typeof english> = {};

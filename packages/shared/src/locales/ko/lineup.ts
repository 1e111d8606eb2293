import type { Translation } from '../../i18n';
import type { lineup as english } from '../en/lineup';

export const lineup: Translation<typeof english> = {};

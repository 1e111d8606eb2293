import type { Translation } from '../../i18n';
import type { innings as english } from '../en/innings';

export const innings: Translation<typeof english> = {};

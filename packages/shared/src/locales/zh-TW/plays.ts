import type { Translation } from '../../i18n';
import type { plays as english } from '../en/plays';

export const plays: Translation<typeof english> = {};

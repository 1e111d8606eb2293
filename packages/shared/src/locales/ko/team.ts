import type { Translation } from '../../i18n';
import type { team as english } from '../en/team';

export const team: Translation<typeof english> = {};

import type { Translation } from '../../i18n';
import type { share as english } from '../en/share';

export const share: Translation<typeof english> = {};

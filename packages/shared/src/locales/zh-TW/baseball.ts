import type { Translation } from '../../i18n';
import type { baseball as english } from '../en/baseball';

export const baseball: Translation<typeof english> = {};

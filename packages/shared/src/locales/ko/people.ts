import type { Translation } from '../../i18n';
import type { people as english } from '../en/people';

export const people: Translation<typeof english> = {};

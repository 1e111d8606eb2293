import type { Translation } from '../../i18n';
import type { onboarding as english } from '../en/onboarding';

export const onboarding: Translation<typeof english> = {};

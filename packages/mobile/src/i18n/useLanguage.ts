import { matchLanguage, type Language } from '@rosinbook/shared/i18n';
import { useTranslation } from 'react-i18next';

export const useLanguage = (): Language => matchLanguage([useTranslation().i18n.language]);

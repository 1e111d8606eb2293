import type { Language, Translation } from '../i18n';
import { en } from './en';
import { es } from './es';
import { ja } from './ja';
import { ko } from './ko';
import { zhTW } from './zh-TW';

export const APP_TEXTS: Record<Language, Translation<typeof en>> = { en, ko, es, ja, 'zh-TW': zhTW };

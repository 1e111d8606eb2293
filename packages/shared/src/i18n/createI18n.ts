import { createInstance, type i18n, type ParseKeys, type ResourceKey, type TFunction } from 'i18next';
import type { en } from '../locales/en';
import type { Language } from './languages';

declare module 'i18next' {
    interface CustomTypeOptions {
        resources: { translation: typeof en };
    }
}

export type Translate = TFunction;
export type TextKey = ParseKeys;

export function createI18n(language: Language, texts: Partial<Record<Language, ResourceKey>>): i18n {
    const instance = createInstance();
    void instance.init({
        lng: language,
        fallbackLng: 'en',
        resources: Object.fromEntries(Object.entries(texts).map(([code, translation]) => [code, { translation }])),
        initAsync: false,
        // React draws every string as text; escaping here would show "O&#39;Neil".
        interpolation: { escapeValue: false },
    });
    return instance;
}

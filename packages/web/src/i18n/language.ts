import { createI18n, matchLanguage, type Language } from '@rosinbook/shared/i18n';
import type { i18n as I18n, ResourceKey } from 'i18next';

const STORAGE_KEY = 'rosinbook.language';

const TEXTS: Record<Language, () => Promise<{ page: ResourceKey }>> = {
    en: () => import('@rosinbook/shared/locales/en/page'),
    ko: () => import('@rosinbook/shared/locales/ko/page'),
    es: () => import('@rosinbook/shared/locales/es/page'),
    ja: () => import('@rosinbook/shared/locales/ja/page'),
    'zh-TW': () => import('@rosinbook/shared/locales/zh-TW/page'),
};

/** A browser that blocks cookies throws at any touch of storage. The choice then lasts for this visit. */
function withStorage<Result>(action: (storage: Storage) => Result): Result | undefined {
    try {
        return action(localStorage);
    } catch {
        return undefined;
    }
}

export async function startI18n(): Promise<I18n> {
    const chosen = withStorage((storage) => storage.getItem(STORAGE_KEY));
    const language = matchLanguage(chosen ? [chosen] : navigator.languages);
    const { page } = await TEXTS[language]();
    document.documentElement.lang = language;
    return createI18n(language, { [language]: page });
}

export async function switchLanguage(i18n: I18n, language: Language): Promise<void> {
    withStorage((storage) => storage.setItem(STORAGE_KEY, language));
    const { page } = await TEXTS[language]();
    await i18n.addResourceBundle(language, 'translation', page).changeLanguage(language);
    document.documentElement.lang = language;
}

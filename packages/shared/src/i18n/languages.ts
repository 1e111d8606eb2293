export const LANGUAGES = ['en', 'ko', 'es', 'ja', 'zh-TW'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Each in its own script, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
    en: 'English',
    ko: '한국어',
    es: 'Español',
    ja: '日本語',
    'zh-TW': '繁體中文',
};

function languageOf(tag: string): Language | undefined {
    const [base, ...rest] = tag.toLowerCase().split(/[-_]/);
    if (base !== 'zh') return LANGUAGES.find((language) => language === base);
    const traditional = !rest.includes('hans') && rest.some((part) => ['hant', 'tw', 'hk', 'mo'].includes(part));
    return traditional ? 'zh-TW' : undefined;
}

/** The first of a device's preferred language tags that Rosinbook speaks, or English. */
export function matchLanguage(tags: readonly string[]): Language {
    return tags.map(languageOf).find((language) => language !== undefined) ?? 'en';
}

import { createI18n, type Language, type Translate } from '@rosinbook/shared/i18n';
import { APP_TEXTS } from '@rosinbook/shared/locales';

const i18n = createI18n('en', APP_TEXTS);

export const textsIn = (language: Language): Translate => i18n.getFixedT(language);

/** A template whose values stay text, in an element or a quoted attribute. */
export function escapedHtml(parts: TemplateStringsArray, ...values: string[]): string {
    return String.raw({ raw: parts }, ...values.map((value) => value.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)));
}

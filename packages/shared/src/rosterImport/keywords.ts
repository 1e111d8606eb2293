import { APP_TEXTS } from '../locales';

/** Normalizes `text` for comparison: removes case, accents, character width, whitespace and punctuation other than "#". */
export function toKeyword(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}#]/gu, '')
        .normalize('NFC');
}

/** Splits each of `lists` at commas and normalizes the items, in order. */
export function toKeywords(...lists: string[]): string[] {
    return lists.flatMap((list) => list.split(',')).map(toKeyword);
}

/** Returns the text that `selectText` selects, in every language of the app. */
export function getTranslations(selectText: (texts: (typeof APP_TEXTS)['en']) => string): string[] {
    return Object.values(APP_TEXTS).map(selectText);
}

import { APP_TEXTS } from '../locales';

/** What is left of a word without case, accents, width, spaces or punctuation. */
export const wordKey = (text: string): string =>
    text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}#]/gu, '')
        .normalize('NFC');

/** The keys of a comma-separated list, in order. */
export const wordKeys = (...lists: string[]): string[] => lists.flatMap((list) => list.split(',')).map(wordKey);

/** One of the app's own texts, in every language. */
export const appWords = (pick: (texts: (typeof APP_TEXTS)['en']) => string): string[] => Object.values(APP_TEXTS).map(pick);

/** Letters, without the digits and signs of a title, date or address. */
export const looksLikeName = (text: string): boolean => /\p{L}/u.test(text) && !/[\d@:#=!?/]/.test(text.normalize('NFKC'));

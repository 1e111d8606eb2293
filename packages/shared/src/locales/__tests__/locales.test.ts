import { APP_TEXTS } from '..';
import { LANGUAGES } from '../../i18n';

const flatten = (texts, prefix = '') =>
    Object.entries(texts).flatMap(([key, value]) =>
        typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`)
    );
const placeholders = (text) => [...new Set(text.match(/{{\w+/g))].sort();
// Languages differ in which plural forms they have; all have `_other`.
const withoutPluralForms = (texts) => flatten(texts).filter(([key]) => !/_(zero|one|two|few|many)$/.test(key));
const shapeOf = (language) =>
    Object.fromEntries(withoutPluralForms(APP_TEXTS[language]).map(([key, text]) => [key, placeholders(text)]));

test.each(LANGUAGES.slice(1))('%s has the keys and placeholders of English', (language) => {
    expect(shapeOf(language)).toEqual(shapeOf('en'));
});

test('Spanish has a singular wherever English does', () => {
    const singulars = (language) =>
        flatten(APP_TEXTS[language])
            .map(([key]) => key)
            .filter((key) => /(?<!_ordinal)_one$/.test(key));
    expect(singulars('es')).toEqual(expect.arrayContaining(singulars('en')));
});

test.each(LANGUAGES.slice(1))('%s has no English phrase left in it', (language) => {
    const english = Object.fromEntries(flatten(APP_TEXTS.en));
    const isPhrase = (text) => /[a-z]{2,} [a-z]{2,}/i.test(text.replace(/{{.*?}}/g, '|'));
    expect(flatten(APP_TEXTS[language]).filter(([key, text]) => text === english[key] && isPhrase(text))).toEqual([]);
});

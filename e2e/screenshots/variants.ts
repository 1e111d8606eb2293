import { LANGUAGES } from '@rosinbook/shared/i18n';
import type { Variant } from '../scenes/scene';

const SIZES: Variant['size'][] = ['tiny', 'phone', 'tablet', 'desktop'];
const THEMES: Variant['theme'][] = ['light', 'dark'];

/** Each size in both themes, and each language on a phone. */
const DEFAULT_VARIANT_NAMES = [
    'tiny-light-es',
    'tiny-dark-ja',
    'phone-light-en',
    'phone-light-zh-TW',
    'phone-dark-ko',
    'tablet-light-ko',
    'tablet-dark-es',
    'desktop-light-ja',
    'desktop-dark-en',
];

export const getVariantName = ({ size, theme, language }: Variant) => `${size}-${theme}-${language}`;

/** The variants whose name matches the regular expression `pattern`. */
export function selectVariants(pattern = DEFAULT_VARIANT_NAMES.join('|')): Variant[] {
    const variants = SIZES.flatMap((size) => THEMES.flatMap((theme) => LANGUAGES.map((language) => ({ size, theme, language }))));
    const selected = variants.filter((variant) => new RegExp(pattern).test(getVariantName(variant)));
    if (selected.length === 0) throw new Error(`VARIANTS="${pattern}" matches no variant name, such as "phone-light-en".`);
    return selected;
}

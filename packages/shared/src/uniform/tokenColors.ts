import { brand, isReadable, mostReadable } from '../theme';
import type { Uniform } from './uniform';

export interface TokenColors {
    fill: string;
    text: string;
}

/** A player token's colours: the uniform's own number colour unless it would not read. */
export function tokenColors({ primary, numberColor }: Uniform): TokenColors {
    return {
        fill: primary,
        text: isReadable(numberColor, primary) ? numberColor : mostReadable(primary, [brand.white, brand.black]),
    };
}

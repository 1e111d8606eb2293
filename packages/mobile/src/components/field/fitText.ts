import { isCjkName } from '@rosinbook/shared/roster';

const CONDENSED_LETTER_WIDTH = 0.44;

/** The font size at which a line in the condensed face about fits a width. A browser has no `adjustsFontSizeToFit`. */
export function fitText(text: string, width: number, smallest: number, largest: number): number {
    const ems = Array.from(text).reduce((sum, letter) => sum + (isCjkName(letter) ? 1 : CONDENSED_LETTER_WIDTH), 0);
    return Math.min(largest, Math.max(smallest, width / ems));
}

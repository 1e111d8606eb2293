import { textEms } from '../../styles/textWidth';

const CONDENSED_LETTER_WIDTH = 0.44;

/** The font size at which a line in the condensed face about fits a width. A browser has no `adjustsFontSizeToFit`. */
export function fitText(text: string, width: number, smallest: number, largest: number): number {
    return Math.min(largest, Math.max(smallest, width / textEms(text, CONDENSED_LETTER_WIDTH)));
}

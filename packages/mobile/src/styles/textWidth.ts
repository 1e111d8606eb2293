import { isCjkName } from '@rosinbook/shared/roster';

const LATIN_EM = 0.5;

/** A generous guess at a label's width, in ems. Measuring would cost a second layout on every tap. */
export const textEms = (text: string, letterEms = LATIN_EM): number =>
    Array.from(text).reduce((ems, letter) => ems + (isCjkName(letter) ? 1 : letterEms), 0);

/** The width that a label needs when it may take two lines. */
export function twoLineEms(text: string): number {
    const joint = isCjkName(text) && !text.includes(' ') && text.length > 5 ? '' : ' ';
    const parts = text.split(joint);
    const widerLine = (at: number): number =>
        Math.max(textEms(parts.slice(0, at).join(joint)), textEms(parts.slice(at).join(joint)));
    return Math.min(...parts.map((_, at) => widerLine(at)));
}

import { brand, isReadable, mostReadable } from '../theme';
import type { JerseyPattern, Uniform } from './uniform';

const TWO_TONE_PATTERNS: readonly JerseyPattern[] = ['vStripes', 'hStripe', 'sash'];

/** The edge that names and numbers need when they would not read on the cloth behind them. The trim's colour, if that will do. */
export function letteringOutline({ pattern, primary, secondary, numberColor }: Uniform): string | undefined {
    const grounds = TWO_TONE_PATTERNS.includes(pattern) ? [primary, secondary] : [primary];
    const setsOffNumber = (color: string): boolean => isReadable(numberColor, color);
    if (grounds.every(setsOffNumber)) return undefined;
    const trimWillDo = !grounds.includes(secondary) && setsOffNumber(secondary);
    return trimWillDo ? secondary : mostReadable(numberColor, [brand.white, brand.black]);
}

export interface LetteringArea {
    width: number;
    /** The largest type for one line, for two lines, and so on. */
    sizes: readonly [number, ...number[]];
}

interface Lettering {
    lines: string[];
    size: number;
}

/** In ems of Barlow Condensed Bold, rounded up, since SVG text cannot be measured before it is drawn. Other scripts take a full em. */
const LETTER_WIDTHS: readonly [RegExp, number][] = [
    [/[I1 .,'’]/, 0.3],
    [/[MWÆŒ&@%#]/, 0.72],
    [/[ -\u024f]/, 0.5],
];
const LONGEST_UNBROKEN_EMS = 8;
/** A character with any long-vowel marks and small kana after it, which may not start a line. */
const SYLLABLE = /.[ーァィゥェォッャュョぁぃぅぇぉっゃゅょ]*/gu;

const letterWidth = (letter: string): number => LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 1;
const widthOf = (text: string): number => Array.from(text).reduce((sum, letter) => sum + letterWidth(letter), 0);

function wrapEvenly(text: string, lineCount: number): string[] {
    const pieces = text
        .split(/( |[^ -]*-)/)
        .flatMap((word) => (widthOf(word) > LONGEST_UNBROKEN_EMS ? (word.match(SYLLABLE) ?? []) : [word]));
    const share = widthOf(text) / lineCount;
    const lines: string[] = [];
    let used = 0;
    for (const piece of pieces) {
        const line = Math.floor((used + widthOf(piece) / 2) / share);
        lines[line] = (lines[line] ?? '') + piece;
        used += widthOf(piece);
    }
    return lines.map((line) => line.trim()).filter(Boolean);
}

/** A name in capitals, on as many lines as let it be largest. */
export function fitLettering(name: string, { width, sizes }: LetteringArea): Lettering {
    const text = name.normalize().trim().replace(/\s+/g, ' ').toUpperCase();
    return sizes
        .map((largest, index) => {
            const lines = wrapEvenly(text, index + 1);
            return { lines, size: Math.min(largest, ...lines.map((line) => width / widthOf(line))) };
        })
        .reduce((best, candidate) => (candidate.size > best.size ? candidate : best));
}

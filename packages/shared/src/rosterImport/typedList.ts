import { isPositionList } from './cells';
import type { Columns } from './headings';

export const TYPED_COLUMNS: Columns = { number: 0, name: 1, positions: 2 };

const MAX_LINE_LENGTH = 200;
const MARK = String.raw`(?:[#＃]\s?|\bno\.?\s?|nº\s?)?`;
const DIGITS = String.raw`([\d０-９]{1,3})[번番號]?`;
const GAP = String.raw`[\s.,;:()\-–—．，、：（）]`;
const CJK = String.raw`[\u3040-\u9fff\uac00-\ud7af]`;
const NUMBER_FIRST = new RegExp(`^[(（]?${MARK}${DIGITS}(?:${GAP}+|(?=${CJK}))(.*)$`, 'i');
const NUMBER_LAST = new RegExp(`^(.*?(?:${CJK}|(?=${GAP}|#)))${GAP}*?${MARK}${DIGITS}[)）]?$`, 'i');

const trimmed = (text: string): string => text.replace(/^[\s,;\-–—*•・]+|[\s,;\-–—，、]+$/g, '');

/** Splits off the longest ending that is all positions. The C of "Sam C" is an initial. */
function splitPositions(text: string): [rest: string, positions: string] {
    for (const { index } of text.matchAll(/[\s,(（]/g)) {
        const [rest, ending] = [text.slice(0, index), text.slice(index)];
        const isInitial = /^ [CP]\.$/i.test(ending) || (/^ .$/.test(ending) && !/[\s,]/.test(rest));
        if (!isInitial && !/(?:^|\W)\d+\b/.test(ending.normalize('NFKC').replace(/\d루/g, '')) && isPositionList(ending))
            return [trimmed(rest), ending];
    }
    return [text, ''];
}

/** A line as typed in a chat, such as "#7 Ana Diaz" or "Wei Chen 13 (3B)", as cells in the order of `TYPED_COLUMNS`. */
export function typedCells(line: string): string[] {
    if (line.length > MAX_LINE_LENGTH) return ['', line];
    const [, first = '', afterFirst = trimmed(line)] = NUMBER_FIRST.exec(trimmed(line)) ?? [];
    const [beforePositions, positions] = splitPositions(afterFirst);
    // With both, as in "1. Ana Diaz #7", the first only counts the lines.
    const [, name = beforePositions, last] = NUMBER_LAST.exec(beforePositions) ?? [];
    const [, second, bareName = name] = NUMBER_FIRST.exec(name) ?? [];
    return [last ?? second ?? first, trimmed(bareName), positions.trim()];
}

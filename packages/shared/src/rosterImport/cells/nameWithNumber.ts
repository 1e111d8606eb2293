/** Bounds the backtracking of the patterns below. */
const MAX_TEXT_LENGTH = 200;

const NUMBER = String.raw`(?:[#＃]\s?|\bno\.?\s?|nº\s?)?([\d０-９]{1,3})[번番號]?`;
const SEPARATOR = String.raw`[\s.,;:()\-–—．，、：（）]`;
const CJK_CHARACTER = String.raw`[\u3040-\u9fff\uac00-\ud7af]`;
const LEADING_NUMBER = new RegExp(`^[(（]?${NUMBER}(?:${SEPARATOR}+|(?=${CJK_CHARACTER}))(.*)$`, 'i');
const TRAILING_NUMBER = new RegExp(`^(.*?(?:${CJK_CHARACTER}|(?=${SEPARATOR}|#)))${SEPARATOR}*?${NUMBER}[)）]?$`, 'i');

interface NumberAndRemainder {
    number?: string;
    remainder: string;
}

export function splitLeadingNumber(text: string): NumberAndRemainder {
    const [, number, remainder = text] = LEADING_NUMBER.exec(text) ?? [];
    return { number, remainder };
}

/** Splits the jersey number from a `text` such as "#7 Ana Diaz" or "Ana Diaz (7)". */
export function splitNumberFromName(text: string): NumberAndRemainder {
    if (text.length > MAX_TEXT_LENGTH) return { remainder: text };
    const [, remainder, number] = TRAILING_NUMBER.exec(text) ?? [];
    return remainder === undefined ? splitLeadingNumber(text) : { number, remainder };
}

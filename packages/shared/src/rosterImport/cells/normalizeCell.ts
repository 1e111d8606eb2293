const ZERO_WIDTH_CHARACTERS = /[\u200b\u200e\u200f\u2060\ufeff]/g;
const WHITESPACE_AND_CONTROL_CHARACTERS = /[\s\p{Cc}]+/gu;
/** The apostrophe that the CSV export adds to a cell such as "=1+1". */
const FORMULA_ESCAPE = /^'(?='*[=+\-@＝＋－＠])/;

export function normalizeCell(cell: string): string {
    return cell
        .normalize('NFC')
        .replace(ZERO_WIDTH_CHARACTERS, '')
        .replace(WHITESPACE_AND_CONTROL_CHARACTERS, ' ')
        .trim()
        .replace(FORMULA_ESCAPE, '');
}

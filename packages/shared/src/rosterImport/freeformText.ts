import { isNameLike } from './cells/names';
import { normalizeCell } from './cells/normalizeCell';
import { isPositionList } from './cells/positions';
import { mapColumnsByHeader } from './columns/mapColumnsByHeader';
import { HEADER_SEARCH_ROW_COUNT, MAX_PARSED_ROW_COUNT } from './limits';
import { getCell, hasNameColumn, type ColumnMap, type RosterTable } from './rosterTable';

const COLUMN_MAP: ColumnMap = { number: 0, name: 1, positions: 2 };
/** Bounds the backtracking of the patterns below. */
const MAX_LINE_LENGTH = 200;

const NUMBER = String.raw`(?:[#＃]\s?|\bno\.?\s?|nº\s?)?([\d０-９]{1,3})[번番號]?`;
const SEPARATOR = String.raw`[\s.,;:()\-–—．，、：（）]`;
const CJK_CHARACTER = String.raw`[\u3040-\u9fff\uac00-\ud7af]`;
const LEADING_NUMBER = new RegExp(`^[(（]?${NUMBER}(?:${SEPARATOR}+|(?=${CJK_CHARACTER}))(.*)$`, 'i');
const TRAILING_NUMBER = new RegExp(`^(.*?(?:${CJK_CHARACTER}|(?=${SEPARATOR}|#)))${SEPARATOR}*?${NUMBER}[)）]?$`, 'i');
/** A comma between players, but not the one in "Al Poe, Jr.". */
const INLINE_SEPARATOR = /[,;，、](?! ?[JS]r\b)/;

const trimPunctuation = (text: string): string => text.replace(/^[\s,;\-–—*•・]+|[\s,;\-–—，、]+$/g, '');
const stripCsvQuotes = (line: string): string => line.replace(/^"(.*)"[,;]*$/, '$1');
const hasSeveralDelimiters = (text: string): boolean => text.split(/[,;|]/, 3).length === 3;

function splitLeadingNumber(text: string): { number?: string; remainder: string } {
    const [, number, remainder = text] = LEADING_NUMBER.exec(text) ?? [];
    return { number, remainder };
}

function splitTrailingNumber(text: string): { number?: string; remainder: string } {
    const [, remainder = text, number] = TRAILING_NUMBER.exec(text) ?? [];
    return { number, remainder };
}

/** Splits off the longest suffix of `text` that is a list of positions. */
function splitTrailingPositions(text: string): { positions: string; remainder: string } {
    for (const { index } of text.matchAll(/[\s,(（]/g)) {
        const prefix = text.slice(0, index);
        const suffix = text.slice(index);
        // The "C" of "Sam C" is an initial, and the "4" of "Sam 4 SS" is a jersey number.
        const isInitial = /^ [CP]\.$/i.test(suffix) || (/^ .$/.test(suffix) && !/[\s,]/.test(prefix));
        const hasJerseyNumber = /\b\d+\b(?!루)/.test(suffix.normalize('NFKC'));
        if (!isInitial && !hasJerseyNumber && isPositionList(suffix)) {
            return { positions: suffix.trim(), remainder: trimPunctuation(prefix) };
        }
    }
    return { positions: '', remainder: text };
}

/** Parses a `line` such as "#7 Ana Diaz" or "Wei Chen 13 (3B)" into the cells of `COLUMN_MAP`. */
function parseLine(line: string): string[] {
    if (line.length > MAX_LINE_LENGTH) return ['', line];
    const leading = splitLeadingNumber(trimPunctuation(stripCsvQuotes(line)));
    const { positions, remainder } = splitTrailingPositions(leading.remainder);
    const trailing = splitTrailingNumber(remainder);
    const secondLeading = splitLeadingNumber(trailing.remainder);
    // In "1. Ana Diaz #7" and "1. #7 Ana Diaz", the leading number is a list index.
    const number = trailing.number ?? secondLeading.number ?? leading.number ?? '';
    return [number, trimPunctuation(secondLeading.remainder), positions];
}

/** Parses one player per line, or one comma-separated line. Returns undefined if fewer than half of the lines hold a name. */
export function parseFreeformText(text: string): RosterTable | undefined {
    const isInlineList = !text.includes('\n') && !/[,;]{2}/.test(text);
    const lines = text
        .split(isInlineList ? INLINE_SEPARATOR : '\n', MAX_PARSED_ROW_COUNT)
        .map(normalizeCell)
        .filter(Boolean);
    const headerIndex = lines.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex((line) => hasNameColumn(mapColumnsByHeader([line])));
    const titleRows = lines.slice(0, headerIndex + 1).map((line) => [line]);
    const rows = lines.slice(headerIndex + 1).map(parseLine);

    const names = rows.map((row) => getCell(row, COLUMN_MAP.name));
    const nameCount = names.filter((name) => isNameLike(name) && !hasSeveralDelimiters(name)).length;
    if (nameCount === 0 || nameCount < rows.length / 2) return undefined;
    return { titleRows, headers: [], rows, columnMap: COLUMN_MAP };
}

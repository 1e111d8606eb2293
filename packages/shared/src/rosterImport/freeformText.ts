import { isNameLike } from './cells/names';
import { splitLeadingNumber, splitNumberFromName } from './cells/nameWithNumber';
import { normalizeCell } from './cells/normalizeCell';
import { isPositionList } from './cells/positions';
import { mapColumnsByHeader } from './columns/mapColumnsByHeader';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_PARSED_ROW_COUNT } from './limits';
import { countMappedColumns, getCell, hasNameColumn, type ColumnMap, type RosterTable } from './rosterTable';

const COLUMN_MAP: ColumnMap = { number: 0, name: 1, positions: 2 };
/** A longer line is not parsed, which bounds the parsing time. */
const MAX_LINE_LENGTH = 200;
/** The timestamp and sender that a chat app adds to a copied message. */
const CHAT_PREFIX = /^\[.*?\] (?:\[.*?\]|.*?:) /;
/** "SS Ana Diaz" or "P - Ana Diaz". A single letter without a separator is an initial. */
const LEADING_POSITION = /^([123]B|SS|[LCR]F|DH|[PC](?= ?[-–:] ))[\s:\-–]+(.*)$/;
/** A comma between players, but not the one in "Al Poe, Jr.". */
const INLINE_SEPARATOR = /[,;，、](?! ?[JS]r\b)/;

const trimPunctuation = (text: string): string => text.replace(/^[\s,;\-–—*•・\p{So}\ufe0f]+|[\s,;\-–—，、]+$/gu, '');
const stripCsvQuotes = (line: string): string => line.replace(/^"(.*)"[,;]*$/, '$1');
const hasSeveralDelimiters = (text: string): boolean => text.split(/[,;|]/, 3).length === 3;

/** Splits off a leading position code, or else the longest suffix of `text` that is a list of positions. */
function splitPositions(text: string): { positions: string; remainder: string } {
    const [, leadingPosition, remainder = ''] = LEADING_POSITION.exec(text) ?? [];
    if (leadingPosition) return { positions: leadingPosition, remainder };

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
    const leading = splitLeadingNumber(trimPunctuation(stripCsvQuotes(line).replace(CHAT_PREFIX, '')));
    const { positions, remainder } = splitPositions(leading.remainder);
    const { number, remainder: name } = splitNumberFromName(remainder);
    // In "1. Ana Diaz #7" and "1. #7 Ana Diaz", the leading number is a list index.
    return [number ?? leading.number ?? '', trimPunctuation(name), positions];
}

/** Matches "Players:", and headers that are aligned with spaces. */
function isHeaderLine(line: string): boolean {
    const columnMap = mapColumnsByHeader(line.split(' ', MAX_COLUMN_COUNT));
    const isAlignedHeaderRow = hasNameColumn(columnMap) && countMappedColumns(columnMap) >= 2 && !/\d/.test(line);
    return isAlignedHeaderRow || hasNameColumn(mapColumnsByHeader([line]));
}

/** Parses one player per line, or one comma-separated line. Returns undefined if fewer than half of the lines hold a name. */
export function parseFreeformText(text: string): RosterTable | undefined {
    const isInlineList = !text.includes('\n') && !/[,;]{2}/.test(text);
    const lines = text
        .split(isInlineList ? INLINE_SEPARATOR : '\n', MAX_PARSED_ROW_COUNT)
        .map(normalizeCell)
        .filter(Boolean);
    const headerIndex = lines.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex(isHeaderLine);
    const titleRows = lines.slice(0, headerIndex + 1).map((line) => [line]);
    const rows = lines.slice(headerIndex + 1).map(parseLine);

    const names = rows.map((row) => getCell(row, COLUMN_MAP.name));
    const nameCount = names.filter((name) => isNameLike(name) && !hasSeveralDelimiters(name)).length;
    if (nameCount === 0 || nameCount < rows.length / 2) return undefined;
    return { titleRows, headers: [], rows, columnMap: COLUMN_MAP };
}

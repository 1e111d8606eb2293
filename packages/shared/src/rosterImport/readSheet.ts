import Papa from 'papaparse';
import { decodeText } from '../text';
import { isPositionList } from './cells';
import { columnsByContent, columnsWhere } from './guessColumns';
import { columnsByHeading, hasNameColumn, type Columns } from './headings';
import { TYPED_COLUMNS, typedCells } from './typedList';
import { looksLikeName } from './words';

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
const MAX_ROWS = 500;
const MAX_COLUMNS = 500;
/** How far down the headings may stand. */
const TITLE_ROWS = 20;
const DELIMITERS = ['\t', ';', ',', '，', '|'];

export type ImportRefusal = 'tooLarge' | 'tooManyRows' | 'encoding' | 'empty' | 'openQuote' | 'notARoster';

export interface RosterSheet {
    /** Empty when the table has none. */
    headings: string[];
    /** The rows above the headings. */
    titles: string[][];
    rows: string[][];
    columns: Columns;
}

/** Also takes off the apostrophe that keeps "=1+1" text in a spreadsheet. */
const tidy = (cell: string): string =>
    cell
        .normalize('NFC')
        .replace(/[\u200b\u200e\u200f\u2060\ufeff]/g, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .replace(/^'(?='*[=+\-@＝＋－＠])/, '');

const filled = (row: string[]): number => row.filter(Boolean).length;
const countOf = (columns: Columns): number => Object.values(columns).filter((index) => index !== undefined).length;

interface Table {
    rows: string[][];
    hasOpenQuote: boolean;
}

function tableOf(text: string, delimiter: string): Table {
    // People type a space around a quoted cell, which would hide its quotes from the parser.
    const snug = text.replace(new RegExp(`(^|[${delimiter}]) {1,9}(?=")|(") {1,9}(?=[${delimiter}])`, 'gm'), '$1$2');
    const { data, errors } = Papa.parse<string[]>(snug, { delimiter, newline: '\n', preview: MAX_ROWS + TITLE_ROWS + 1 });
    return {
        rows: data.map((row) => row.slice(0, MAX_COLUMNS).map(tidy)).filter(filled),
        hasOpenQuote: errors.some(({ type }) => type === 'Quotes'),
    };
}

function sheetWithHeadings(table: string[][]): RosterSheet | undefined {
    const guesses = table.slice(0, TITLE_ROWS).map(columnsByHeading);
    const counts = guesses.map(countOf);
    const index = counts.indexOf(Math.max(...counts));
    const [headings, named, rows] = [table[index] ?? [], guesses[index] ?? {}, table.slice(index + 1)];
    if (filled(headings) < 2 || (countOf(named) < 2 && !hasNameColumn(named))) return undefined;

    const columns = hasNameColumn(named) ? named : { ...named, name: columnsByContent(rows).name };
    const rolesArePositions = columnsWhere(rows, (cell) => cell.length > 1 && isPositionList(cell)).some(
        (column) => column === named.role
    );
    return {
        headings,
        titles: table.slice(0, index),
        rows,
        columns: rolesArePositions ? { positions: named.role, ...columns, role: undefined } : columns,
    };
}

function sheetWithoutHeadings(table: string[][]): RosterSheet | undefined {
    const wide = table.filter((row) => filled(row) > 1);
    if (wide.length <= table.length / 2) return undefined;
    const columns = columnsByContent(wide);
    const start = table.findIndex((row) => filled(row) > 1 && !/\p{L}{2}/u.test(row[columns.number ?? -1] ?? ''));
    return { headings: [], titles: table.slice(0, Math.max(start, 0)), rows: table.slice(Math.max(start, 0)), columns };
}

function typedSheet(text: string): RosterSheet | undefined {
    const isRunOn = !/\n|[,;]{2}/.test(text);
    const lines = text
        .split(isRunOn ? /[,;，、](?! ?[JS]r\b)/ : '\n', MAX_ROWS + TITLE_ROWS + 1)
        .map(tidy)
        .filter(Boolean);
    const start = 1 + lines.slice(0, TITLE_ROWS).findIndex((line) => hasNameColumn(columnsByHeading([line])));
    const rows = lines.slice(start).map((line) => typedCells(line.replace(/^"(.*)"[,;]*$/, '$1')));
    const names = rows.filter(([, name = '']) => looksLikeName(name) && !/[,;|].*[,;|]/.test(name));
    const titles = lines.slice(0, start).map((line) => [line]);
    return names.length >= Math.max(1, rows.length / 2) ? { headings: [], titles, rows, columns: TYPED_COLUMNS } : undefined;
}

/** Finds the table or list in a text, and guesses its columns. The delimiter that explains the most columns wins. */
export function readRosterText(text: string): RosterSheet | ImportRefusal {
    if (text.length > MAX_IMPORT_BYTES) return 'tooLarge';
    if (/[\0\ufffd]/.test(text)) return 'encoding';
    const content = text
        .split(/\r\n?|\n/)
        .filter((line) => /[^\s,;|]/.test(line) && !/^\s*"?sep=/i.test(line))
        .join('\n');
    if (!content) return 'empty';

    const tables = DELIMITERS.filter((delimiter) => content.includes(delimiter)).map((delimiter) => tableOf(content, delimiter));
    const bestOf = (read: (rows: string[][]) => RosterSheet | undefined): (Table & { sheet: RosterSheet }) | undefined =>
        tables
            .flatMap((table) => {
                const sheet = read(table.rows);
                return sheet && hasNameColumn(sheet.columns) ? [{ ...table, sheet }] : [];
            })
            .sort((one, other) => countOf(other.sheet.columns) - countOf(one.sheet.columns))[0];

    const best = bestOf(sheetWithHeadings) ?? bestOf(sheetWithoutHeadings);
    if (best?.hasOpenQuote) return 'openQuote';
    const hasHeadings = tables.some(({ rows }) => sheetWithHeadings(rows));
    const sheet = best?.sheet ?? (hasHeadings ? undefined : typedSheet(content));
    if (!sheet) return 'notARoster';
    if (sheet.rows.length > MAX_ROWS) return 'tooManyRows';
    return sheet.rows.length > 0 ? sheet : 'empty';
}

export function readRosterFile(bytes: Uint8Array): RosterSheet | ImportRefusal {
    if (bytes.length > MAX_IMPORT_BYTES) return 'tooLarge';
    const text = decodeText(bytes);
    return text === undefined ? 'encoding' : readRosterText(text);
}

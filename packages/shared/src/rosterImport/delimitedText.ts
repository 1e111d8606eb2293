import Papa from 'papaparse';
import { isNameSuffix } from './cells/names';
import { normalizeCell } from './cells/normalizeCell';
import { isPositionList } from './cells/positions';
import { findColumns, mapColumnsByContent } from './columns/mapColumnsByContent';
import { mapColumnsByHeader } from './columns/mapColumnsByHeader';
import { HEADER_SEARCH_ROW_COUNT, MAX_COLUMN_COUNT, MAX_PARSED_ROW_COUNT } from './limits';
import { countMappedColumns, getCell, hasNameColumn, type ColumnMap, type RosterTable } from './rosterTable';

const DELIMITERS = ['\t', ';', ',', '，', '|'];

interface TableCandidate {
    table: RosterTable;
    hasUnmatchedQuote: boolean;
}

const countNonEmptyCells = (row: string[]): number => row.filter(Boolean).length;

/** Papa Parse treats a quote as text unless it is adjacent to `delimiter`. */
function trimAroundQuotes(text: string, delimiter: string): string {
    return text
        .replace(new RegExp(`(^|[${delimiter}]) {1,9}"`, 'gm'), '$1"')
        .replace(new RegExp(`" {1,9}([${delimiter}])`, 'g'), '"$1');
}

/** A "Role" column can hold positions. Single letters do not count, because "P" and "C" also mean player and coach. */
function remapRoleColumn(columnMap: ColumnMap, rows: string[][]): ColumnMap {
    const { role, ...otherColumns } = columnMap;
    const positionColumns = findColumns(rows, (cell) => cell.length > 1 && isPositionList(cell));
    return role !== undefined && positionColumns.includes(role) ? { positions: role, ...otherColumns } : columnMap;
}

/** Joins the cells that an unquoted comma split, as in `Eli Brooks, Jr.` or `SS, 2B`, until `row` has `columnCount` cells. */
function joinSplitCells(row: string[], columnCount: number, columnMap: ColumnMap): string[] {
    const cells: string[] = [];
    let surplusCount = row.length - columnCount;
    for (const cell of row) {
        const previousIndex = cells.length - 1;
        const isContinuation = isNameSuffix(cell) || (previousIndex === columnMap.positions && isPositionList(cell));
        if (surplusCount > 0 && previousIndex >= 0 && isContinuation) {
            cells[previousIndex] += `, ${cell}`;
            surplusCount -= 1;
        } else {
            cells.push(cell);
        }
    }
    return cells;
}

function detectTableWithHeaders(allRows: string[][]): RosterTable | undefined {
    const matchCounts = allRows.slice(0, HEADER_SEARCH_ROW_COUNT).map((row) => countMappedColumns(mapColumnsByHeader(row)));
    const headerIndex = matchCounts.indexOf(Math.max(...matchCounts));
    const headers = allRows[headerIndex] ?? [];
    const columnMap = mapColumnsByHeader(headers);
    const isHeaderRow = countNonEmptyCells(headers) >= 2 && (hasNameColumn(columnMap) || countMappedColumns(columnMap) >= 2);
    if (!isHeaderRow) return undefined;

    const rows = allRows.slice(headerIndex + 1).map((row) => joinSplitCells(row, headers.length, columnMap));
    if (!hasNameColumn(columnMap)) columnMap.name = mapColumnsByContent(rows).name;
    return { titleRows: allRows.slice(0, headerIndex), headers, rows, columnMap: remapRoleColumn(columnMap, rows) };
}

function detectTableWithoutHeaders(allRows: string[][]): RosterTable | undefined {
    const multiCellRows = allRows.filter((row) => countNonEmptyCells(row) >= 2);
    if (multiCellRows.length <= allRows.length / 2) return undefined;
    const columnMap = mapColumnsByContent(multiCellRows);
    if (!hasNameColumn(columnMap)) return undefined;

    // A word in the number column marks a header row in an unsupported language.
    const firstDataRow = multiCellRows.find((row) => !/\p{L}{2}/u.test(getCell(row, columnMap.number)));
    const startIndex = firstDataRow ? allRows.indexOf(firstDataRow) : 0;
    return { titleRows: allRows.slice(0, startIndex), headers: [], rows: allRows.slice(startIndex), columnMap };
}

function parseWithDelimiter(text: string, delimiter: string): TableCandidate | undefined {
    const options = { delimiter, newline: '\n', preview: MAX_PARSED_ROW_COUNT } as const;
    const { data, errors } = Papa.parse<string[]>(trimAroundQuotes(text, delimiter), options);
    const rows = data.map((row) => row.slice(0, MAX_COLUMN_COUNT).map(normalizeCell)).filter((row) => countNonEmptyCells(row) > 0);
    const table = detectTableWithHeaders(rows) ?? detectTableWithoutHeaders(rows);
    return table && { table, hasUnmatchedQuote: errors.some((error) => error.type === 'Quotes') };
}

/** Sorts first the table with a name column, then the one with headers, then the one with more mapped columns. */
function compareCandidates({ table: left }: TableCandidate, { table: right }: TableCandidate): number {
    return (
        Number(hasNameColumn(right.columnMap)) - Number(hasNameColumn(left.columnMap)) ||
        Number(right.headers.length > 0) - Number(left.headers.length > 0) ||
        countMappedColumns(right.columnMap) - countMappedColumns(left.columnMap)
    );
}

/** Tries each delimiter, because title rows and cells such as "SS, 2B" mislead Papa Parse's detection. */
export function parseDelimitedText(text: string): TableCandidate | undefined {
    const delimiters = DELIMITERS.filter((delimiter) => text.includes(delimiter));
    const candidates = delimiters.flatMap((delimiter) => parseWithDelimiter(text, delimiter) ?? []);
    return candidates.sort(compareCandidates)[0];
}

import type { RatingKey } from '../roster';

/** The fields whose column the user can change in the preview. */
export const MAPPABLE_FIELDS = ['number', 'name', 'lastName', 'positions', 'secondaryPositions', 'bats', 'throws', 'role'] as const;

export type MappableField = (typeof MAPPABLE_FIELDS)[number];

/** The column index of each field. Only the app's own roster export has ratings and `barredPositions`. */
export type ColumnMap = Partial<Record<MappableField | RatingKey | 'barredPositions', number>>;

export interface RosterTable {
    /** The rows above the header row. */
    titleRows: string[][];
    /** Empty if the input has no header row. */
    headers: string[];
    rows: string[][];
    columnMap: ColumnMap;
}

export function hasNameColumn({ name, lastName }: ColumnMap): boolean {
    return name !== undefined || lastName !== undefined;
}

export function countMappedColumns(columnMap: ColumnMap): number {
    return Object.values(columnMap).filter((columnIndex) => columnIndex !== undefined).length;
}

/** Returns an empty string if `columnIndex` is undefined or past the end of `row`. */
export function getCell(row: string[], columnIndex: number | undefined): string {
    return columnIndex === undefined ? '' : (row[columnIndex] ?? '');
}

export function countColumns(rows: string[][]): number {
    return Math.max(0, ...rows.map((row) => row.length));
}

/** Returns the non-empty cells of the column at `columnIndex`. */
export function getColumnValues(rows: string[][], columnIndex: number): string[] {
    return rows.map((row) => getCell(row, columnIndex)).filter(Boolean);
}

export const MAX_IMPORT_BYTES = 2 * 1024 * 1024;
export const MAX_ROW_COUNT = 500;
export const MAX_COLUMN_COUNT = 500;
/** The header row must be among this many first non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 20;
/** Parsing stops here, which is far enough to detect more than `MAX_ROW_COUNT` data rows. */
export const MAX_PARSED_ROW_COUNT = HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1;

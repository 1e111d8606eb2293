import Papa from 'papaparse';

export type CsvRow = (string | number)[];

const BYTE_ORDER_MARK = '\ufeff';

/** The mark makes Excel read UTF-8, and an apostrophe keeps a cell such as "=1+1" from running as a formula. */
export const toCsv = (rows: CsvRow[]): string =>
    `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: /^'*[=+\-@＝＋－＠\t\r]/ })}\r\n`;

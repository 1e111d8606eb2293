import Papa from 'papaparse';

export type CsvRow = (string | number)[];

/** Without it, Excel does not decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Papa Parse prefixes a matching cell with an apostrophe, so that a spreadsheet does not evaluate it. */
const FORMULA_PREFIX = /^'*[=+\-@＝＋－＠\t\r]/;

export function serializeCsv(rows: CsvRow[]): string {
    return `${BYTE_ORDER_MARK}${Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX })}\r\n`;
}

import { parseJerseyNumber } from '../../roster';

const NUMBER_PREFIX = /^(?:="|'|n\.?[o°]\.?)/i;
const NUMBER_SUFFIX = /(?:"|[.,]0{0,2}|[번番號])$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d+$/i;

/** Accepts spreadsheet formats ("7.0", "7.00E+00", ="07") and labelled numbers ("No. 7", "7번") as well as plain digits. */
export function parseNumberCell(cell: string): number | undefined {
    const text = cell.normalize('NFKC').replace(NUMBER_PREFIX, '').replace(NUMBER_SUFFIX, '');
    return parseJerseyNumber(SCIENTIFIC_NOTATION.test(text) ? String(Number(text.replace(',', '.'))) : text);
}

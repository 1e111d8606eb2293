import { parseJerseyNumber } from '../../roster';

const NUMBER_PREFIX = /^(?:="|'|n\.?[o°]\.?)/i;
const NUMBER_SUFFIX = /(?:"|[.,]0{0,2}|[번番號])$/;

/** Accepts spreadsheet formats ("7.0", ="07") and labelled numbers ("No. 7", "7번") as well as plain digits. */
export function parseNumberCell(cell: string): number | undefined {
    return parseJerseyNumber(cell.normalize('NFKC').replace(NUMBER_PREFIX, '').replace(NUMBER_SUFFIX, ''));
}

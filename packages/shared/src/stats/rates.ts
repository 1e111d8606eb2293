import type { BattingLine, PitchingLine } from '../game';

/** Shown for a rate with nothing to divide by. */
export const NO_FIGURE = '—';

/** Undefined with nothing to divide by. Every rate is one division of whole numbers, so equal rates compare equal. */
export type Rate = number | undefined;

export const ratio = (top: number, bottom: number): Rate => (bottom === 0 ? undefined : top / bottom);

const totalBases = ({ h, double, triple, hr }: BattingLine): number => h + double + 2 * triple + 3 * hr;
const timesOnBase = ({ h, bb, hbp }: BattingLine): number => h + bb + hbp;
const chancesOnBase = ({ ab, bb, hbp, sf }: BattingLine): number => ab + bb + hbp + sf;

export const avg = (line: BattingLine): Rate => ratio(line.h, line.ab);
export const obp = (line: BattingLine): Rate => ratio(timesOnBase(line), chancesOnBase(line));
export const slg = (line: BattingLine): Rate => ratio(totalBases(line), line.ab);
/** OBP and SLG are added before either is rounded. */
export const ops = (line: BattingLine): Rate =>
    ratio(timesOnBase(line) * line.ab + totalBases(line) * chancesOnBase(line), chancesOnBase(line) * line.ab);

/** Per nine innings, however long the games. */
export const era = ({ er, outs }: PitchingLine): Rate => ratio(27 * er, outs);
export const whip = ({ bb, h, outs }: PitchingLine): Rate => ratio(3 * (bb + h), outs);

/** Halves round up. The nudge lifts one that binary stores just short, such as 1.005, and is too small to move any other. */
function rounded(rate: number, decimals: number): string {
    const scale = 10 ** decimals;
    return (Math.round(rate * scale + 1e-10) / scale).toFixed(decimals);
}

/** AVG, OBP, SLG and OPS: ".300", "1.250". */
export const formatAverage = (rate: Rate): string => (rate === undefined ? NO_FIGURE : rounded(rate, 3).replace(/^0/, ''));

/** ERA and WHIP: "3.00", "0.83". */
export const formatPitchingRate = (rate: Rate): string => (rate === undefined ? NO_FIGURE : rounded(rate, 2));

/** 17 outs are "5.2". */
export const formatInnings = (outs: number): string => `${Math.floor(outs / 3)}.${outs % 3}`;

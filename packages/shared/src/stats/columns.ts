import type { BattingLine, PitchingLine } from '../game';
import type { Translate } from '../i18n';
import { avg, era, formatAverage, formatInnings, formatPitchingRate, obp, ops, slg, whip, type Rate } from './rates';

/** One figure of a line: how to head, explain, sort and write it. */
export interface StatColumn<Line> {
    key: string;
    head: (t: Translate) => string;
    meaning: (t: Translate) => string;
    value: (line: Line) => Rate;
    text: (line: Line) => string;
    lowerIsBetter?: boolean;
}

/** `g` is games played. One game's line has none. */
export type BattingTotals = BattingLine & { g?: number };
/** `atLeast` is set if `pitches` is a lower bound, because some pitches were not recorded. */
export type PitchingTotals = PitchingLine & { g?: number; atLeast?: boolean };

type Figure<Line> = Pick<StatColumn<Line>, 'value' | 'text' | 'lowerIsBetter'>;

export function figure<Line, Value extends Rate>(
    value: (line: Line) => Value,
    format: (value: Value) => string = String
): Figure<Line> {
    return { value, text: (line) => format(value(line)) };
}

const count = <Key extends string>(key: Key): Figure<Partial<Record<Key, number>>> => figure((line) => line[key] ?? 0);

const BATTING = {
    avg: figure(avg, formatAverage),
    hr: count('hr'),
    rbi: count('rbi'),
    ops: figure(ops, formatAverage),
    g: count('g'),
    pa: count('pa'),
    ab: count('ab'),
    r: count('r'),
    h: count('h'),
    double: count('double'),
    triple: count('triple'),
    bb: count('bb'),
    so: count('so'),
    sb: count('sb'),
    obp: figure(obp, formatAverage),
    slg: figure(slg, formatAverage),
    hbp: count('hbp'),
    sf: count('sf'),
};

const PITCHING = {
    era: { ...figure(era, formatPitchingRate), lowerIsBetter: true },
    so: count('so'),
    whip: { ...figure(whip, formatPitchingRate), lowerIsBetter: true },
    ip: figure((line: PitchingLine) => line.outs, formatInnings),
    g: count('g'),
    h: count('h'),
    r: count('r'),
    er: count('er'),
    bb: count('bb'),
    pitches: { ...count('pitches'), text: ({ pitches, atLeast }: PitchingTotals) => (atLeast ? `${pitches}+` : String(pitches)) },
};

type BattingStat = keyof typeof BATTING;
type PitchingStat = keyof typeof PITCHING;

export const battingColumn = (key: BattingStat): StatColumn<BattingTotals> => ({
    key,
    head: (t) => t(`baseball.batting.${key}`),
    meaning: (t) => t(`stats.batting.${key}`),
    ...BATTING[key],
});

export const pitchingColumn = (key: PitchingStat): StatColumn<PitchingTotals> => ({
    key,
    head: (t) => t(`baseball.pitching.${key}`),
    meaning: (t) => t(`stats.pitching.${key}`),
    ...PITCHING[key],
});

/** A season's columns, the four headline figures first. */
export const BATTING_COLUMNS = (Object.keys(BATTING) as BattingStat[]).map(battingColumn);
export const PITCHING_COLUMNS = (Object.keys(PITCHING) as PitchingStat[]).map(pitchingColumn);

export type SortDirection = 'ascending' | 'descending';

export const bestFirst = ({ lowerIsBetter }: { lowerIsBetter?: boolean }): SortDirection =>
    lowerIsBetter ? 'ascending' : 'descending';

/** Rows with no figure come last in both directions. Equal rows keep their order. */
export function sortRows<Line, Row extends { line: Line }>(
    rows: readonly Row[],
    column: StatColumn<Line>,
    direction: SortDirection
): Row[] {
    return [...rows].sort((oneRow, otherRow) => {
        const [one, other] = [column.value(oneRow.line), column.value(otherRow.line)];
        if (one === undefined || other === undefined) return Number(one === undefined) - Number(other === undefined);
        return direction === 'ascending' ? one - other : other - one;
    });
}

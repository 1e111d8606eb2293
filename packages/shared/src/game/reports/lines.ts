// Summaries store lines as numbers in this order: add new figures at the end.
export const BATTING_FIGURES = [
    'pa',
    'ab',
    'h',
    'r',
    'rbi',
    'so',
    'bb',
    'double',
    'sb',
    'hbp',
    'triple',
    'hr',
    'cs',
    'sf',
    'sh',
] as const;
export const PITCHING_FIGURES = ['pitches', 'outs', 'bf', 'h', 'r', 'er', 'bb', 'so', 'hbp', 'wp', 'hr', 'bk'] as const;

/** `bb` includes intentional walks; `sh` is sacrifice bunts. */
export type BattingLine = Record<(typeof BATTING_FIGURES)[number], number>;
/** `bf` is batters faced; `bk` is balks. */
export type PitchingLine = Record<(typeof PITCHING_FIGURES)[number], number>;

export const emptyBatting = (): BattingLine => ({
    pa: 0,
    ab: 0,
    h: 0,
    r: 0,
    rbi: 0,
    so: 0,
    bb: 0,
    double: 0,
    sb: 0,
    hbp: 0,
    triple: 0,
    hr: 0,
    cs: 0,
    sf: 0,
    sh: 0,
});
export const emptyPitching = (): PitchingLine => ({
    pitches: 0,
    outs: 0,
    bf: 0,
    h: 0,
    r: 0,
    er: 0,
    bb: 0,
    so: 0,
    hbp: 0,
    wp: 0,
    hr: 0,
    bk: 0,
});

function addUp<Figure extends string>(
    figures: readonly Figure[],
    total: Record<Figure, number>,
    lines: readonly Partial<Record<Figure, number>>[]
): Record<Figure, number> {
    for (const line of lines) for (const figure of figures) total[figure] += line[figure] ?? 0;
    return total;
}

/** A missing figure is 0. */
export const sumBatting = (lines: readonly Partial<BattingLine>[]): BattingLine => addUp(BATTING_FIGURES, emptyBatting(), lines);
export const sumPitching = (lines: readonly Partial<PitchingLine>[]): PitchingLine =>
    addUp(PITCHING_FIGURES, emptyPitching(), lines);

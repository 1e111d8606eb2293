import { boxScore, foldGame, lineScore, playerNames, type Game } from '../game';
import type { Translate } from '../i18n';
import { battingColumn, NO_FIGURE, pitchingColumn, type StatColumn } from '../stats';
import { dayOf } from '../time';
import { toCsv, type CsvRow } from './toCsv';

const BOX_BATTING = (['pa', 'ab', 'r', 'h', 'double', 'triple', 'hr', 'rbi', 'bb', 'so', 'hbp', 'sf', 'sb'] as const).map(
    battingColumn
);
const BOX_PITCHING = (['ip', 'h', 'r', 'er', 'bb', 'so', 'pitches'] as const).map(pitchingColumn);

interface Table<Line> {
    rows: readonly { playerId: string; line: Line }[];
    total: Line;
}

type NameOf = (playerId: string) => string;

function tableRows<Line>(
    title: string,
    { rows, total }: Table<Line>,
    columns: StatColumn<Line>[],
    nameOf: NameOf,
    t: Translate
): CsvRow[] {
    // An empty cell, unlike a dash, leaves a spreadsheet's column numeric.
    const figures = (line: Line): string[] => columns.map(({ text }) => text(line).replace(NO_FIGURE, ''));
    return [
        [title, ...columns.map(({ head }) => head(t))],
        ...rows.map(({ playerId, line }) => [nameOf(playerId), ...figures(line)]),
        [t('baseball.totals'), ...figures(total)],
    ];
}

export function seasonCsv<Line>(table: Table<Line>, columns: StatColumn<Line>[], nameOf: NameOf, t: Translate): string {
    return toCsv(tableRows(t('baseball.player'), table, columns, nameOf, t));
}

/** The line score, then each side's batting and pitching, away first. */
export function boxScoreCsv(game: Game, teamName: string, t: Translate): string {
    const names = { us: teamName, them: game.opponent };
    const nameOf = playerNames(foldGame(game).now, t, 'full');
    const { rows } = lineScore(game);
    const innings = rows[0].cells.map((_, index) => index + 1);

    return toCsv([
        [dayOf(game.date), ...innings, ...(['r', 'h', 'e'] as const).map((total) => t(`baseball.lineScore.${total}`))],
        ...rows.map(({ side, cells, runs, hits, errors }) => [names[side], ...cells.map((cell) => cell ?? ''), runs, hits, errors]),
        ...rows.flatMap(({ side }) => {
            const { batting, battingTotal, pitching, pitchingTotal } = boxScore(game)[side];
            return [
                [],
                [names[side]],
                ...tableRows(t('baseball.battingTitle'), { rows: batting, total: battingTotal }, BOX_BATTING, nameOf, t),
                [],
                ...tableRows(t('baseball.pitchingTitle'), { rows: pitching, total: pitchingTotal }, BOX_PITCHING, nameOf, t),
            ];
        }),
    ]);
}

import { boxScore, foldGame, lineScore, playerNames, type Game } from '../game';
import type { Translate } from '../i18n';
import { battingColumn, NO_FIGURE, pitchingColumn, type StatColumn } from '../stats';
import { dayOf } from '../time';
import { serializeCsv, type CsvRow } from './serializeCsv';

const BOX_SCORE_BATTING_KEYS = ['pa', 'ab', 'r', 'h', 'double', 'triple', 'hr', 'rbi', 'bb', 'so', 'hbp', 'sf', 'sb'] as const;
const BOX_SCORE_PITCHING_KEYS = ['ip', 'h', 'r', 'er', 'bb', 'so', 'pitches'] as const;
const LINE_SCORE_TOTAL_KEYS = ['r', 'h', 'e'] as const;

interface StatTable<Line> {
    /** The header of the name column. */
    title: string;
    columns: StatColumn<Line>[];
    rows: readonly { playerId: string; line: Line }[];
    total: Line;
}

type GetPlayerName = (playerId: string) => string;

function buildTableRows<Line>(table: StatTable<Line>, getPlayerName: GetPlayerName, t: Translate): CsvRow[] {
    // An empty cell, unlike `NO_FIGURE`, keeps a spreadsheet column numeric.
    const formatLine = (line: Line): string[] => table.columns.map((column) => column.text(line).replace(NO_FIGURE, ''));
    return [
        [table.title, ...table.columns.map((column) => column.head(t))],
        ...table.rows.map(({ playerId, line }) => [getPlayerName(playerId), ...formatLine(line)]),
        [t('baseball.totals'), ...formatLine(table.total)],
    ];
}

export function buildStatTableCsv<Line>(table: StatTable<Line>, getPlayerName: GetPlayerName, t: Translate): string {
    return serializeCsv(buildTableRows(table, getPlayerName, t));
}

/** Contains the line score, then the batting and pitching tables of the away and home teams. */
export function buildBoxScoreCsv(game: Game, teamName: string, t: Translate): string {
    const teamNames = { us: teamName, them: game.opponent };
    const getPlayerName = playerNames(foldGame(game).now, t, 'full');
    const lineScoreRows = lineScore(game).rows;
    const inningNumbers = lineScoreRows[0].cells.map((_, index) => index + 1);
    const totalHeaders = LINE_SCORE_TOTAL_KEYS.map((key) => t(`baseball.lineScore.${key}`));

    const csvRows: CsvRow[] = [[dayOf(game.date), ...inningNumbers, ...totalHeaders]];
    for (const { side, cells, runs, hits, errors } of lineScoreRows) {
        csvRows.push([teamNames[side], ...cells.map((cell) => cell ?? ''), runs, hits, errors]);
    }
    for (const { side } of lineScoreRows) {
        const sideStats = boxScore(game)[side];
        const battingTable = {
            title: t('baseball.battingTitle'),
            columns: BOX_SCORE_BATTING_KEYS.map(battingColumn),
            rows: sideStats.batting,
            total: sideStats.battingTotal,
        };
        const pitchingTable = {
            title: t('baseball.pitchingTitle'),
            columns: BOX_SCORE_PITCHING_KEYS.map(pitchingColumn),
            rows: sideStats.pitching.map(({ playerId, line, count }) => ({ playerId, line: { ...line, atLeast: count.atLeast } })),
            total: { ...sideStats.pitchingTotal, atLeast: sideStats.pitching.some(({ count }) => count.atLeast) },
        };
        csvRows.push([], [teamNames[side]], ...buildTableRows(battingTable, getPlayerName, t));
        csvRows.push([], ...buildTableRows(pitchingTable, getPlayerName, t));
    }
    return serializeCsv(csvRows);
}

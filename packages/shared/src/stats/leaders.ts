import { UNASSIGNED } from '../game';
import { battingColumn, bestFirst, pitchingColumn, sortRows, type StatColumn } from './columns';
import type { SeasonTable, SeasonTables } from './season';

export interface Leader {
    head: StatColumn<never>['head'];
    figure: string;
    /** More than one in a tie. */
    playerIds: string[];
}

interface Leaders {
    batting: Leader[];
    pitching: Leader[];
    /** What a player needs in order to lead in a rate. */
    minimum: { plateAppearances: number; innings: number };
}

// Half the rulebook's 3.1 and 1 a game (9.22), for short games and long orders. The ceiling keeps all time within one career.
const PLATE_APPEARANCES = { perGame: 1.5, least: 3, most: 100 };
const INNINGS = { perGame: 0.5, least: 2, most: 30 };

const needed = ({ perGame, least, most }: typeof INNINGS, games: number): number =>
    Math.min(most, Math.max(least, Math.ceil(perGame * games)));

function leaderIn<Line>(rows: SeasonTable<Line>['rows'], column: StatColumn<Line>): Leader[] {
    const players = rows.filter(({ playerId }) => playerId !== UNASSIGNED);
    const [first] = sortRows(players, column, bestFirst(column));
    const best = first && column.value(first.line);
    if (!first || best === undefined || (best === 0 && !column.lowerIsBetter)) return [];
    const playerIds = players.filter(({ line }) => column.value(line) === best).map(({ playerId }) => playerId);
    return [{ head: column.head, figure: column.text(first.line), playerIds }];
}

export function seasonLeaders({ batting, pitching, scoredGames }: SeasonTables): Leaders {
    const minimum = { plateAppearances: needed(PLATE_APPEARANCES, scoredGames), innings: needed(INNINGS, scoredGames) };
    const batters = batting.rows.filter(({ line }) => line.pa >= minimum.plateAppearances);
    const pitchers = pitching.rows.filter(({ line }) => line.outs >= 3 * minimum.innings);
    return {
        batting: [
            ...leaderIn(batters, battingColumn('avg')),
            ...leaderIn(batting.rows, battingColumn('hr')),
            ...leaderIn(batting.rows, battingColumn('rbi')),
            ...leaderIn(batters, battingColumn('ops')),
        ],
        pitching: [
            ...leaderIn(pitchers, pitchingColumn('era')),
            ...leaderIn(pitching.rows, pitchingColumn('so')),
            ...leaderIn(pitchers, pitchingColumn('whip')),
            ...leaderIn(pitching.rows, pitchingColumn('ip')),
        ],
        minimum,
    };
}

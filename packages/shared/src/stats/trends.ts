import { playerGames, SIDES, sumBatting, type BattingLine, type GameSummary, type Score } from '../game';

interface InningRuns extends Score {
    inning: number | 'extra';
}

/** Runs added up by inning. Innings past a game's scheduled length stand together, last. */
export function runsByInning(games: readonly GameSummary[]): InningRuns[] {
    const regulation: InningRuns[] = [];
    const extra: InningRuns = { inning: 'extra', us: 0, them: 0 };
    for (const game of games) {
        for (const side of SIDES) {
            game[side].line.forEach((runs, index) => {
                const total = index < game.scheduledInnings ? (regulation[index] ??= { inning: index + 1, us: 0, them: 0 }) : extra;
                total[side] += runs;
            });
        }
    }
    return games.some((game) => game.inningsPlayed > game.scheduledInnings) ? [...regulation, extra] : regulation;
}

/** The team's batting line as it stood after each scored game. */
export function battingToDate(games: readonly GameSummary[]): { game: GameSummary; line: BattingLine }[] {
    let line = sumBatting([]);
    return games
        .filter(({ scoreOnly }) => !scoreOnly)
        .map((game) => {
            line = sumBatting([line, ...playerGames(game).flatMap(({ batting }) => batting ?? [])]);
            return { game, line };
        });
}

import { playerGames, sumBatting, sumPitching, UNASSIGNED, type GameSummary, type PlayerGame } from '../game';
import { seasonOf } from '../time';
import type { BattingTotals, PitchingTotals } from './columns';
import { sumInnings, type InningsLine } from './inningsPlayed';

/** A calendar year, or all time. */
export type Season = number | 'all';

/** Newest first. */
export function seasonsOf(games: readonly GameSummary[]): number[] {
    return [...new Set(games.map(({ date }) => seasonOf(date)))].sort((one, other) => other - one);
}

export function gamesIn(games: readonly GameSummary[], season: Season): readonly GameSummary[] {
    return season === 'all' ? games : games.filter(({ date }) => seasonOf(date) === season);
}

export interface SeasonTable<Line> {
    /** `playerId` is UNASSIGNED for what belongs to nobody. */
    rows: { playerId: string; line: Line }[];
    total: Line;
}

export interface SeasonTables {
    batting: SeasonTable<BattingTotals>;
    pitching: SeasonTable<PitchingTotals>;
    innings: SeasonTable<InningsLine>;
    /** Games scored play by play. The others have no player's figures. */
    scoredGames: number;
}

function gamesByPlayer(games: readonly GameSummary[]): [string, PlayerGame[]][] {
    const byPlayer = new Map<string, PlayerGame[]>();
    for (const game of games.flatMap(playerGames)) {
        const own = byPlayer.get(game.playerId) ?? [];
        own.push(game);
        byPlayer.set(game.playerId, own);
    }
    return [...byPlayer];
}

function battingOf(games: PlayerGame[]): BattingTotals | undefined {
    const line = { ...sumBatting(games.flatMap(({ batting }) => batting ?? [])), g: games.filter(({ played }) => played).length };
    return Object.values(line).some((figure) => figure > 0) ? line : undefined;
}

function pitchingOf(games: PlayerGame[]): PitchingTotals | undefined {
    const lines = games.flatMap(({ pitching }) => pitching ?? []);
    return lines.length > 0 ? { ...sumPitching(lines), g: lines.length } : undefined;
}

function inningsOf(games: PlayerGame[]): InningsLine | undefined {
    const line = sumInnings(games.map(({ innings }) => innings));
    return Object.keys(line).length > 0 ? line : undefined;
}

/** Sets `atLeast` on each line whose pitch count is a lower bound in one of `games`. */
function flagIncompletePitchCounts(table: SeasonTable<PitchingTotals>, games: readonly GameSummary[]): SeasonTable<PitchingTotals> {
    const incompleteWorkloads = games.flatMap(({ workloads }) => workloads).filter(({ atLeast }) => atLeast);
    // UNASSIGNED has no workloads, so its count cannot be shown to be exact.
    const playerIds = new Set([UNASSIGNED, ...incompleteWorkloads.map(({ playerId }) => playerId)]);
    const rows = table.rows.map(({ playerId, line }) => ({ playerId, line: { ...line, atLeast: playerIds.has(playerId) } }));
    return { rows, total: { ...table.total, atLeast: rows.some(({ line }) => line.atLeast) } };
}

export function seasonTables(games: readonly GameSummary[]): SeasonTables {
    const players = gamesByPlayer(games);
    const scoredGames = games.filter(({ scoreOnly }) => !scoreOnly).length;

    function table<Line>(lineOf: (own: PlayerGame[]) => Line | undefined, sum: (lines: Line[]) => Line): SeasonTable<Line> {
        const rows = players.flatMap(([playerId, own]) => {
            const line = lineOf(own);
            return line ? [{ playerId, line }] : [];
        });
        return { rows, total: sum(rows.map(({ line }) => line)) };
    }

    const pitching = table(pitchingOf, (lines) => ({ ...sumPitching(lines), g: scoredGames }));
    return {
        batting: table(battingOf, (lines) => ({ ...sumBatting(lines), g: scoredGames })),
        pitching: flagIncompletePitchCounts(pitching, games),
        innings: table(inningsOf, sumInnings),
        scoredGames,
    };
}

export function lineIn<Line>({ rows }: SeasonTable<Line>, playerId: string): Line | undefined {
    return rows.find((row) => row.playerId === playerId)?.line;
}

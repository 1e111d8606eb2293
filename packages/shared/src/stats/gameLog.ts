import { playerGames, type GameSummary, type PlayerGame } from '../game';

export interface GameLogEntry extends PlayerGame {
    game: GameSummary;
}

/** The games that a player was at, on the bench included. */
export const gamesWith = (games: readonly GameSummary[], playerId: string): GameSummary[] =>
    games.filter(({ players }) => playerId in players);

export function gameLog(games: readonly GameSummary[], playerId: string): GameLogEntry[] {
    return games.flatMap((game) => playerGames(game).flatMap((own) => (own.playerId === playerId ? [{ ...own, game }] : [])));
}

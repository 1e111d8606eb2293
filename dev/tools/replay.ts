// Prints the box score of each game in a games file, one a line, as the engine scores it.
import { boxScore, foldGame, type Game, type Side } from '@rosinbook/shared/game';
import { enterGame, SIDE_OF } from './replay/enterGame';
import { readRealGames } from './replay/realGames';

function sideOf(game: Game, side: Side): object {
    const { line, errors } = foldGame(game).now[side];
    const { batting, pitching, leftOnBase } = boxScore(game)[side];
    const byPlayer = (rows: { playerId: string; line: object }[]): object =>
        Object.fromEntries(rows.map((row) => [row.playerId, row.line]));
    return { line, errors, lob: leftOnBase, batting: byPlayer(batting), pitching: byPlayer(pitching) };
}

for (const real of readRealGames(process.argv[2])) {
    const game = enterGame(real);
    console.log(JSON.stringify({ id: real.id, away: sideOf(game, SIDE_OF.away), home: sideOf(game, SIDE_OF.home) }));
}

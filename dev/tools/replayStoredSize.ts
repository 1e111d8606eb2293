// Stores each game of a games file pitch by pitch, reads it back, and prints the average size.
import { deepStrictEqual } from 'node:assert';
import { encodeGame, gameSchema, summarizeGame } from '@rosinbook/shared/game';
import { enterGame } from './replay/enterGame';
import { readRealGames } from './replay/realGames';

const MOST_KILOBYTES = 15;

const sizes = readRealGames(process.argv[2]).map((real) => {
    const game = enterGame(real);
    const stored = JSON.stringify(encodeGame(game));
    deepStrictEqual(gameSchema.parse(JSON.parse(stored)), JSON.parse(JSON.stringify(game)));
    return { game: Buffer.byteLength(stored), summary: Buffer.byteLength(JSON.stringify(summarizeGame(game))) };
});
const average = (part: 'game' | 'summary'): number => sizes.reduce((sum, size) => sum + size[part], 0) / sizes.length / 1000;

console.log(`A stored game averages ${average('game').toFixed(1)} kB, and its summary ${average('summary').toFixed(1)} kB`);
process.exitCode = average('game') < MOST_KILOBYTES ? 0 : 1;

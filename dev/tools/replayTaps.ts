// Enters each play of a games file with the fewest keys and chips, and prints the taps that a plate appearance takes.
import { foldGame, recordEvent } from '@rosinbook/shared/game';
import { eventFor, setUpGame } from './replay/enterGame';
import { countTaps, planTaps } from './replay/planTaps';
import { readRealGames } from './replay/realGames';

const MOST_TAPS = 1.25;

const counts = readRealGames(process.argv[2]).map((real) => {
    const count = { turns: 0, onResults: 0, betweenPitches: 0 };
    let game = setUpGame(real);
    for (const step of real.steps) {
        if ('play' in step) {
            const plan = planTaps(game, step);
            game = plan.game;
            count[step.play === 'runners' ? 'betweenPitches' : 'onResults'] += countTaps(plan.taps);
            count.turns += Number(step.play !== 'runners');
        } else if (!('pitch' in step)) {
            game = recordEvent(game, eventFor(foldGame(game).now, step));
        }
    }
    return count;
});
const total = (part: keyof (typeof counts)[number]): number => counts.reduce((sum, count) => sum + count[part], 0);
const onResults = total('onResults') / total('turns');
const inAll = onResults + total('betweenPitches') / total('turns');
const worst = Math.max(...counts.map((count) => count.onResults / count.turns));

console.log(`A result and its runners take ${onResults.toFixed(2)} taps (${worst.toFixed(2)} in the worst game)`);
console.log(`With steals and other plays between pitches, a plate appearance takes ${inAll.toFixed(2)}`);
process.exitCode = inAll <= MOST_TAPS ? 0 : 1;

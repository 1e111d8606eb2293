// Withholds the official scorer's earned marks from each game of a games file, and counts how often the rulebook method agrees.
import { earnedByRule, foldGame, playedHalves } from '@rosinbook/shared/game';
import { enterGame } from './replay/enterGame';
import { readRealGames, type RealGame } from './replay/realGames';

const LEAST_AGREEMENT = 0.975;

/** Both lists are in the order of play, lead runner first. */
function verdicts(real: RealGame): { official: (boolean | undefined)[]; ours: boolean[] } {
    const moves = real.steps.flatMap((step) => ('play' in step ? step.moves : []));
    const steps = real.steps.map((step) =>
        'play' in step ? { ...step, moves: step.moves.map((move) => ({ ...move, earned: undefined })) } : step
    );
    const ours = playedHalves(foldGame(enterGame({ ...real, steps })).steps).flatMap((half) => {
        const earned = earnedByRule(half, 'rulebook');
        return half.flatMap(({ runs }) => runs.map((run) => earned.has(run)));
    });
    return { official: moves.filter(({ to, out }) => to === 4 && !out).map(({ earned }) => earned), ours };
}

const agreements = readRealGames(process.argv[2])
    .map(verdicts)
    .flatMap(({ official, ours }) => official.map((earned, index) => earned === ours[index]));
const agreed = agreements.filter(Boolean).length;
const share = agreed / agreements.length;

console.log(`The rulebook method agrees with the scorer on ${agreed} of ${agreements.length} runs (${(share * 100).toFixed(1)}%)`);
process.exitCode = share >= LEAST_AGREEMENT ? 0 : 1;

import { type Day, dayOf } from '../../time';
import { type Fold, foldGame } from '../fold/foldGame';
import { type PitchCount, pitchCountOf } from '../fold/pitchCounts';
import type { Step } from '../fold/step';
import type { Game } from '../game';
import { type Side, UNASSIGNED } from '../model/setup';

/** What one player pitched and caught in one game on one day. */
export interface Workload extends PitchCount {
    playerId: string;
    day: Day;
    /** Any part of an inning counts. */
    inningsCaught: number;
}

/** The inning numbers in which each of `side`'s catchers caught, by player id. */
function collectInningsCaught(steps: readonly Step[], side: Side): Map<string, Set<number>> {
    const inningsByCatcher = new Map<string, Set<number>>();
    for (const { played, before, inning } of steps) {
        const catcherId = before[side].field.C;
        if (!played || before.batting === side || !catcherId) continue;
        inningsByCatcher.set(catcherId, (inningsByCatcher.get(catcherId) ?? new Set<number>()).add(inning));
    }
    return inningsByCatcher;
}

/** The count before `steps[index]`. If the pitcher's outing is over by then, it includes later corrections of the total. */
function getPitchCountBefore({ steps, now }: Fold, index: number, side: Side, playerId: string): PitchCount {
    const lastPitchedIndex = steps.findLastIndex(({ played, pitcherId }) => played && pitcherId === playerId);
    const isOutingOver = lastPitchedIndex >= 0 && lastPitchedIndex < index;
    const situation = isOutingOver ? now : (steps[index]?.before ?? now);
    return pitchCountOf(situation[side], playerId);
}

/** The workloads of the steps from `startIndex` up to, but excluding, `endIndex`. */
function computeDailyWorkloads(fold: Fold, side: Side, day: Day, startIndex: number, endIndex: number): Workload[] {
    const inningsByCatcher = collectInningsCaught(fold.steps.slice(startIndex, endIndex), side);
    return [...new Set([...Object.keys(fold.now[side].pitches), ...inningsByCatcher.keys()])].flatMap((playerId) => {
        const earlierTotal = getPitchCountBefore(fold, startIndex, side, playerId).total;
        const count = getPitchCountBefore(fold, endIndex, side, playerId);
        const total = Math.max(count.total - earlierTotal, 0);
        const firstToLastBatter = Math.min(Math.max(count.firstToLastBatter - earlierTotal, 1), total);
        const inningsCaught = inningsByCatcher.get(playerId)?.size ?? 0;
        if (playerId === UNASSIGNED || total + inningsCaught === 0) return [];
        return [{ playerId, day, total, atLeast: total > 0 && count.atLeast, firstToLastBatter, inningsCaught }];
    });
}

/** The resumptions after the game's date. An edit can move that date past a resumption, and no pitch counts before it. */
export const getResumptions = (game: Game): Fold['resumptions'] =>
    foldGame(game).resumptions.filter(({ day }) => day > dayOf(game.date));

/** A game that was suspended and resumed counts each pitch on the day it was thrown. */
export function workloadsOf(game: Game, side: Side = 'us'): Workload[] {
    const fold = foldGame(game);
    const { steps } = fold;
    const days = [{ day: dayOf(game.date), startIndex: 0 }];
    for (const { seq, day } of getResumptions(game)) {
        if (day !== days.at(-1)?.day) days.push({ day, startIndex: steps.findLastIndex(({ id }) => id < seq) + 1 });
    }
    return days.flatMap(({ day, startIndex }, index) =>
        computeDailyWorkloads(fold, side, day, startIndex, days[index + 1]?.startIndex ?? steps.length)
    );
}

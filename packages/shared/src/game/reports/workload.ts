import { type Day, dayOf } from '../../time';
import { foldGame } from '../fold/foldGame';
import { type PitchCount, pitchCountOf } from '../fold/pitchCounts';
import type { Step } from '../fold/step';
import type { Game } from '../game';
import { UNASSIGNED } from '../model/setup';

/** What one of our players pitched and caught in one game on one day. */
export interface Workload extends PitchCount {
    playerId: string;
    day: Day;
    /** Any part of an inning counts. */
    inningsCaught: number;
}

function workloadsOn(day: Day, steps: readonly Step[]): Workload[] {
    const [start, end] = [steps[0]?.before.us, steps.at(-1)?.after.us];
    if (!start || !end) return [];
    const caught = new Map<string, Set<number>>();
    for (const { played, before, inning } of steps) {
        const catcher = before.us.field.C;
        if (played && before.batting === 'them' && catcher)
            caught.set(catcher, (caught.get(catcher) ?? new Set<number>()).add(inning));
    }
    return [...new Set([...Object.keys(end.pitches), ...caught.keys()])].flatMap((playerId) => {
        const earlier = pitchCountOf(start, playerId).total;
        const count = pitchCountOf(end, playerId);
        const total = Math.max(count.total - earlier, 0);
        const firstToLastBatter = Math.min(Math.max(count.firstToLastBatter - earlier, 1), total);
        const inningsCaught = caught.get(playerId)?.size ?? 0;
        if (playerId === UNASSIGNED || total + inningsCaught === 0) return [];
        return [{ playerId, day, total, atLeast: total > 0 && count.atLeast, firstToLastBatter, inningsCaught }];
    });
}

/** A game that was suspended and resumed counts each pitch on the day it was thrown. */
export function workloadsOf(game: Game): Workload[] {
    const { steps, resumptions } = foldGame(game);
    const days = [{ day: dayOf(game.date), start: 0 }];
    for (const { seq, day } of resumptions) {
        if (day !== days.at(-1)?.day) days.push({ day, start: steps.findLastIndex(({ id }) => id < seq) + 1 });
    }
    return days.flatMap(({ day, start }, index) => workloadsOn(day, steps.slice(start, days[index + 1]?.start)));
}

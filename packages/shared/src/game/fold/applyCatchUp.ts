import { HOME, type RunEvent, type SetEvent, type SpotId } from '../model/events';
import { UNASSIGNED } from '../model/setup';
import { currentBatter, spotById } from './battingOrder';
import { addPitches, withUnseenPitches } from './pitchCounts';
import { creditedBatter } from './rbi';
import { NEW_TURN, type Runner, type Situation, withSide } from './situation';
import type { Outcome } from './step';

export const leadFirst = (runners: Runner[]): Runner[] => [...runners].sort((a, b) => b.base - a.base);

/** A runner who is on base without a play that put him there. */
export function addedRunner(now: Situation, id: number, { base, spot }: { base: number; spot: SpotId }, pitcherId: string): Runner {
    return { base, spot, playerId: spotById(now[now.batting], spot)?.playerId ?? spot, pitcherId, trip: `${id}.${base}` };
}

export function applyRun(now: Situation, id: number, { rbi, earned }: RunEvent, pitcherId: string): Outcome {
    const rbiTo = creditedBatter(rbi, now.lastBatterId);
    return { after: now, runs: [{ base: HOME, playerId: UNASSIGNED, pitcherId, trip: String(id), rbiTo, earned }] };
}

function setRunners(now: Situation, id: number, wanted: NonNullable<SetEvent['runners']>, pitcherId: string): Runner[] {
    const unmoved = [...now.runners];
    return [3, 2, 1].flatMap((base) => {
        const place = wanted.find((runner) => runner.base === base);
        if (!place) return [];
        const index = unmoved.findIndex((runner) => runner.spot === place.spot);
        const [known] = index < 0 ? [] : unmoved.splice(index, 1);
        return [known ? { ...known, base } : addedRunner(now, id, place, pitcherId)];
    });
}

/** The pitches that a new count implies are added. Another batter with the same count only puts the right name on the turn. */
function setCount(now: Situation, event: SetEvent, pitcherId: string): Situation {
    const { balls = now.balls, strikes = now.strikes } = event;
    const isNewBatter = event.batter !== undefined && event.batter !== currentBatter(now)?.id;
    const isNewCount = balls !== now.balls || strikes !== now.strikes;
    const wasRetired = (event.outs ?? 0) > now.outs && (balls < now.balls || strikes < now.strikes);
    const start = (isNewBatter && isNewCount) || wasRetired ? { ...now, ...NEW_TURN } : now;
    return { ...addPitches(start, pitcherId, balls + strikes - start.balls - start.strikes, {}), balls, strikes };
}

export function applySet(now: Situation, id: number, event: SetEvent, pitcherId: string): Outcome {
    const runners = event.runners ? setRunners(now, id, event.runners, pitcherId) : now.runners;
    const { outs = now.outs } = event;
    const missedBatters = outs + runners.length > now.outs + now.runners.length;
    const after = { ...setCount(missedBatters ? withUnseenPitches(now, pitcherId) : now, event, pitcherId), outs, runners };
    if (event.batter === undefined) return { after };
    if (!spotById(now[now.batting], event.batter)) return { after, misfit: 'notInOrder' };
    return { after: withSide(after, now.batting, { dueSpot: event.batter }) };
}

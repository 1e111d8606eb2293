import { type FieldEvent, type GameEvent, isFieldEvent, isPitch, isPlay } from '../model/events';
import { awaySide } from '../model/setup';
import { addedRunner, applyRun, applySet, leadFirst } from './applyCatchUp';
import { applyPeople } from './applyPeople';
import { applyPlay } from './applyPlay';
import { applyPitch } from './pitchCounts';
import {
    addRuns,
    beginHalf,
    changeSides,
    currentPitcher,
    isBeforeFirstPitch,
    isBetweenHalves,
    NEW_TURN,
    OUTS_PER_HALF,
    previousHalf,
    runnerOn,
    type Situation,
    withSide,
} from './situation';
import type { Outcome, Step } from './step';

function onField(now: Situation, id: number, event: FieldEvent, pitcherId: string): Outcome {
    if (isPitch(event)) return applyPitch(now, event, pitcherId);
    if (isPlay(event)) return applyPlay(now, id, event, pitcherId);
    switch (event.type) {
        case 'RUN':
            return applyRun(now, id, event, pitcherId);
        case 'SET':
            return applySet(now, id, event, pitcherId);
        case 'PLACE': {
            if (runnerOn(now, event.base)) return { after: now, misfit: 'baseTaken' };
            const placed = { ...addedRunner(now, id, event, pitcherId), placed: true };
            return { after: { ...now, runners: leadFirst([...now.runners, placed]) } };
        }
        case 'COURTESY': {
            const relieved = now.runners.findLast((runner) => runner.spot === event.spot);
            const runners = now.runners.map((runner) => (runner === relieved ? { ...runner, playerId: event.playerId } : runner));
            return { after: { ...now, runners }, misfit: relieved ? undefined : 'runnerMissing' };
        }
        case 'AUTO_OUT':
            return {
                after: withSide({ ...now, ...NEW_TURN, outs: now.outs + 1 }, now.batting, {
                    lastSpot: event.spot,
                    dueSpot: undefined,
                }),
            };
        case 'END_HALF':
            return { after: now };
    }
}

function offField(now: Situation, event: Exclude<GameEvent, FieldEvent>): Outcome {
    if (event.type === 'RULES') return { after: { ...now, rules: event.rules } };
    if (event.type !== 'SIDES') return { after: applyPeople(now, event) };
    if (!isBeforeFirstPitch(now)) return { after: now, misfit: 'gameBegun' };
    return { after: { ...now, homeAway: event.homeAway, batting: awaySide(event.homeAway) } };
}

function stepOf(id: number, event: GameEvent, before: Situation, { after, play, runs = [], facedBy, misfit }: Outcome): Step {
    const { inning, half } = before;
    const pitcherId = currentPitcher(before);
    const flags = { played: false, endsHalf: false, cutsHalfShort: false };
    return { id, event, inning, half, before, after, pitcherId, play, runs, facedBy, misfit, outsAfter: after.outs, ...flags };
}

/** Never throws: an event that no longer fits is read as nearly as it can be, and marked. */
export function applyEvent(now: Situation, id: number, event: GameEvent): Step {
    if (!isFieldEvent(event)) return stepOf(id, event, now, offField(now, event));

    const isOtherSide = event.side !== now.batting;
    if (isOtherSide && isBetweenHalves(now)) {
        const misfit = event.type === 'END_HALF' ? undefined : 'afterThirdOut';
        return { ...stepOf(id, event, now, { after: now, misfit }), ...previousHalf(now) };
    }

    const before = isOtherSide ? changeSides(beginHalf(now)) : now;
    const pitcherId = event.pitcherId ?? currentPitcher(before);
    const step = stepOf(id, event, before, onField(beginHalf(before), id, event, pitcherId));
    const scored = addRuns(step.after, step.runs.length);
    const endsHalf = scored.outs >= OUTS_PER_HALF || event.type === 'END_HALF';
    return {
        ...step,
        after: endsHalf ? changeSides(scored) : scored,
        pitcherId,
        played: true,
        endsHalf,
        cutsHalfShort: isOtherSide,
    };
}

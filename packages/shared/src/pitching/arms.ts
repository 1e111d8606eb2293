import type { Workload } from '../game';
import { daysAfter } from '../schedule';
import type { Day } from '../time';
import { restDaysFor, type PitchLimits } from './pitchLimits';

export const PITCHES_THAT_BAR_CATCHING = 41;
export const INNINGS_CAUGHT_THAT_BAR_PITCHING = 4;

const LONGEST_REST = 4;

type PitchingBar = 'resting' | 'thirdDay' | 'caught' | 'dailyMaximum';

/** How one player's arm stands on one day. */
export interface Arm {
    /** Over all the day's games. */
    pitches: number;
    atLeast: boolean;
    /** What the day's pitches commit the player to. */
    restDays: number;
    /** The first day back, while any rest is owed. */
    backOn?: Day;
    /** Why the player should throw no more that day. */
    bar?: PitchingBar;
    mayCatch: boolean;
}

const sum = (figures: number[]): number => figures.reduce((total, figure) => total + figure, 0);

/** Those that can still matter on `day`. */
export function recentWorkloads(workloads: readonly Workload[], day: Day): Workload[] {
    const earliest = daysAfter(day, -LONGEST_REST);
    return workloads.filter((workload) => workload.day >= earliest && workload.day <= day);
}

function restAfter(outings: readonly Workload[], day: Day, limits: PitchLimits): number {
    const ofDay = outings.filter((outing) => outing.day === day);
    const last = ofDay.at(-1);
    const excused = last && limits.finishBatter ? last.total - last.firstToLastBatter : 0;
    return restDaysFor(sum(ofDay.map(({ total }) => total)) - excused, limits);
}

/** From one player's workloads up to `day`, in the order played. */
export function armOn(day: Day, workloads: readonly Workload[], limits: PitchLimits): Arm {
    const outings = workloads.filter(({ total }) => total > 0);
    const daysPitched = new Set(outings.map((outing) => outing.day));
    const rests = [...daysPitched].flatMap((from) => {
        const earned = restAfter(outings, from, limits);
        const days = Math.max(earned, Number(limits.noThirdDay && daysPitched.has(daysAfter(from, -1))));
        const backOn = daysAfter(from, days + 1);
        return days > 0 && backOn > day ? [{ from, earned, days, backOn }] : [];
    });
    const carried = rests.filter(({ from }) => from < day);
    const ofDay = workloads.filter((workload) => workload.day === day);
    const pitches = sum(ofDay.map(({ total }) => total));
    const inningsCaught = sum(ofDay.map((workload) => workload.inningsCaught));
    const bars: [PitchingBar, boolean][] = [
        ['resting', carried.some(({ earned }) => earned > 0)],
        ['thirdDay', carried.length > 0],
        ['caught', limits.protectCatchers && inningsCaught >= INNINGS_CAUGHT_THAT_BAR_PITCHING],
        ['dailyMaximum', pitches >= limits.dailyMaximum],
    ];
    return {
        pitches,
        atLeast: ofDay.some(({ atLeast }) => atLeast),
        restDays: rests.find(({ from }) => from === day)?.days ?? 0,
        backOn: rests
            .map(({ backOn }) => backOn)
            .sort()
            .at(-1),
        bar: bars.find(([, applies]) => applies)?.[0],
        mayCatch: !limits.protectCatchers || pitches < PITCHES_THAT_BAR_CATCHING,
    };
}

/** By player id, for everyone who has pitched or caught lately. */
export function armsOn(day: Day, workloads: readonly Workload[], limits: PitchLimits): Record<string, Arm> {
    const recent = recentWorkloads(workloads, day);
    const armOf = (id: string): Arm =>
        armOn(
            day,
            recent.filter(({ playerId }) => playerId === id),
            limits
        );
    return Object.fromEntries([...new Set(recent.map(({ playerId }) => playerId))].map((id) => [id, armOf(id)]));
}

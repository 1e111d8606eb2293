import { foldGame, perFold } from '../fold/foldGame';
import type { Half } from '../fold/situation';
import type { Misfit, Step } from '../fold/step';
import type { Score } from '../game';
import { isPitch, isPlay } from '../model/events';
import type { Scoresheet } from '../model/journal';
import { awaySide, homeSide, type Side } from '../model/setup';

export interface LogRow {
    /** A turn that is still under way shows as its latest pitch. */
    step: Step;
    /** The earlier pitches of the turn that this row ends. */
    pitches: Step[];
    /** The score after a scoring play. */
    score?: Score;
    /** Worded by `corrections.misfits.<misfit>`. */
    misfit?: Misfit;
}

export interface LogHalf {
    inning: number;
    half: Half;
    batting: Side;
    runs: number;
    rows: LogRow[];
}

function rowOf(step: Step, pitches: Step[]): LogRow {
    const score = step.runs.length > 0 ? { us: step.after.us.runs, them: step.after.them.runs } : undefined;
    return { step, pitches, score, misfit: step.misfit ?? pitches.find(({ misfit }) => misfit)?.misfit };
}

function rowsOf(steps: Step[]): LogRow[] {
    const rows: LogRow[] = [];
    let pitches: Step[] = [];
    for (const step of steps) {
        const { event } = step;
        const endsTurn = step.endsHalf || (isPlay(event) && event.type !== 'RUNNERS');
        if (isPitch(event)) pitches.push(step);
        else rows.push(rowOf(step, endsTurn ? pitches : []));
        if (endsTurn) pitches = [];
    }
    const latest = pitches.pop();
    return latest ? [...rows, rowOf(latest, pitches)] : rows;
}

const halfIndex = ({ inning, half }: Step): number => inning * 2 + Number(half === 'bottom');

/** Every half that has an event, oldest first. */
export const playLog = perFold(({ steps, now, state }): LogHalf[] => {
    const halves: Step[][] = [];
    // What was noted after the last out, such as a corrected pitch count, opens no half of its own.
    const lastPlayed = state === 'final' ? steps.findLast(({ played }) => played) : undefined;
    for (const step of steps) (halves[Math.min(halfIndex(step), halfIndex(lastPlayed ?? step))] ??= []).push(step);

    return halves.flatMap((own, index) => {
        if (!own[0]) return [];
        const { inning, half } = own[0];
        const rows = rowsOf(own);
        const last = rows.findLast(({ step }) => step.played) ?? rows.at(-1);
        if (last && halves[index + 1]?.some((step) => step.cutsHalfShort)) last.misfit ??= 'halfUnfinished';
        const batting = half === 'top' ? awaySide(now.homeAway) : homeSide(now.homeAway);
        return [{ inning, half, batting, runs: now[batting].line[inning - 1] ?? 0, rows }];
    });
});

/** How many rows of the log no longer fit. Cheap enough to ask after every tap. */
export function countMisfits(game: Scoresheet): number {
    if (!foldGame(game).steps.some((step) => step.misfit ?? step.cutsHalfShort)) return 0;
    return playLog(game).flatMap(({ rows }) => rows.filter(({ misfit }) => misfit)).length;
}

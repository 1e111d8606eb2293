import { perFold } from '../fold/foldGame';
import { awaySide, type HomeAway, homeSide, type Side } from '../model/setup';
import { endingOf } from '../scoring/nextSteps';

/** `X` is a half that the home side did not bat; null is one not reached. */
export type LineCell = number | 'X' | null;

export interface SideLine {
    /** Runs in each inning batted. */
    line: number[];
    runs: number;
    hits: number;
    errors: number;
}

interface LineScoreRow extends Omit<SideLine, 'line'> {
    side: Side;
    cells: LineCell[];
}

export interface LineScore {
    /** Visitors first. Both have a cell for every scheduled or extra inning. */
    rows: [LineScoreRow, LineScoreRow];
    /** The half being played. */
    current?: { side: Side; inning: number };
    inningsPlayed: number;
    /** The 4 of "Final/4": set when a final game ran short or long. */
    finalAfter?: number;
}

interface Lines extends Record<Side, SideLine> {
    homeAway: HomeAway;
}

export function drawLineScore(lines: Lines, scheduled: number, current?: LineScore['current']): LineScore {
    const inningsPlayed = lines[awaySide(lines.homeAway)].line.length;
    const length = Math.max(scheduled, inningsPlayed, current?.inning ?? 0);
    const rowOf = (side: Side): LineScoreRow => {
        const { line, runs, hits, errors } = lines[side];
        const unbatted = (inning: number): LineCell => {
            if (current) return side === current.side && inning === current.inning ? 0 : null;
            return inning === inningsPlayed ? 'X' : null;
        };
        return { side, runs, hits, errors, cells: Array.from({ length }, (_, index) => line[index] ?? unbatted(index + 1)) };
    };
    const finalAfter = !current && inningsPlayed > 0 && inningsPlayed !== scheduled ? inningsPlayed : undefined;
    return { rows: [rowOf(awaySide(lines.homeAway)), rowOf(homeSide(lines.homeAway))], current, inningsPlayed, finalAfter };
}

export const lineScore = perFold(({ now, state }): LineScore => {
    const isOver = state === 'final' || (!now.begun && endingOf(now) === 'regulation');
    const drawn = drawLineScore(now, now.rules.innings, isOver ? undefined : { side: now.batting, inning: now.inning });
    return state === 'final' ? drawn : { ...drawn, finalAfter: undefined };
});

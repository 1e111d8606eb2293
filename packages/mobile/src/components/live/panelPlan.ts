import type { PlayPanel, RunnerRow } from '@rosinbook/shared/game';

type Section = 'variants' | 'bases' | 'fielders' | 'marks';

export type SectionRows = Record<Section, number>;

const BATTER_REACHED = new Set<string | undefined>(['1B', '2B', '3B', 'E']);

/** After a hit or an error the question is where everyone ended up; after anything else, what kind of play it was. */
export const batterReached = ({ step }: PlayPanel): boolean => BATTER_REACHED.has(step.play?.type);

/** Those who could have ended up somewhere else. */
export const movableRunners = ({ runners }: PlayPanel): RunnerRow[] => runners.filter(({ bases }) => bases.length > 1);

/** Whether a run beat the third out is said by the runner's bases. */
export const marksInPanel = ({ marks }: RunnerRow): RunnerRow['marks'] => marks.filter(({ id }) => id !== 'crossedFirst');

/** Those with something to say besides an error, which the play's own chips already offer. */
export const markedRunners = ({ runners, fielders }: PlayPanel): RunnerRow[] =>
    runners.filter((runner) => marksInPanel(runner).some(({ id }) => id !== 'onError' || fielders.length > 0));

/** Shares the panel's rows among its sections, first to what a scorer is likeliest to change. */
export function shareRows(panel: PlayPanel, wanted: SectionRows, rows: number): SectionRows {
    const ourError = panel.step.before.batting === 'them';
    const claims: [Section, upTo: number][] = [
        ['variants', batterReached(panel) ? 0 : 1],
        ['fielders', ourError ? 1 : 0],
        ['bases', panel.step.before.runners.length > 0 ? Infinity : 0],
        ['fielders', ourError ? Infinity : 0],
        ['bases', Infinity],
        ['variants', 1],
        ['marks', 1],
        ['variants', Infinity],
        ['fielders', Infinity],
        ['marks', Infinity],
    ];
    const given: SectionRows = { variants: 0, bases: 0, fielders: 0, marks: 0 };
    let left = rows;
    for (const [section, upTo] of claims) {
        const more = Math.max(0, Math.min(left, Math.min(upTo, wanted[section]) - given[section]));
        given[section] += more;
        left -= more;
    }
    return given;
}

interface RunnerTurn {
    runner: RunnerRow;
    /** Who takes this row next, when it is shared. */
    next?: RunnerRow;
}

/** A row for each runner. When rows are short, the last is shared, and shows the chosen runner. */
export function runnersInRows(panel: PlayPanel, rows: number, chosenFrom: number | undefined): RunnerTurn[] {
    const runners = movableRunners(panel);
    if (runners.length <= rows) return runners.map((runner) => ({ runner }));
    if (rows === 0) return [];

    // On a hit the runner from third all but always scores.
    const isSettled = ({ from }: RunnerRow): boolean => from === 3 && batterReached(panel);
    const queue = [...runners.filter((runner) => !isSettled(runner)), ...runners.filter(isSettled)];
    const sharing = queue.slice(rows - 1);
    const turn = Math.max(
        0,
        sharing.findIndex(({ from }) => from === chosenFrom)
    );
    const shared = sharing.slice(turn, turn + 1).map((runner) => ({ runner, next: sharing[(turn + 1) % sharing.length] }));
    return [...queue.slice(0, rows - 1).map((runner) => ({ runner })), ...shared];
}

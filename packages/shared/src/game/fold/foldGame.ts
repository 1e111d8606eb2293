import type { GameState, JournalEntry, Scoresheet } from '../model/journal';
import type { GameSetup } from '../model/setup';
import { applyEvent } from './applyEvent';
import { EMPTY_HISTORY, type EventLink, extendHistory, type History } from './history';
import { remembered } from './remembered';
import { openingSituation, type Situation } from './situation';
import type { Step } from './step';

export interface Fold {
    state: GameState;
    now: Situation;
    /** The effective events, oldest first. A step keeps its identity until it, or one before it, is corrected. */
    steps: readonly Step[];
    canUndo: boolean;
    canRedo: boolean;
    /** The next Undo reverts an edit, insertion or deletion instead of removing the latest event. */
    undoRevertsCorrection: boolean;
    resumptions: History['resumptions'];
}

/** What is known of one game, so that a tap folds only the entry that it added. */
interface Memory {
    opening: Situation;
    folds: WeakMap<readonly JournalEntry[], Fold>;
    steps: WeakMap<EventLink, { step: Step; index: number }>;
    /** `histories` has one after each entry, so a journal that branches off resumes where the two part. */
    latest: { journal: readonly JournalEntry[]; histories: History[]; steps: readonly Step[] };
}

const memoryOf = remembered((setup: GameSetup): Memory => ({
    opening: openingSituation(setup),
    folds: new WeakMap(),
    steps: new WeakMap(),
    latest: { journal: [], histories: [], steps: [] },
}));

function historiesOf({ latest }: Memory, journal: readonly JournalEntry[]): History[] {
    let shared = 0;
    while (shared < journal.length && journal[shared] === latest.journal[shared]) shared += 1;
    const histories = latest.histories.slice(0, shared);
    for (const entry of journal.slice(shared)) histories.push(extendHistory(histories.at(-1) ?? EMPTY_HISTORY, entry));
    return histories;
}

function stepsOf(memory: Memory, last: EventLink | undefined): Step[] {
    const pending: EventLink[] = [];
    let kept = 0;
    for (let link = last; link && kept === 0; link = link.previous) {
        const known = memory.steps.get(link);
        if (known && memory.latest.steps[known.index] === known.step) kept = known.index + 1;
        else pending.push(link);
    }
    const steps = memory.latest.steps.slice(0, kept);
    for (const link of pending.reverse()) {
        const step = memory.steps.get(link)?.step ?? applyEvent(steps.at(-1)?.after ?? memory.opening, link.id, link.event);
        memory.steps.set(link, { step, index: steps.length });
        steps.push(step);
    }
    return steps;
}

/** Remembered by the identity of `setup`, `journal` and its entries, none of which may be changed in place. */
export function foldGame({ setup, journal }: Scoresheet): Fold {
    const memory = memoryOf(setup);
    const known = memory.folds.get(journal);
    if (known) return known;

    const histories = historiesOf(memory, journal);
    const history = histories.at(-1) ?? EMPTY_HISTORY;
    const steps = stepsOf(memory, history.last);
    const { state, last, undo, redo, resumptions } = history;
    const now = steps.at(-1)?.after ?? memory.opening;
    const canUndo = undo !== undefined;
    const undoRevertsCorrection = canUndo && undo.last !== last?.previous;
    const fold = { state, now, steps, canUndo, canRedo: redo !== undefined, undoRevertsCorrection, resumptions };
    memory.latest = { journal, histories, steps };
    memory.folds.set(journal, fold);
    return fold;
}

/** Makes a view of a game that is worked out once for each journal, and so is safe to use as a selector. */
export function perFold<View extends object>(derive: (fold: Fold) => View): (game: Scoresheet) => View {
    const viewOf = remembered(derive);
    return (game) => viewOf(foldGame(game));
}

/** The situation that an event inserted before this step would meet. With no step, the present one. */
export function situationBefore(game: Scoresheet, stepId: number | undefined): Situation {
    const { steps, now } = foldGame(game);
    const index = steps.findIndex((step) => step.id === stepId);
    return index < 0 ? now : (steps[index - 1]?.after ?? memoryOf(game.setup).opening);
}

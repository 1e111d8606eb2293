import type { Day } from '../../time';
import type { GameEvent } from '../model/events';
import type { Correction, Edit, GameState, JournalEntry } from '../model/journal';

/** The effective events, newest first. Versions share their common past, so adding an event or undoing one copies nothing. */
export interface EventLink {
    id: number;
    event: GameEvent;
    previous?: EventLink;
}

interface Version {
    last?: EventLink;
    under?: Version;
}

export interface History {
    state: GameState;
    last?: EventLink;
    undo?: Version;
    redo?: Version;
    resumptions: { seq: number; day: Day }[];
}

export const EMPTY_HISTORY: History = { state: 'draft', resumptions: [] };

/** Replaces each target by what `replace` gives for it. Targets that are gone are ignored. */
function rewrite(last: EventLink | undefined, targets: number[], replace: (link: EventLink) => EventLink[]): EventLink | undefined {
    const wanted = new Set(targets);
    const tail: EventLink[] = [];
    let depth = 0;
    for (let link = last; link && wanted.size > 0; link = link.previous) {
        tail.push(link);
        if (wanted.delete(link.id)) depth = tail.length;
    }
    const changed = tail.slice(0, depth).reverse();
    return changed
        .flatMap((link) => (targets.includes(link.id) ? replace(link) : [link]))
        .reduce<EventLink | undefined>(
            (previous, { id, event }) => ({ id, event, previous }),
            changed[0] ? changed[0].previous : last
        );
}

function edited(last: EventLink | undefined, edits: Edit[]): EventLink | undefined {
    const events = new Map(edits.map(({ target, event }) => [target, event]));
    return rewrite(last, [...events.keys()], ({ id, event }) => [{ id, event: events.get(id) ?? event }]);
}

function changed(last: EventLink | undefined, seq: number, event: GameEvent | Correction): EventLink | undefined {
    switch (event.type) {
        case 'AMEND':
            return edited(last, [event]);
        case 'EDIT':
            return edited(last, event.edits);
        case 'INSERT':
            return rewrite(last, [event.before], (link) => [{ id: seq, event: event.event }, link]);
        case 'DELETE':
            return rewrite(last, event.targets, () => []);
        default:
            return { id: seq, event, previous: last };
    }
}

export function extendHistory(history: History, { seq, event }: JournalEntry): History {
    const { last, undo, redo, resumptions } = history;
    if (event.type === 'STATE') {
        return { ...history, state: event.state, resumptions: event.day ? [...resumptions, { seq, day: event.day }] : resumptions };
    }
    if (event.type === 'UNDO')
        return undo ? { ...history, last: undo.last, undo: undo.under, redo: { last, under: redo } } : history;
    if (event.type === 'REDO')
        return redo ? { ...history, last: redo.last, redo: redo.under, undo: { last, under: undo } } : history;

    const next = changed(last, seq, event);
    if (next === last) return history;
    const adjustsNewest = event.type === 'AMEND' && last?.id === event.target && undo?.last === last.previous;
    return {
        state: history.state === 'draft' ? 'inProgress' : history.state,
        last: next,
        undo: adjustsNewest ? undo : { last, under: undo },
        resumptions,
    };
}

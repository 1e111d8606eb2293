/** The steps around a value that lives elsewhere, newest last in `past` and first in `future`. */
export interface History<Value> {
    past: Value[];
    future: Value[];
}

export interface HistoryStep<Value> {
    history: History<Value>;
    value: Value;
}

const HISTORY_LIMIT = 50;

export const emptyHistory = <Value>(): History<Value> => ({ past: [], future: [] });

export function remember<Value>({ past }: History<Value>, replaced: Value): History<Value> {
    return { past: [...past, replaced].slice(-HISTORY_LIMIT), future: [] };
}

export function stepBack<Value>({ past, future }: History<Value>, current: Value): HistoryStep<Value> | undefined {
    const value = past.at(-1);
    return value === undefined ? undefined : { value, history: { past: past.slice(0, -1), future: [current, ...future] } };
}

export function stepForward<Value>({ past, future }: History<Value>, current: Value): HistoryStep<Value> | undefined {
    const [value, ...rest] = future;
    return value === undefined ? undefined : { value, history: { past: [...past, current], future: rest } };
}

/** The part of WebSocket that browsers, React Native and the `ws` package share. */
export interface Socket {
    send(text: string): void;
    close(): void;
    addEventListener(type: 'open' | 'error', listener: () => void): void;
    addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void;
    addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
}

export type Cancel = () => void;

export interface Timers {
    after: (ms: number, run: () => void) => Cancel;
    /** From 0 up to 1. */
    random: () => number;
}

interface Runtime<Handle> {
    setTimeout: (run: () => void, ms: number) => Handle;
    clearTimeout: (handle: NoInfer<Handle>) => void;
    Math: { random: () => number };
}

/** Real timers: `timersOf(globalThis)`. */
export function timersOf<Handle>(runtime: Runtime<Handle>): Timers {
    return {
        after: (ms, run) => {
            const handle = runtime.setTimeout(run, ms);
            return () => runtime.clearTimeout(handle);
        },
        random: () => runtime.Math.random(),
    };
}

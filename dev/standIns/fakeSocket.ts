import type { Socket } from '@rosinbook/shared/protocol';

type EventType = 'open' | 'message' | 'error' | 'close';
type Listener = (event: { data: unknown; code?: number }) => void;

/** The client's end of a socket in memory. */
export class FakeSocket implements Socket {
    private readonly listeners: Partial<Record<EventType, Listener>> = {};

    constructor(
        readonly send: (text: string) => void,
        readonly close: () => void
    ) {}

    addEventListener(type: EventType, listener: Listener): void {
        this.listeners[type] = listener;
    }

    emit(type: EventType, event: { data?: string; code?: number } = {}): void {
        this.listeners[type]?.({ data: undefined, ...event });
    }
}

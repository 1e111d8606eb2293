import { DEADLINE_MS } from './limits';
import type { Ping, Pong } from './messages';
import { refusalOfCloseCode, type Refusal } from './refusals';
import type { Cancel, Socket, Timers } from './socket';

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 5000;

interface LinkOptions<Incoming> {
    dial: () => Socket;
    timers: Timers;
    heartbeatMs: number;
    onOpen: () => void;
    onMessage: (message: Incoming) => void;
    /** The socket is lost. Another is dialled unless the server refused. */
    onDown: (refusal?: Refusal) => void;
}

interface Link<Outgoing> {
    /** False when there is no open socket; nothing is kept for later. */
    send: (message: Outgoing) => boolean;
    /** Checks the socket, or dials, at once: for a return to the foreground or to a network. */
    wake: () => void;
    /** Gives this socket up and dials another. */
    redial: () => void;
    close: () => void;
}

const isPong = (message: { type: string }): message is Pong => message.type === 'pong';

/**
 * A socket that keeps itself connected. It trusts only answers: after airplane mode a dead socket still
 * reports itself open and never fires `close`.
 */
export function createLink<Incoming extends { type: string }, Outgoing>(options: LinkOptions<Incoming>): Link<Outgoing> {
    const { timers } = options;
    let socket: Socket | undefined;
    let isOpen = false;
    let isClosed = false;
    let failures = 0;
    let cancelDeadline: Cancel | undefined;
    /** The next heartbeat while open, the next attempt while down. */
    let cancelNext: Cancel | undefined;

    function expectAnswer(): void {
        cancelDeadline ??= timers.after(DEADLINE_MS, () => lose());
    }

    function clearDeadline(): void {
        cancelDeadline?.();
        cancelDeadline = undefined;
    }

    function send(message: Outgoing | Ping): boolean {
        if (isOpen) socket?.send(JSON.stringify(message));
        return isOpen;
    }

    function beat(): void {
        cancelNext?.();
        cancelNext = timers.after(options.heartbeatMs, beat);
        expectAnswer();
        send({ type: 'ping' });
    }

    function opened(): void {
        isOpen = true;
        clearDeadline();
        cancelNext = timers.after(options.heartbeatMs, beat);
        options.onOpen();
    }

    function receive(data: unknown): void {
        clearDeadline();
        const message = JSON.parse(String(data)) as Incoming | Pong;
        // Only a heartbeat proves a socket sound: a server without its database accepts and then hangs up.
        if (isPong(message)) failures = 0;
        else options.onMessage(message);
    }

    function abandon(): void {
        const abandoned = socket;
        socket = undefined;
        isOpen = false;
        clearDeadline();
        cancelNext?.();
        abandoned?.close();
    }

    function lose(refusal?: Refusal): void {
        if (!socket) return;
        abandon();
        isClosed = refusal !== undefined;
        // The jitter keeps a whole grandstand from coming back in the same instant.
        const delay = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures++) * (0.5 + timers.random() / 2);
        if (!isClosed) cancelNext = timers.after(delay, dial);
        options.onDown(refusal);
    }

    function dial(): void {
        cancelNext?.();
        const dialled = options.dial();
        socket = dialled;
        expectAnswer();
        dialled.addEventListener('open', () => socket === dialled && opened());
        dialled.addEventListener('message', ({ data }) => socket === dialled && receive(data));
        dialled.addEventListener('error', () => socket === dialled && lose());
        dialled.addEventListener('close', ({ code = 0 }) => socket === dialled && lose(refusalOfCloseCode(code)));
    }

    dial();

    return {
        send,
        redial: () => lose(),
        wake: () => {
            if (isOpen) beat();
            else if (!socket && !isClosed) dial();
        },
        close: () => {
            isClosed = true;
            abandon();
        },
    };
}

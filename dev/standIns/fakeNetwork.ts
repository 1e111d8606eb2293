import type { Socket, Timers } from '@rosinbook/shared/protocol';
import { FakeSocket } from './fakeSocket';

interface Faults {
    /** The chance that any one message, request or answer is lost. 1 is airplane mode. */
    drop?: number;
    /** Each takes up to this long. A socket keeps its order; requests and different sockets overtake each other. */
    delayMs?: number;
    /** Connections are turned away. */
    refuse?: boolean;
}

export interface ServerEnd {
    send: (message: object) => void;
    close: (code: number) => void;
}

interface SocketServer<Message> {
    onMessage: (message: Message) => void;
    onClose?: () => void;
}

/** Carries requests and sockets in memory, as badly as `faults` says. */
export class FakeNetwork {
    faults: Faults = {};
    /** Everything that clients have sent. */
    readonly wire: string[] = [];

    constructor(private readonly timers: Timers) {}

    request<Answer>(body: unknown, serve: () => Answer): Promise<Answer> {
        this.wire.push(JSON.stringify(body));
        return new Promise((resolve, reject) => {
            const fail = (): void => reject(new Error('Network request failed'));
            const carry = this.lane();
            if (this.faults.refuse) return fail();
            carry(() => {
                try {
                    const answer = serve();
                    carry(() => resolve(answer), fail);
                } catch (error) {
                    carry(() => reject(error), fail);
                }
            }, fail);
        });
    }

    connect<Message extends { type?: string }>(accept: (end: ServerEnd) => SocketServer<Message>): Socket {
        const [up, down] = [this.lane(), this.lane()];
        let server: SocketServer<Message> | undefined;
        const end: ServerEnd = {
            send: (message) => {
                const data = JSON.stringify(message);
                down(() => socket.emit('message', { data }));
            },
            close: (code) => down(() => socket.emit('close', { code })),
        };
        const socket = new FakeSocket(
            (text) => {
                this.wire.push(text);
                const message = JSON.parse(text) as Message;
                up(() => (message.type === 'ping' ? end.send({ type: 'pong' }) : server?.onMessage(message)));
            },
            () => up(() => server?.onClose?.())
        );
        up(() => {
            if (this.faults.refuse) return end.close(1006);
            down(() => socket.emit('open'));
            server = accept(end);
        });
        return socket;
    }

    /** One direction of one connection. As with TCP, nothing arrives after something that was lost. */
    private lane(): (arrive: () => void, onLost?: () => void) => void {
        const underway: (() => void)[] = [];
        let isBroken = false;
        return (arrive, onLost) => {
            const { drop = 0, delayMs = 0 } = this.faults;
            isBroken ||= this.timers.random() < drop;
            if (isBroken) return onLost?.();
            underway.push(arrive);
            this.timers.after(this.timers.random() * delayMs, () => underway.shift()?.());
        };
    }
}

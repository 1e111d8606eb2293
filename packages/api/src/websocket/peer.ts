import {
    closeCodeOf,
    RefusedError,
    type MessageToCoach,
    type MessageToSpectator,
    type Ping,
    type Pong,
} from '@rosinbook/shared/protocol';
import type { Logger } from 'pino';
import type { RawData, WebSocket } from 'ws';
import type { ZodType } from 'zod';
import { SupersededError } from '../services/broadcasts';
import { describeError } from '../services/logs';
import { after } from '../services/timers';
import { MinuteBudget } from './minuteBudget';

export const TRY_AGAIN_LATER = 1013;

export const frameOf = (message: MessageToCoach | MessageToSpectator | Pong): Buffer => Buffer.from(JSON.stringify(message));

const PONG = frameOf({ type: 'pong' });
const AS_TEXT = { binary: false };

interface ListenOptions<Message> {
    schema: ZodType<Message | Ping>;
    messagesPerMinute: number;
    silenceMs: number;
    onMessage: (message: Message) => void;
}

const isPing = (message: { type?: string }): message is Ping => message.type === 'ping';

function read<Message>(schema: ZodType<Message>, data: RawData): Message | undefined {
    try {
        return schema.parse(JSON.parse(data.toString()));
    } catch {
        return undefined;
    }
}

/** One coach's or spectator's socket, with the guards that both need. */
export class Peer {
    constructor(
        private readonly socket: WebSocket,
        private readonly backlogBytes: number,
        private readonly log: Logger
    ) {
        socket.on('error', (error) => log.debug(describeError(error), 'Socket failed'));
    }

    get isOpen(): boolean {
        return this.socket.readyState === this.socket.OPEN;
    }

    listen<Message extends { type?: string }>({ schema, messagesPerMinute, silenceMs, onMessage }: ListenOptions<Message>): void {
        const budget = new MinuteBudget(messagesPerMinute);
        const drop = (): void => this.socket.terminate();
        let cancelDrop = after(silenceMs, drop);
        this.onClose(() => cancelDrop());
        this.socket.on('message', (data) => {
            if (!this.isOpen) return;
            if (!budget.spend()) return this.close(TRY_AGAIN_LATER);
            cancelDrop();
            cancelDrop = after(silenceMs, drop);
            const message = read(schema, data);
            if (!message) this.close(closeCodeOf('invalid'));
            else if (isPing(message)) this.send(PONG);
            else onMessage(message);
        });
    }

    onClose(listener: () => void): void {
        this.socket.once('close', listener);
    }

    /** A reader that has fallen behind is dropped, and resumes from its last entry when it can. */
    send(frame: Buffer): void {
        if (this.socket.bufferedAmount > this.backlogBytes) this.socket.terminate();
        else this.socket.send(frame, AS_TEXT);
    }

    close(code: number): void {
        this.socket.close(code);
    }

    fail(error: unknown): void {
        if (error instanceof RefusedError) return this.close(closeCodeOf(error.refusal));
        if (!(error instanceof SupersededError)) this.log.error(describeError(error), 'Could not serve a socket');
        this.close(TRY_AGAIN_LATER);
    }
}

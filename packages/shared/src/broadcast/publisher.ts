import {
    COACH_HEARTBEAT_MS,
    createLink,
    DEADLINE_MS,
    ENTRIES_IN_FLIGHT,
    RefusedError,
    type Cancel,
    type CoachMessage,
    type Crowd,
    type EndRequest,
    type Held,
    type MessageToCoach,
    type Refusal,
    type Timers,
} from '../protocol';
import type { BroadcastService } from './broadcastService';
import type { Feed } from './feed';

export interface PublisherOptions {
    service: Pick<BroadcastService, 'dial' | 'end'>;
    timers: Timers;
    token: string;
    broadcastId: string;
    feed: Feed;
    onAcked?: (seq: number) => void;
    onCrowd?: (crowd: Crowd) => void;
    /** After a refusal the publisher has stopped; otherwise it is trying again. */
    onDown?: (refusal?: Refusal) => void;
    /** The server holds all of a feed that is not live. */
    onSettled?: (feed: Feed) => void;
}

export interface Publisher {
    update: (feed: Feed) => void;
    wake: () => void;
    close: () => void;
}

/** What to send next so that the server comes to hold the feed. */
function messagesFor(broadcastId: string, held: Held, feed: Feed): CoachMessage[] {
    // The names are now shown another way, or the phone has gone back to an earlier copy of the game.
    if (held.seq > 0 && feed.entries[held.seq - 1]?.mark !== held.journalMark) return [{ type: 'restart', broadcastId }];

    const messages: CoachMessage[] = [];
    if (held.detailsMark !== feed.detailsMark)
        messages.push({ type: 'details', broadcastId, details: feed.details, mark: feed.detailsMark });
    if (held.status !== 'live' && feed.status === 'live') messages.push({ type: 'resume', broadcastId });
    for (const entry of feed.entries.slice(held.seq, held.seq + ENTRIES_IN_FLIGHT))
        messages.push({ type: 'entry', broadcastId, ...entry });
    return messages;
}

/**
 * Brings the server into line with one game's feed. It keeps no queue of its own: it compares the feed with what the server
 * last said it holds, so it carries on rightly from any break, the app's own restart included.
 */
export function startPublisher(options: PublisherOptions): Publisher {
    const { service, timers, token, broadcastId } = options;
    let { feed } = options;
    let held: Held | undefined;
    let unanswered = 0;
    let cancelDeadline: Cancel | undefined;

    function awaitAnswers(count: number): void {
        unanswered = count;
        cancelDeadline?.();
        if (count > 0) cancelDeadline = timers.after(DEADLINE_MS, link.redial);
    }

    function send(messages: CoachMessage[]): void {
        awaitAnswers(messages.length);
        messages.forEach(link.send);
    }

    function advance(): void {
        if (!held || unanswered > 0) return;
        const messages = messagesFor(broadcastId, held, feed);
        if (messages.length > 0) return send(messages);
        if (feed.status === 'live') return;
        if (feed.status === held.status) options.onSettled?.(feed);
        else end(held, feed.status);
    }

    function answered(now: Held | undefined): void {
        held = now;
        awaitAnswers(unanswered - 1);
        if (held && unanswered === 0) options.onAcked?.(held.seq);
        advance();
    }

    function end(before: Held, status: EndRequest['status']): void {
        awaitAnswers(1);
        service.end(token, broadcastId, { status, turn: before.turn }).then(
            () => held === before && answered({ ...before, status }),
            (error: unknown) => held === before && failEnding(error)
        );
    }

    function failEnding(error: unknown): void {
        if (!(error instanceof RefusedError)) return link.redial();
        close();
        options.onDown?.(error.refusal);
    }

    function forget(): void {
        held = undefined;
        awaitAnswers(0);
    }

    function close(): void {
        forget();
        link.close();
    }

    const link = createLink<MessageToCoach, CoachMessage>({
        dial: () => service.dial(token),
        timers,
        heartbeatMs: COACH_HEARTBEAT_MS,
        onOpen: () => send([{ type: 'open', broadcastId }]),
        onMessage: (message) => {
            if (message.type === 'crowd') options.onCrowd?.(message.crowd);
            if (message.type === 'ack') answered(message);
            if (message.type === 'gap') answered(held);
        },
        onDown: (refusal) => {
            forget();
            options.onDown?.(refusal);
        },
    });

    return {
        update: (next) => {
            if (next.mark === feed.mark) return;
            feed = next;
            advance();
        },
        wake: link.wake,
        close,
    };
}

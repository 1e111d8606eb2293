import {
    coachMessageSchema,
    ENTRIES_IN_FLIGHT,
    RefusedError,
    type CoachMessage,
    type Held,
    type MessageToCoach,
} from '@rosinbook/shared/protocol';
import type { Context } from '../context';
import type { Writer } from '../services/broadcasts';
import { frameOf, TRY_AGAIN_LATER, type Peer } from './peer';
import type { Room } from './room';

const MOST_UNANSWERED = 2 * ENTRIES_IN_FLIGHT;

const ack = (held: Held): MessageToCoach => ({ type: 'ack', ...held });

export function serveCoach(peer: Peer, token: string | undefined, { accounts, broadcasts, rooms, limits }: Context): void {
    const user = accounts.userOf(token);
    let opened: { writer: Writer; room: Room } | undefined;
    let lastAnswer: Promise<unknown> = user.catch((error: unknown) => peer.fail(error));
    let unanswered = 0;

    async function open(broadcastId: string): Promise<MessageToCoach> {
        const claim = { broadcastId, userId: await user };
        const held = await broadcasts.open(claim);
        opened = { writer: { ...claim, turn: held.turn }, room: rooms.enter(broadcastId) };
        await opened.room.admitCoach(peer);
        return ack(held);
    }

    async function answer(message: CoachMessage): Promise<MessageToCoach> {
        if (message.type === 'open' && !opened) return open(message.broadcastId);
        if (message.type === 'open' || message.broadcastId !== opened?.writer.broadcastId) throw new RefusedError('invalid');
        const { writer, room } = opened;
        switch (message.type) {
            case 'entry': {
                const held = await room.append(writer, { seq: message.seq, event: message.event }, message.mark);
                return message.seq > held.seq ? { type: 'gap', wanted: held.seq + 1 } : ack(held);
            }
            case 'details':
                return ack(await broadcasts.setDetails(writer, message.details, message.mark));
            case 'restart':
                return ack(await broadcasts.restart(writer));
            case 'resume':
                return ack(await broadcasts.resume(writer));
        }
    }

    async function reply(message: CoachMessage): Promise<void> {
        try {
            if (peer.isOpen) peer.send(frameOf(await answer(message)));
        } catch (error) {
            peer.fail(error);
        }
        unanswered--;
    }

    peer.listen<CoachMessage>({
        schema: coachMessageSchema,
        messagesPerMinute: limits.coachMessagesPerMinute,
        silenceMs: limits.coachSilenceMs,
        onMessage: (message) => {
            if (++unanswered > MOST_UNANSWERED) peer.close(TRY_AGAIN_LATER);
            else lastAnswer = lastAnswer.then(() => reply(message));
        },
    });
}

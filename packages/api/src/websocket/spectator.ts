import {
    CHEER_INTERVAL_MS,
    closeCodeOf,
    spectatorMessageSchema,
    type Cheer,
    type SpectatorMessage,
} from '@rosinbook/shared/protocol';
import type { Context } from '../context';
import type { Peer } from './peer';
import type { Room } from './room';

export function serveSpectator(peer: Peer, { rooms, limits }: Context): void {
    let room: Room | undefined;
    let nextCheerAt = 0;

    function hear(cheer: Cheer): void {
        if (performance.now() < nextCheerAt) return;
        nextCheerAt = performance.now() + CHEER_INTERVAL_MS;
        room?.audience.cheer(cheer);
    }

    peer.listen<SpectatorMessage>({
        schema: spectatorMessageSchema,
        messagesPerMinute: limits.spectatorMessagesPerMinute,
        silenceMs: limits.spectatorSilenceMs,
        onMessage: (message) => {
            if (message.type !== 'watch') return hear(message.cheer);
            if (room) return peer.close(closeCodeOf('invalid'));
            room = rooms.enter(message.broadcastId);
            room.admitSpectator(peer, message.epoch, message.seq).catch((error: unknown) => peer.fail(error));
        },
    });
}

import type { JournalEntry } from '../game';
import type { Cheer } from './cheers';
import { DEADLINE_MS, SPECTATOR_HEARTBEAT_MS } from './limits';
import { createLink } from './link';
import type { BroadcastDetails, BroadcastStatus, Crowd, MessageToSpectator, Snapshot, SpectatorMessage } from './messages';
import type { Cancel, Socket, Timers } from './socket';

export interface WatchedGame {
    epoch: number;
    status: BroadcastStatus;
    details: BroadcastDetails;
    journal: JournalEntry[];
}

export interface Watched {
    /** `gone`: the link is unknown, expired or deleted. */
    connection: 'connecting' | 'open' | 'reconnecting' | 'gone';
    /** The same object until the game changes, and kept while reconnecting. */
    game?: WatchedGame;
    crowd: Crowd;
}

interface FollowOptions {
    broadcastId: string;
    dial: () => Socket;
    timers: Timers;
    onChange: (watched: Watched) => void;
}

export interface Follower {
    /** False while disconnected. */
    cheer: (cheer: Cheer) => boolean;
    wake: () => void;
    redial: () => void;
    close: () => void;
}

export const NOTHING_WATCHED: Watched = { connection: 'connecting', crowd: { viewers: 0, coachOnline: false, cheers: {} } };

/** A spectator's copy of a broadcast, kept current and resumed from its last entry after every break. */
export function followBroadcast({ broadcastId, dial, timers, onChange }: FollowOptions): Follower {
    let watched = NOTHING_WATCHED;
    let cancelDeadline: Cancel | undefined;

    function update(change: Partial<Watched>): void {
        watched = { ...watched, ...change };
        onChange(watched);
    }

    function takeSnapshot({ epoch, status, details, after, entries }: Snapshot): void {
        const held = watched.game?.epoch === epoch ? watched.game.journal : [];
        if (held.length < after) return link.redial();
        cancelDeadline?.();
        update({ connection: 'open', game: { epoch, status, details, journal: [...held.slice(0, after), ...entries] } });
    }

    function takeEntry({ seq, event }: JournalEntry): void {
        const { game, connection } = watched;
        if (connection !== 'open' || game?.journal.length !== seq - 1) return link.redial();
        update({ game: { ...game, journal: [...game.journal, { seq, event }] } });
    }

    const link = createLink<MessageToSpectator, SpectatorMessage>({
        dial,
        timers,
        heartbeatMs: SPECTATOR_HEARTBEAT_MS,
        onOpen: () => {
            cancelDeadline = timers.after(2 * DEADLINE_MS, link.redial);
            link.send({ type: 'watch', broadcastId, epoch: watched.game?.epoch ?? 0, seq: watched.game?.journal.length ?? 0 });
        },
        onMessage: (message) => {
            if (message.type === 'snapshot') takeSnapshot(message);
            if (message.type === 'entry') takeEntry(message);
            if (message.type === 'crowd') update({ crowd: message.crowd });
        },
        onDown: (refusal) => {
            cancelDeadline?.();
            update(refusal ? { connection: 'gone', game: undefined } : { connection: 'reconnecting' });
        },
    });

    return {
        cheer: (cheer) => link.send({ cheer }),
        wake: link.wake,
        redial: link.redial,
        close: () => {
            cancelDeadline?.();
            link.close();
        },
    };
}

import type { BroadcastService } from '@rosinbook/shared/broadcast';
import type { JournalEntry } from '@rosinbook/shared/game';
import {
    closeCodeOf,
    PAGE_PATH,
    RefusedError,
    type BroadcastDetails,
    type CoachMessage,
    type Crowd,
    type Held,
    type MessageToCoach,
    type Snapshot,
    type Socket,
    type SpectatorMessage,
} from '@rosinbook/shared/protocol';
import type { FakeNetwork, ServerEnd } from './fakeNetwork';
import { TEST_LOGIN } from './testLogin';

interface Broadcast {
    id: string;
    owner: string;
    gameId: string;
    held: Held;
    epoch: number;
    details: BroadcastDetails;
    entries: JournalEntry[];
    coach?: ServerEnd;
    spectators: Set<ServerEnd>;
}

function snapshot({ epoch, held, details, entries }: Broadcast, after = entries.length): Snapshot {
    return { type: 'snapshot', epoch, status: held.status, details, after, entries: entries.slice(after) };
}

const tell = ({ spectators }: Broadcast, message: object): void => spectators.forEach((spectator) => spectator.send(message));

function write(broadcast: Broadcast, message: CoachMessage): MessageToCoach {
    const { held } = broadcast;
    if (message.type === 'entry') {
        const { seq, event, mark } = message;
        if (seq > held.seq + 1) return { type: 'gap', wanted: held.seq + 1 };
        if (seq <= held.seq) return { type: 'ack', ...held };
        broadcast.entries.push({ seq, event });
        tell(broadcast, { type: 'entry', seq, event });
        return { type: 'ack', ...Object.assign(held, { seq, journalMark: mark }) };
    }
    if (message.type === 'resume') held.status = 'live';
    if (message.type === 'details') [broadcast.details, held.detailsMark] = [message.details, message.mark];
    if (message.type === 'restart') {
        Object.assign(broadcast, { entries: [], epoch: broadcast.epoch + 1 });
        Object.assign(held, { seq: 0, journalMark: '' });
    }
    tell(broadcast, snapshot(broadcast));
    return { type: 'ack', ...held };
}

/** The API in memory, behind a network that can be set to drop, delay or refuse. */
export class FakeApi {
    /** Whom the next sign-in is for. */
    user = TEST_LOGIN.subject;
    /** Users by token. Clear it to expire every session. */
    readonly sessions = new Map<string, string>();
    readonly broadcasts = new Map<string, Broadcast>();
    private serial = 0;

    constructor(readonly network: FakeNetwork) {}

    readonly service: BroadcastService = {
        startSession: (proof) =>
            this.network.request(proof, () => {
                const token = `token-${++this.serial}`;
                this.sessions.set(token, this.user);
                return { token, userId: this.user };
            }),
        deleteAccount: (token) =>
            this.network.request({}, () => {
                this.ownedBy(token).forEach((broadcast) => this.remove(broadcast));
                this.sessions.delete(token);
            }),
        publish: (token, { gameId, details }) =>
            this.network.request({ gameId, details }, () => {
                const { id } = this.ownedBy(token).find((owned) => owned.gameId === gameId) ?? this.create(token, gameId, details);
                const link = `https://live.example.test${PAGE_PATH}/${id}`;
                return { broadcastId: id, link, qrPayload: link };
            }),
        end: (token, id, { status, turn }) =>
            this.network.request({ status, turn }, () => {
                const broadcast = this.claim(token, id, turn);
                broadcast.held.status = status;
                tell(broadcast, snapshot(broadcast));
            }),
        remove: (token, id) => this.network.request({}, () => this.remove(this.claim(token, id))),
        dial: (token) => {
            let turn: number | undefined;
            return this.network.connect<CoachMessage>((coach) => ({
                onMessage: (message) => {
                    try {
                        const broadcast = this.claim(token, message.broadcastId, turn);
                        if (message.type === 'open') [broadcast.coach, turn] = [coach, ++broadcast.held.turn];
                        coach.send(write(broadcast, message));
                    } catch (error) {
                        coach.close(error instanceof RefusedError ? closeCodeOf(error.refusal) : 1013);
                    }
                },
            }));
        },
    };

    readonly dialAsSpectator = (): Socket =>
        this.network.connect<SpectatorMessage>((spectator) => ({
            onMessage: (message) => {
                if (message.type !== 'watch') return;
                const broadcast = this.broadcasts.get(message.broadcastId);
                if (!broadcast) return spectator.close(closeCodeOf('gone'));
                broadcast.spectators.add(spectator);
                spectator.send(snapshot(broadcast, message.epoch === broadcast.epoch ? message.seq : 0));
            },
            onClose: () => this.broadcasts.forEach(({ spectators }) => spectators.delete(spectator)),
        }));

    announce(crowd: Crowd): void {
        this.broadcasts.forEach(({ coach }) => coach?.send({ type: 'crowd', crowd }));
    }

    private userOf(token: string): string {
        const user = this.sessions.get(token);
        if (!user) throw new RefusedError('signedOut');
        return user;
    }

    private ownedBy(token: string): Broadcast[] {
        const user = this.userOf(token);
        return [...this.broadcasts.values()].filter(({ owner }) => owner === user);
    }

    private claim(token: string, id: string, turn?: number): Broadcast {
        const broadcast = this.ownedBy(token).find((owned) => owned.id === id);
        if (!broadcast) throw new RefusedError(this.broadcasts.has(id) ? 'notOwner' : 'gone');
        if (turn !== undefined && turn !== broadcast.held.turn) throw new Error('Superseded');
        return broadcast;
    }

    private create(token: string, gameId: string, details: BroadcastDetails): Broadcast {
        const id = String(++this.serial).padStart(22, '0');
        const held: Held = { turn: 0, seq: 0, journalMark: '', detailsMark: '', status: 'live' };
        const broadcast: Broadcast = {
            id,
            owner: this.userOf(token),
            gameId,
            held,
            epoch: 1,
            details,
            entries: [],
            spectators: new Set(),
        };
        this.broadcasts.set(id, broadcast);
        return broadcast;
    }

    private remove({ id, coach, spectators }: Broadcast): void {
        this.broadcasts.delete(id);
        for (const end of [coach, ...spectators]) end?.close(closeCodeOf('gone'));
    }
}

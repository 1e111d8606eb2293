import { isDeepStrictEqual } from 'node:util';
import type { JournalEntry } from '@rosinbook/shared/game';
import { closeCodeOf, RefusedError, type Held } from '@rosinbook/shared/protocol';
import type { Broadcasts, StoredBroadcast, Writer } from '../services/broadcasts';
import type { Crowds } from '../services/crowds';
import { Audience } from './audience';
import { frameOf, type Peer } from './peer';

/** This process's copy of one broadcast. Its reads and writes take turns, so spectators get every change once and in order. */
export class Room {
    readonly audience = new Audience();

    private copy?: StoredBroadcast;
    private lastTask: Promise<unknown> = Promise.resolve();
    private tasks = 0;
    private nextRead?: Promise<void>;
    private wantedRevision = 0;
    /** A crowd that arrives together needs the same snapshot. */
    private lastSnapshot?: { revision: number; after: number; frame: Buffer };

    constructor(
        readonly id: string,
        private readonly broadcasts: Broadcasts,
        private readonly crowds: Crowds
    ) {}

    get isIdle(): boolean {
        return this.tasks === 0 && this.audience.hasLeft;
    }

    /** Reads the table unless the copy has reached `revision`. Callers who come together share one read. */
    catchUp(revision = Infinity): Promise<void> {
        this.wantedRevision = Math.max(this.wantedRevision, revision);
        this.nextRead ??= this.inTurn(async () => {
            const isBehind = (this.copy?.revision ?? 0) < this.wantedRevision;
            this.nextRead = undefined;
            this.wantedRevision = 0;
            if (isBehind) await this.read();
        });
        return this.nextRead;
    }

    async admitSpectator(peer: Peer, epoch: number, seq: number): Promise<void> {
        await this.catchUp();
        if (!this.copy) throw new RefusedError('gone');
        if (!peer.isOpen) return;
        this.audience.seat(peer, 'spectators');
        const canResume = epoch === this.copy.epoch && seq <= this.copy.entries.length;
        peer.send(this.snapshot(this.copy, canResume ? seq : 0));
    }

    async admitCoach(peer: Peer): Promise<void> {
        await this.catchUp();
        if (peer.isOpen) this.audience.seat(peer, 'coaches');
    }

    /** Commits an entry and, with no further read, passes it to the spectators here. */
    append(writer: Writer, entry: JournalEntry, mark: string): Promise<Held> {
        return this.inTurn(async () => {
            const { held, revision } = await this.broadcasts.append(writer, entry, mark);
            if (this.copy && revision === this.copy.revision + 1) {
                this.copy.revision = revision;
                this.relay(this.copy, entry);
            }
            return held;
        });
    }

    private inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
        this.tasks++;
        const result = this.lastTask.then(task);
        this.lastTask = result.catch(() => undefined).then(() => this.tasks--);
        return result;
    }

    private async read(): Promise<void> {
        const { copy } = this;
        const stored = await this.broadcasts.read(this.id, copy?.epoch ?? 0, copy?.entries.length ?? 0);
        if (!stored) return this.dismiss();
        if (!copy) this.audience.elsewhere = (await this.crowds.elsewhere([this.id]))[0] ?? this.audience.elsewhere;

        if (copy?.epoch === stored.epoch && copy.status === stored.status && isDeepStrictEqual(copy.details, stored.details)) {
            copy.revision = stored.revision;
            for (const entry of stored.entries) this.relay(copy, entry);
            return;
        }
        const kept = copy?.epoch === stored.epoch ? copy.entries : [];
        this.copy = { ...stored, entries: [...kept, ...stored.entries] };
        this.tellSpectators(this.snapshot(this.copy, kept.length));
    }

    private relay(copy: StoredBroadcast, entry: JournalEntry): void {
        copy.entries.push(entry);
        this.tellSpectators(frameOf({ type: 'entry', ...entry }));
    }

    private snapshot({ revision, epoch, status, details, entries }: StoredBroadcast, after: number): Buffer {
        if (this.lastSnapshot?.revision !== revision || this.lastSnapshot.after !== after) {
            const frame = frameOf({ type: 'snapshot', epoch, status, details, after, entries: entries.slice(after) });
            this.lastSnapshot = { revision, after, frame };
        }
        return this.lastSnapshot.frame;
    }

    private tellSpectators(frame: Buffer): void {
        for (const spectator of this.audience.spectators) spectator.send(frame);
    }

    private dismiss(): void {
        this.copy = undefined;
        for (const peer of this.audience.everyone) peer.close(closeCodeOf('gone'));
    }
}

import { CHEERS, type Cheer, type CheerCounts, type Crowd } from '@rosinbook/shared/protocol';
import { REPORT_LIFETIME_MS, type Tally } from '../services/crowds';
import { frameOf, type Peer } from './peer';

const RENEW_AFTER_MS = REPORT_LIFETIME_MS / 3;

/** The people at one broadcast: those connected to this process, and a count of the rest. */
export class Audience {
    readonly spectators = new Set<Peer>();
    readonly coaches = new Set<Peer>();
    elsewhere: Omit<Tally, 'id'> = { viewers: 0, coaches: 0, cheers: {} };

    private readonly unreportedCheers: CheerCounts = {};
    private reported = { viewers: 0, coaches: 0, at: 0 };
    private announced?: Buffer;

    get crowd(): Crowd {
        const { viewers, coaches, cheers } = this.elsewhere;
        return { viewers: viewers + this.spectators.size, coachOnline: coaches + this.coaches.size > 0, cheers };
    }

    get everyone(): Peer[] {
        return [...this.spectators, ...this.coaches];
    }

    /** Nobody is here, and the other processes have been told so. */
    get hasLeft(): boolean {
        return this.spectators.size + this.coaches.size === 0 && !this.hasNews;
    }

    private get hasNews(): boolean {
        const { viewers, coaches } = this.reported;
        return (
            viewers !== this.spectators.size ||
            coaches !== this.coaches.size ||
            CHEERS.some((cheer) => this.unreportedCheers[cheer])
        );
    }

    seat(peer: Peer, among: 'spectators' | 'coaches'): void {
        this[among].add(peer);
        peer.onClose(() => this[among].delete(peer));
        peer.send(frameOf({ type: 'crowd', crowd: this.crowd }));
        // The newcomer has heard something that the others have not, so the next count goes to all even if unchanged.
        this.announced = undefined;
    }

    cheer(cheer: Cheer, times = 1): void {
        this.unreportedCheers[cheer] = (this.unreportedCheers[cheer] ?? 0) + times;
    }

    dueReport(): Omit<Tally, 'id'> | undefined {
        if (!this.hasNews && performance.now() - this.reported.at < RENEW_AFTER_MS) return undefined;
        return { viewers: this.spectators.size, coaches: this.coaches.size, cheers: { ...this.unreportedCheers } };
    }

    markReported({ viewers, coaches, cheers }: Tally): void {
        this.reported = { viewers, coaches, at: performance.now() };
        for (const cheer of CHEERS) {
            this.cheer(cheer, -(cheers[cheer] ?? 0));
            if (!this.unreportedCheers[cheer]) delete this.unreportedCheers[cheer];
        }
    }

    announceCrowd(): void {
        const frame = frameOf({ type: 'crowd', crowd: this.crowd });
        if (this.announced?.equals(frame)) return;
        this.announced = frame;
        for (const peer of this.everyone) peer.send(frame);
    }
}

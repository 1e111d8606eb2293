import type { Logger } from 'pino';
import type { Broadcasts } from '../services/broadcasts';
import type { Crowds } from '../services/crowds';
import { describeError } from '../services/logs';
import { Room } from './room';

/** The broadcasts that someone on this process is connected to. */
export class Rooms {
    private readonly rooms = new Map<string, Room>();

    constructor(
        private readonly broadcasts: Broadcasts,
        private readonly crowds: Crowds,
        private readonly log: Logger
    ) {}

    enter(broadcastId: string): Room {
        const room = this.rooms.get(broadcastId) ?? new Room(broadcastId, this.broadcasts, this.crowds);
        this.rooms.set(broadcastId, room);
        return room;
    }

    /** A read that fails is made good by the next `countCrowds`, which compares revisions. */
    catchUp(broadcastId: string, revision?: number): void {
        const read = this.rooms.get(broadcastId)?.catchUp(revision);
        read?.catch((error: unknown) => this.log.warn(describeError(error), 'Could not read a broadcast'));
    }

    catchUpAll(): void {
        for (const broadcastId of this.rooms.keys()) this.catchUp(broadcastId);
    }

    /** Two statements, however many rooms and however loud the crowd. */
    async countCrowds(): Promise<void> {
        for (const room of this.rooms.values()) if (room.isIdle) this.rooms.delete(room.id);
        const rooms = [...this.rooms.values()];
        if (rooms.length === 0) return;

        const reports = rooms.flatMap(({ id, audience }) => {
            const report = audience.dueReport();
            return report ? [{ id, ...report }] : [];
        });
        if (reports.length > 0) await this.crowds.report(reports);
        for (const report of reports) this.rooms.get(report.id)?.audience.markReported(report);

        const tallies = new Map((await this.crowds.elsewhere(rooms.map(({ id }) => id))).map((tally) => [tally.id, tally]));
        for (const { id, audience } of rooms) {
            const tally = tallies.get(id);
            this.catchUp(id, tally?.revision);
            audience.elsewhere = tally ?? audience.elsewhere;
            audience.announceCrowd();
        }
    }
}

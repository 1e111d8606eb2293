import { randomUUID } from 'node:crypto';
import type { CheerCounts } from '@rosinbook/shared/protocol';
import type { Pool } from 'pg';

/** How long a process's report counts. A process that was killed stops renewing it. */
export const REPORT_LIFETIME_MS = 10_000;

export interface Tally {
    id: string;
    viewers: number;
    coaches: number;
    cheers: CheerCounts;
}

/** Viewers, coaches and cheers, added up across API processes. */
export class Crowds {
    private readonly processId = randomUUID();

    constructor(private readonly pool: Pool) {}

    /** Records who is connected here, and adds the cheers heard since the last report. */
    async report(tallies: Tally[]): Promise<void> {
        await this.pool.query(
            `WITH tallies AS (
                 SELECT t.* FROM json_to_recordset($1) AS t (id text, viewers integer, coaches integer, cheers json)
                 JOIN broadcasts b USING (id) FOR KEY SHARE OF b
             ), attended AS (
                 INSERT INTO attendance (broadcast_id, process_id, viewers, coaches, expires_at)
                 SELECT id, $2, viewers, coaches, now() + make_interval(secs => $3) FROM tallies
                 ON CONFLICT (broadcast_id, process_id)
                 DO UPDATE SET viewers = excluded.viewers, coaches = excluded.coaches, expires_at = excluded.expires_at
             )
             INSERT INTO cheers (broadcast_id, cheer, total)
             SELECT id, key, value::integer FROM tallies, json_each_text(tallies.cheers) ORDER BY id, key
             ON CONFLICT (broadcast_id, cheer) DO UPDATE SET total = least(cheers.total + excluded.total, 999999999)`,
            [JSON.stringify(tallies), this.processId, REPORT_LIFETIME_MS / 1000]
        );
    }

    /** On stopping, so that people who move to another process are not counted twice. */
    async withdraw(): Promise<void> {
        await this.pool.query('DELETE FROM attendance WHERE process_id = $1', [this.processId]);
    }

    /** For each broadcast that still exists: who is connected to the other processes, all cheers, and its revision. */
    async elsewhere(broadcastIds: string[]): Promise<(Tally & { revision: number })[]> {
        const { rows } = await this.pool.query<Tally & { revision: number }>(
            `SELECT b.id, b.revision, coalesce(a.viewers, 0) AS viewers, coalesce(a.coaches, 0) AS coaches,
                    (SELECT coalesce(json_object_agg(cheer, total ORDER BY cheer), '{}') FROM cheers WHERE broadcast_id = b.id) AS cheers
             FROM broadcasts b, LATERAL (
                 SELECT sum(viewers)::integer AS viewers, sum(coaches)::integer AS coaches FROM attendance
                 WHERE broadcast_id = b.id AND process_id <> $2 AND expires_at > now()
             ) a
             WHERE b.id = ANY ($1)`,
            [broadcastIds, this.processId]
        );
        return rows;
    }
}

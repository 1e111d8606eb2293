import { randomInt } from 'node:crypto';
import type { JournalEntry } from '@rosinbook/shared/game';
import {
    RefusedError,
    type BroadcastDetails,
    type BroadcastStatus,
    type EndRequest,
    type Held,
    type PublishRequest,
} from '@rosinbook/shared/protocol';
import type { Pool } from 'pg';
import type { Limits } from '../config/limits';
import { inTransaction } from './database';

export interface Claim {
    broadcastId: string;
    userId: string;
}

/** A socket's right to write, which lasts until another opens the same broadcast. */
export interface Writer extends Claim {
    turn: number;
}

export interface StoredBroadcast {
    revision: number;
    epoch: number;
    status: BroadcastStatus;
    details: BroadcastDetails;
    entries: JournalEntry[];
}

export class SupersededError extends Error {}

const HELD = 'turn, seq, status, journal_mark AS "journalMark", details_mark AS "detailsMark"';
const OWN = 'id = $1 AND owner_id = $2';
const OWN_TURN = `${OWN} AND turn = $3`;

const ID_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

const newBroadcastId = (): string => Array.from({ length: 22 }, () => ID_ALPHABET[randomInt(ID_ALPHABET.length)]).join('');

const valuesOf = ({ broadcastId, userId, turn }: Writer): unknown[] => [broadcastId, userId, turn];

/** Every write names the owner in its own statement, so no caller can forget to check. */
export class Broadcasts {
    constructor(
        private readonly pool: Pool,
        private readonly limits: Limits
    ) {}

    /** Safe to retry: a user's game keeps its first broadcast id. */
    create(userId: string, { gameId, details }: PublishRequest): Promise<string> {
        return inTransaction(this.pool, async (client) => {
            // The lock makes a user's simultaneous requests take turns, so that the count below is true.
            await client.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
            const { rows } = await client.query<{ id: string; gameId: string }>(
                'SELECT id, game_id AS "gameId" FROM broadcasts WHERE owner_id = $1',
                [userId]
            );
            const existing = rows.find((row) => row.gameId === gameId);
            if (existing) return existing.id;
            if (rows.length >= this.limits.broadcastsPerUser) throw new RefusedError('overLimit');

            const id = newBroadcastId();
            const values = [id, userId, gameId, JSON.stringify(details)];
            await client.query('INSERT INTO broadcasts (id, owner_id, game_id, details) VALUES ($1, $2, $3, $4)', values);
            return id;
        });
    }

    async open(claim: Claim): Promise<Held> {
        const sql = `UPDATE broadcasts SET turn = turn + 1 WHERE ${OWN} RETURNING ${HELD}`;
        const { rows } = await this.pool.query<Held>(sql, [claim.broadcastId, claim.userId]);
        return rows[0] ?? this.refuse(claim);
    }

    /** Commits the entry if it is the next one, and then has a revision. A duplicate or a gap changes nothing. */
    async append(writer: Writer, { seq, event }: JournalEntry, mark: string): Promise<{ held: Held; revision?: number }> {
        if (seq > this.limits.entriesPerGame) throw new RefusedError('overLimit');
        const json = JSON.stringify(event);
        const { rows } = await this.pool.query<Held & { revision: number }>({
            name: 'append',
            text: `WITH advanced AS (
                       UPDATE broadcasts
                       SET seq = $4, journal_mark = $5, journal_bytes = journal_bytes + $7, revision = revision + 1, last_entry_at = now()
                       WHERE ${OWN_TURN} AND seq = $4 - 1 AND journal_bytes + $7 <= $8 RETURNING revision, ${HELD}
                   ), stored AS (INSERT INTO entries (broadcast_id, seq, event) SELECT $1, $4, $6 FROM advanced)
                   SELECT * FROM advanced`,
            values: [...valuesOf(writer), seq, mark, json, Buffer.byteLength(json), this.limits.journalBytes],
        });
        if (rows[0]) {
            const { revision, ...held } = rows[0];
            return { held, revision };
        }
        const held = await this.held(writer);
        if (seq === held.seq + 1) throw new RefusedError('overLimit');
        return { held };
    }

    setDetails(writer: Writer, details: BroadcastDetails, mark: string): Promise<Held> {
        return this.change(this.pool, writer, 'details = $4, details_mark = $5', [JSON.stringify(details), mark]);
    }

    resume(writer: Writer): Promise<Held> {
        return this.change(this.pool, writer, "status = 'live'");
    }

    restart(writer: Writer): Promise<Held> {
        return inTransaction(this.pool, async (client) => {
            const held = await this.change(client, writer, "epoch = epoch + 1, seq = 0, journal_mark = '', journal_bytes = 0");
            await client.query('DELETE FROM entries WHERE broadcast_id = $1', [writer.broadcastId]);
            return held;
        });
    }

    async end(claim: Claim, { status, turn }: EndRequest): Promise<void> {
        const sql = `UPDATE broadcasts SET status = $4, revision = revision + 1 WHERE ${OWN} AND turn = coalesce($3, turn)`;
        const { rowCount } = await this.pool.query(sql, [claim.broadcastId, claim.userId, turn, status]);
        if (!rowCount) await this.refuse(claim);
    }

    async remove(claim: Claim): Promise<void> {
        const { rowCount } = await this.pool.query(`DELETE FROM broadcasts WHERE ${OWN}`, [claim.broadcastId, claim.userId]);
        if (!rowCount) await this.refuse(claim);
    }

    /** The broadcast with its entries after `seq`, or with all of them if its journal has restarted since `epoch`. */
    async read(broadcastId: string, epoch: number, seq: number): Promise<StoredBroadcast | undefined> {
        const { rows } = await this.pool.query<StoredBroadcast>({
            name: 'read',
            text: `SELECT revision, epoch, status, details, (
                       SELECT coalesce(json_agg(json_build_object('seq', e.seq, 'event', e.event) ORDER BY e.seq), '[]')
                       FROM entries e WHERE e.broadcast_id = b.id AND e.seq > CASE WHEN b.epoch = $2 THEN $3 ELSE 0 END
                   ) AS entries
                   FROM broadcasts b WHERE id = $1`,
            values: [broadcastId, epoch, seq],
        });
        return rows[0];
    }

    async detailsOf(broadcastId: string): Promise<BroadcastDetails | undefined> {
        const sql = 'SELECT details FROM broadcasts WHERE id = $1';
        return (await this.pool.query<{ details: BroadcastDetails }>(sql, [broadcastId])).rows[0]?.details;
    }

    private async held(writer: Writer): Promise<Held> {
        const { rows } = await this.pool.query<Held>(`SELECT ${HELD} FROM broadcasts WHERE ${OWN_TURN}`, valuesOf(writer));
        return rows[0] ?? this.refuse(writer);
    }

    private async change(db: Pick<Pool, 'query'>, writer: Writer, assignments: string, values: unknown[] = []): Promise<Held> {
        const sql = `UPDATE broadcasts SET ${assignments}, revision = revision + 1 WHERE ${OWN_TURN} RETURNING ${HELD}`;
        const { rows } = await db.query<Held>(sql, [...valuesOf(writer), ...values]);
        return rows[0] ?? this.refuse(writer, db);
    }

    /** Throws the reason why a write matched no row. */
    private async refuse({ broadcastId, userId }: Claim, db: Pick<Pool, 'query'> = this.pool): Promise<never> {
        const { rows } = await db.query<{ owner: string }>('SELECT owner_id AS owner FROM broadcasts WHERE id = $1', [broadcastId]);
        if (!rows[0]) throw new RefusedError('gone');
        throw rows[0].owner === userId ? new SupersededError() : new RefusedError('notOwner');
    }
}

import { RETENTION_DAYS } from '@rosinbook/shared/protocol';
import type { Pool } from 'pg';

/** Few enough for one statement to finish within its timeout, however long the API was down. */
const BATCH = 100;

export async function removeExpired(pool: Pool): Promise<void> {
    // A day's grace, in case this database's clock runs ahead of the one that checks tokens.
    await pool.query("DELETE FROM spent_nonces WHERE expires_at < now() - interval '1 day'");
    await pool.query('DELETE FROM attendance WHERE expires_at < now()');

    let removed = BATCH;
    while (removed === BATCH) {
        const { rowCount } = await pool.query(
            `DELETE FROM broadcasts WHERE id IN (
                 SELECT id FROM broadcasts WHERE last_entry_at < now() - make_interval(days => $1) LIMIT $2 FOR UPDATE SKIP LOCKED
             )`,
            [RETENTION_DAYS, BATCH]
        );
        removed = rowCount ?? 0;
    }
}

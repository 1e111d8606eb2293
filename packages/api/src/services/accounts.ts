import { createHash, createSecretKey, type KeyObject } from 'node:crypto';
import { RefusedError, type Session, type SignInProof } from '@rosinbook/shared/protocol';
import { jwtVerify, SignJWT } from 'jose';
import type { Pool } from 'pg';
import type { IdTokenVerifier } from './googleVerifier';

/** A season, so that a coach is not asked to sign in at the ballpark. */
const SESSION_LIFETIME = '180d';

export class Accounts {
    private readonly key: KeyObject;

    constructor(
        private readonly pool: Pool,
        private readonly verifyIdToken: IdTokenVerifier,
        sessionSecret: string
    ) {
        this.key = createSecretKey(sessionSecret, 'utf8');
    }

    /** An intercepted ID token is useless: it counts once, and only beside the secret behind its nonce. */
    async signIn({ idToken, secret }: SignInProof): Promise<Session> {
        const nonce = createHash('sha256').update(secret).digest('hex');
        const { subject, expiresAt } = await this.verifyIdToken(idToken, nonce);
        const { rows } = await this.pool.query<{ id: string }>(
            `WITH spent AS (INSERT INTO spent_nonces (nonce, expires_at) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING nonce)
             INSERT INTO users (google_subject) SELECT $3 FROM spent
             ON CONFLICT (google_subject) DO UPDATE SET google_subject = excluded.google_subject
             RETURNING id`,
            [nonce, expiresAt, subject]
        );
        const userId = rows[0]?.id;
        if (!userId) throw new RefusedError('signedOut');
        const claims = new SignJWT().setProtectedHeader({ alg: 'HS256' }).setSubject(userId).setExpirationTime(SESSION_LIFETIME);
        return { token: await claims.sign(this.key), userId };
    }

    /** The user behind a session token. A deleted account's tokens stop working at once. */
    async userOf(token = ''): Promise<string> {
        const { payload } = await jwtVerify(token, this.key, { algorithms: ['HS256'] }).catch(() => {
            throw new RefusedError('signedOut');
        });
        const { rows } = await this.pool.query<{ id: string }>('SELECT id FROM users WHERE id = $1', [payload.sub]);
        if (!rows[0]) throw new RefusedError('signedOut');
        return rows[0].id;
    }

    async remove(userId: string): Promise<void> {
        await this.pool.query('DELETE FROM users WHERE id = $1', [userId]);
    }
}

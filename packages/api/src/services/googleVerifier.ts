import { RefusedError } from '@rosinbook/shared/protocol';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export interface Identity {
    subject: string;
    expiresAt: Date;
}

/** Throws `RefusedError` for a bad token, and any other error when it cannot tell. */
export type IdTokenVerifier = (idToken: string, nonce: string) => Promise<Identity>;

class KeysUnreachableError extends Error {}

export function createGoogleVerifier(clientId: string, keysUrl = GOOGLE_KEYS_URL): IdTokenVerifier {
    const keys = createRemoteJWKSet(new URL(keysUrl));
    const findKey: JWTVerifyGetKey = (header, token) =>
        keys(header, token).catch((error: unknown) => {
            const isTokensFault = error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys;
            throw isTokensFault ? error : new KeysUnreachableError("Google's signing keys could not be fetched");
        });

    return async (idToken, nonce) => {
        const checks = { algorithms: ['RS256'], issuer: GOOGLE_ISSUERS, audience: clientId };
        const { payload } = await jwtVerify(idToken, findKey, checks).catch((error: unknown) => {
            throw error instanceof KeysUnreachableError ? error : new RefusedError('signedOut');
        });
        if (!payload.sub || !payload.exp || payload.nonce !== nonce) throw new RefusedError('signedOut');
        return { subject: payload.sub, expiresAt: new Date(payload.exp * 1000) };
    };
}

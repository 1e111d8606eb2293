import { startApi, type ApiOptions, type IdTokenVerifier, type RunningApi } from '@rosinbook/api';
import { RefusedError } from '@rosinbook/shared/protocol';
import { pino } from 'pino';
import { TEST_LOGIN } from '../standIns/testLogin';

const verifyTestLogin: IdTokenVerifier = async (idToken) => {
    if (idToken !== TEST_LOGIN.idToken) throw new RefusedError('signedOut');
    return { subject: TEST_LOGIN.subject, expiresAt: new Date() };
};

/** The real API, with the test login in Google's place. */
export function startDevApi(options: Pick<ApiOptions, 'databaseUrl' | 'port'> & Partial<ApiOptions>): Promise<RunningApi> {
    return startApi({
        host: '127.0.0.1',
        sessionSecret: 'known-to-all-so-for-development-only',
        verifyIdToken: verifyTestLogin,
        log: pino({ level: 'warn' }),
        ...options,
    });
}

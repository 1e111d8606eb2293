import type { SignIn } from '@rosinbook/mobile/src/services/signIn/signIn';
import type { SignInProof } from '@rosinbook/shared/protocol';
import { TEST_LOGIN } from './testLogin';

/** Stands in for Google: every prompt is answered at once with the test login. */
export function createFixedSignIn(): SignIn {
    const listeners = new Set<(proof: SignInProof) => void>();
    return {
        async prompt() {
            // The API takes each secret once.
            const secret = `${Date.now()}${Math.random()}`.padEnd(32, '0');
            listeners.forEach((listener) => listener({ idToken: TEST_LOGIN.idToken, secret }));
        },
        onProof(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}

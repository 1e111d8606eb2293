import { SIGN_IN_RETURN_PATH, type SignInProof } from '@rosinbook/shared/protocol';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomBytesAsync } from 'expo-crypto';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { isReturnLink } from './returnLink';
import type { Secrets, SignIn } from './signIn';

const PENDING_ATTEMPT = 'sign-in-attempt';

interface Attempt {
    secret: string;
    nonce: string;
    state: string;
}

async function randomHex(bytes: number): Promise<string> {
    return Array.from(await getRandomBytesAsync(bytes), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function newAttempt(): Promise<Attempt> {
    const secret = await randomHex(32);
    const state = `${Platform.OS === 'web' ? 'web' : 'app'}.${await randomHex(16)}`;
    return { secret, state, nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, secret) };
}

/** Google's prompt in the system browser, by way of the API's own pages. */
export function createGoogleSignIn(apiUrl: string, secrets: Secrets): SignIn {
    const listeners = new Set<(proof: SignInProof) => void>();
    let lastAnswer = Promise.resolve();
    let prepared: Promise<Attempt | undefined> | undefined;
    let activePrompt: Promise<void> | undefined;

    /** Ahead of the tap, so that nothing slow stands between it and the popup. */
    function prepare(): void {
        prepared = newAttempt().catch(() => undefined);
    }

    async function readAnswer(url: string): Promise<void> {
        const answer = new URLSearchParams(url.slice(url.indexOf('#') + 1));
        const [state, secret] = (await secrets.get(PENDING_ATTEMPT))?.split(' ') ?? [];
        if (!secret || answer.get('state') !== state) return;
        await secrets.remove(PENDING_ATTEMPT);
        const idToken = answer.get('id_token');
        if (idToken) listeners.forEach((listener) => listener({ idToken, secret }));
    }

    /** In turn, since one answer can come both as a link and as the prompt's result. */
    function takeAnswer(url: string | null): Promise<void> {
        if (url && isReturnLink(url)) lastAnswer = lastAnswer.then(() => readAnswer(url)).catch(() => undefined);
        return lastAnswer;
    }

    async function openPrompt(): Promise<void> {
        const { secret, nonce, state } = (await prepared) ?? (await newAttempt());
        prepare();
        await secrets.set(PENDING_ATTEMPT, `${state} ${secret}`);
        const startUrl = `${apiUrl}/auth/google/start?nonce=${nonce}&state=${state}`;
        const result = await openAuthSessionAsync(startUrl, Linking.createURL(SIGN_IN_RETURN_PATH));
        if (result.type === 'success') await takeAnswer(result.url);
    }

    return {
        prompt() {
            // A second attempt would overwrite the stored state, and the response to the open prompt would be discarded.
            activePrompt ??= openPrompt().finally(() => (activePrompt = undefined));
            return activePrompt;
        },
        onProof(listener) {
            listeners.add(listener);
            prepare();
            const links = Linking.addEventListener('url', ({ url }) => void takeAnswer(url));
            void Linking.getInitialURL().then(takeAnswer);
            return () => {
                listeners.delete(listener);
                links.remove();
            };
        },
    };
}

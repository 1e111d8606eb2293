import { redirectSystemPath } from '@rosinbook/mobile/app/+native-intent';
import { onWake } from '@rosinbook/mobile/src/services/broadcast/onWake';
import { createSharingServices } from '@rosinbook/mobile/src/services/createSharingServices';
import * as Linking from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createHash } from 'node:crypto';
import { AppState } from 'react-native';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
    createURL: (path) => `rosinbook://${path}`,
    addEventListener: jest.fn(() => ({ remove() {} })),
    getInitialURL: jest.fn(async () => null),
}));
jest.mock('expo-crypto', () => {
    const { createHash, randomBytes } = jest.requireActual('node:crypto');
    return {
        CryptoDigestAlgorithm: { SHA256: 'sha256' },
        getRandomBytesAsync: async (count) => randomBytes(count),
        digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
    };
});
jest.mock('expo-secure-store', () => {
    const values = new Map();
    return {
        getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
        setItemAsync: async (key, text) =>
            /^[\w.-]+$/.test(key) ? values.set(key, text) : Promise.reject(new Error('Invalid key')),
        deleteItemAsync: async (key) => values.delete(key),
    };
});

const settle = () => new Promise((resolve) => setTimeout(resolve));
const asked = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;
const answer = (state = asked().get('state')) => `rosinbook://signed-in#state=${state}&id_token=a.b.c`;
const openLink = (url) => Linking.addEventListener.mock.lastCall[1]({ url });

function launchApp() {
    const { signIn, broadcast } = createSharingServices('https://live.example.test/');
    const proofs = [];
    signIn.onProof((proof) => proofs.push(proof));
    return { signIn, broadcast, proofs };
}

test('the browser is given the secret’s hash, and an answer that comes two ways counts once', async () => {
    const { signIn, proofs } = launchApp();
    openAuthSessionAsync.mockImplementationOnce(async () => (openLink(answer()), { type: 'success', url: answer() }));
    await signIn.prompt();

    expect(proofs).toEqual([{ idToken: 'a.b.c', secret: expect.stringMatching(/^[0-9a-f]{64}$/) }]);
    const nonce = createHash('sha256').update(proofs[0].secret).digest('hex');
    expect(openAuthSessionAsync).toHaveBeenLastCalledWith(
        expect.stringMatching(`^https://live.example.test/auth/google/start\\?nonce=${nonce}&state=app\\.\\w{32}$`),
        'rosinbook://signed-in'
    );
});

test('a link that comes after the prompt said dismiss still signs in, and one with another state does not', async () => {
    const { signIn, proofs } = launchApp();
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
    await signIn.prompt();
    openLink(answer('app.someone-elses'));
    await settle();
    expect(proofs).toHaveLength(0);

    openLink(answer());
    await settle();
    expect(proofs).toHaveLength(1);
});

test('a double tap opens one prompt, and its response signs in', async () => {
    const { signIn, proofs } = launchApp();
    openAuthSessionAsync.mockClear().mockImplementationOnce(async () => ({ type: 'success', url: answer() }));
    await Promise.all([signIn.prompt(), signIn.prompt()]);

    expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
    expect(proofs).toHaveLength(1);
});

test('the prompt opens again after it failed', async () => {
    const { signIn, proofs } = launchApp();
    openAuthSessionAsync.mockRejectedValueOnce(new Error('No browser'));
    await expect(signIn.prompt()).rejects.toThrow('No browser');

    openAuthSessionAsync.mockImplementationOnce(async () => ({ type: 'success', url: answer() }));
    await signIn.prompt();
    expect(proofs).toHaveLength(1);
});

test('an attempt outlives the app, and its link opens no screen', async () => {
    openAuthSessionAsync.mockResolvedValueOnce({ type: 'dismiss' });
    await launchApp().signIn.prompt();
    Linking.getInitialURL.mockResolvedValueOnce(answer());
    const { proofs } = launchApp();
    await settle();

    expect(proofs).toHaveLength(1);
    expect(redirectSystemPath({ path: answer(), initial: true })).toBe('/');
    expect(redirectSystemPath({ path: answer(), initial: false })).toBeNull();
    expect(redirectSystemPath({ path: 'rosinbook://games', initial: false })).toBe('rosinbook://games');
});

test('a secret that the keystore cannot decrypt reads as absent', async () => {
    const { secrets } = createSharingServices('https://live.example.test/');
    await secrets.set('session', 'token');
    expect(await secrets.get('session')).toBe('token');

    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt'));
    expect(await secrets.get('session')).toBeNull();
});

test('only a return to the foreground wakes the socket', () => {
    const listener = jest.fn();
    const unsubscribe = onWake(listener);
    const emitAppState = AppState.addEventListener.mock.lastCall[1];
    for (const state of ['inactive', 'background', 'active']) emitAppState(state);
    unsubscribe();
    expect(listener).toHaveBeenCalledTimes(1);
});

test('a phone puts the session in the handshake’s header', () => {
    globalThis.WebSocket = jest.fn();
    launchApp().broadcast.dial('token');
    expect(WebSocket).toHaveBeenCalledWith('wss://live.example.test/ws/coach', 'rosinbook.v1', {
        headers: { Authorization: 'Bearer token' },
    });
});

test('a request that gets no answer times out, and a proxy’s 404 is not taken for a deleted broadcast', async () => {
    jest.useFakeTimers();
    globalThis.fetch = jest
        .fn()
        .mockImplementationOnce(
            (_url, { signal }) => new Promise((_resolve, reject) => (signal.onabort = () => reject(new Error('Aborted'))))
        )
        .mockResolvedValueOnce({ status: 404, json: async () => ({ message: 'No route' }) })
        .mockResolvedValueOnce({ status: 404, json: async () => ({ error: 'gone' }) });
    const remove = () => launchApp().broadcast.remove('token', 'id');

    await Promise.all([expect(remove()).rejects.toThrow('Aborted'), jest.advanceTimersByTimeAsync(15_000)]);
    await expect(remove()).rejects.not.toHaveProperty('refusal');
    await expect(remove()).rejects.toHaveProperty('refusal', 'gone');
    jest.useRealTimers();
});

import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { COACH_SOCKET_PATH, SUBPROTOCOL } from '@rosinbook/shared/protocol';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import request from 'supertest';
import { createGoogleVerifier } from '../services/googleVerifier';
import { clientOf, connect, newSecret, publish, watch } from './support/clients';
import { afterTest, database, serve } from './support/world';

const googles = await generateKeyPair('RS256');
const anothers = await generateKeyPair('RS256');
const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(googles.publicKey)), kid: 'one' }] });
const nonceOf = (secret) => createHash('sha256').update(secret).digest('hex');
const inSeconds = (seconds) => Math.floor(Date.now() / 1000) + seconds;

async function serveWithKeys(status = 200) {
    const keys = createServer((_request, response) => response.writeHead(status).end(keySet)).listen(0, '127.0.0.1');
    await once(keys, 'listening');
    afterTest(() => keys.close());
    const api = await serve({ verifyIdToken: createGoogleVerifier('our-client', `http://127.0.0.1:${keys.address().port}`) });
    return (proof) => request(api.url).post('/auth/google').send(proof);
}

const signedWith =
    (key, header = {}) =>
    (claims) =>
        new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid: 'one', ...header }).sign(key);

async function proofWith(claims = {}, sign = signedWith(googles.privateKey)) {
    const secret = newSecret();
    const usual = {
        iss: 'https://accounts.google.com',
        aud: 'our-client',
        sub: '1001',
        exp: inSeconds(3600),
        nonce: nonceOf(secret),
    };
    return { secret, idToken: await sign({ ...usual, ...claims }) };
}

test('a Google user keeps one id, under either spelling of the issuer', async () => {
    const post = await serveWithKeys();
    const first = await post(await proofWith()).expect(200);
    const again = await post(await proofWith({ iss: 'accounts.google.com' })).expect(200);
    const other = await post(await proofWith({ sub: '1002' })).expect(200);
    assert.equal(again.body.userId, first.body.userId);
    assert.notEqual(other.body.userId, first.body.userId);
});

for (const [fault, claims, sign] of [
    ['the wrong audience', { aud: 'another-client' }],
    ['the wrong issuer', { iss: 'https://accounts.example.test' }],
    ['a past expiry', { exp: inSeconds(-60) }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
    ['the nonce of another secret', { nonce: nonceOf('another') }],
    ['the wrong signature', {}, signedWith(anothers.privateKey)],
    ['an unknown key', {}, signedWith(anothers.privateKey, { kid: 'two' })],
    ['a symmetric signature', {}, signedWith(Buffer.from(keySet), { alg: 'HS256' })],
    ['no signature', {}, (claims) => new UnsecuredJWT(claims).encode()],
]) {
    test(`an ID token with ${fault} is refused`, async () => {
        const post = await serveWithKeys();
        await post(await proofWith(claims, sign)).expect(401, { error: 'signedOut' });
    });
}

test('a nonce counts once, even when offered to two processes at the same time', async () => {
    const posts = [await serveWithKeys(), await serveWithKeys()];
    const proof = await proofWith();
    const answers = await Promise.all([...posts, ...posts].map((post) => post(proof)));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 401, 401, 401]);
});

test('keys that cannot be fetched are the server’s fault, not the coach’s', async () => {
    const post = await serveWithKeys(500);
    await post(await proofWith()).expect(503);
});

test('an expired, forged or missing session is refused, and a socket is told so by its close code', async () => {
    const sessionSecret = newSecret();
    const api = await serve({ sessionSecret });
    const { userId } = await clientOf(api).startSession({ idToken: 'coach', secret: newSecret() });
    const session = (secret, seconds) =>
        signedWith(Buffer.from(secret), { alg: 'HS256' })({ sub: userId, exp: inSeconds(seconds) });

    for (const token of [await session(sessionSecret, -1), await session(newSecret(), 600), '']) {
        await assert.rejects(clientOf(api).deleteAccount(token), { refusal: 'signedOut' });
        const { socket, closed } = await connect(api, COACH_SOCKET_PATH, token);
        assert.equal(socket.protocol, SUBPROTOCOL);
        assert.equal(await closed, 4401);
    }
    await clientOf(api).deleteAccount(await session(sessionSecret, 600));
});

test('deleting an account ends its session and its broadcasts, and nobody else’s', async () => {
    const api = await serve();
    const [mine, theirs] = [await publish(api), await publish(api)];
    const spectator = watch(api, mine);
    await spectator.sees(({ connection }) => connection, 'open');

    await clientOf(api).deleteAccount(mine.token);

    await spectator.sees(({ connection }) => connection, 'gone');
    await assert.rejects(clientOf(api).remove(mine.token, mine.broadcastId), { refusal: 'signedOut' });
    assert.deepEqual(await database.query('SELECT id FROM broadcasts'), [{ id: theirs.broadcastId }]);
});

const google = { clientId: 'our-client', appScheme: 'rosinbook', webAppOrigin: 'https://app.example.test' };

test('the way to Google asks for an ID token, to be returned to our own page', async () => {
    const api = await serve({ google, publicUrl: 'https://live.example.test' });
    const attempt = { nonce: nonceOf('secret'), state: 'app.0123456789abcdef' };
    const query = { ...attempt, redirect_uri: 'https://elsewhere.example.test' };
    const { headers } = await request(api.url).get('/auth/google/start').query(query).redirects(0).expect(302);

    const prompt = new URL(headers.location);
    assert.equal(prompt.origin, 'https://accounts.google.com');
    assert.deepEqual(Object.fromEntries(prompt.searchParams), {
        ...attempt,
        client_id: 'our-client',
        redirect_uri: 'https://live.example.test/auth/google/callback',
        response_type: 'id_token',
        scope: 'openid email',
        prompt: 'select_account',
    });
});

test('the way back forwards Google’s answer to a configured target only', async () => {
    const api = await serve({ google });
    const page = await request(api.url).get('/auth/google/callback').set('Accept-Language', 'es-MX').expect(200);
    const script = await request(api.url).get('/auth/google/callback.js').buffer().expect(200);
    assert.equal(page.headers['cross-origin-opener-policy'], undefined);
    const [, href, web] = /<a href="(.*?)" data-web="(.*?)">Volver a Rosinbook</.exec(page.text);

    for (const [state, target] of [
        ['app.1', 'rosinbook://signed-in'],
        ['web.1', 'https://app.example.test/signed-in'],
        ['https://elsewhere.example.test', 'rosinbook://signed-in'],
    ]) {
        const link = { href, dataset: { web } };
        const jumps = [];
        const location = { hash: `#state=${state}&id_token=abc`, replace: (url) => jumps.push(url) };
        runInNewContext(script.text, {
            URLSearchParams,
            location,
            history: { replaceState() {} },
            document: { querySelector: () => link },
        });
        assert.deepEqual([link.href, ...jumps], [target + location.hash, target + location.hash]);
    }
});

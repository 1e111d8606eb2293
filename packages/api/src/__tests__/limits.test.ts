import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPECTATOR_SOCKET_PATH } from '@rosinbook/shared/protocol';
import request from 'supertest';
import { clientOf, connect, openAsCoach, publish, signIn, watch } from './support/clients';
import { feedFor, newGame } from './support/game';
import { eventually, serve } from './support/world';

const { details } = feedFor(newGame());
const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

test('a user’s broadcasts are limited, however they are timed', async () => {
    const api = await serve({ limits: { broadcastsPerUser: 2 } });
    const token = await signIn(api);
    const results = await Promise.allSettled(
        times(4, (index) => clientOf(api).publish(token, { gameId: `game${index}`, details }))
    );
    assert.deepEqual(
        results.flatMap(({ reason }) => reason?.refusal ?? []),
        ['overLimit', 'overLimit']
    );
});

for (const limits of [{ entriesPerGame: 2 }, { journalBytes: 60 }]) {
    test(`an entry past ${Object.keys(limits)} is refused, and the earlier ones stay`, async () => {
        const api = await serve({ limits });
        const game = await publish(api);
        const coach = await openAsCoach(api, game);
        await coach.ask(coach.entry(1));
        await coach.ask({ type: 'restart', broadcastId: game.broadcastId });
        for (const seq of [1, 2, 3]) coach.send(coach.entry(seq));
        assert.equal(await coach.closed, 4413);
        await watch(api, game).sees(({ game }) => game.journal.length, 2);
    });
}

test('a message that is malformed or too large closes only its own socket', async () => {
    const api = await serve();
    const game = await publish(api);
    const spectator = watch(api, game);
    const unknownEvent = JSON.stringify({
        type: 'entry',
        broadcastId: game.broadcastId,
        seq: 1,
        mark: '',
        event: { type: 'GOAL' },
    });

    for (const [text, code] of [
        ['{', 4400],
        ['null', 4400],
        ['['.repeat(50_000) + ']'.repeat(50_000), 4400],
        [unknownEvent, 4400],
        ['x'.repeat(200_000), 1009],
    ]) {
        const coach = await openAsCoach(api, game);
        coach.socket.send(text);
        assert.equal(await coach.closed, code);
    }
    const coach = await openAsCoach(api, game);
    const heckler = await connect(api, SPECTATOR_SOCKET_PATH);
    heckler.send(coach.entry(1, { type: 'UNDO' }));
    assert.equal(await heckler.closed, 4400);

    coach.send(coach.entry(1));
    await spectator.sees(({ game }) => game.journal.map(({ event }) => event.type), ['BALL']);
});

test('a socket that floods, or falls silent, is closed', async () => {
    const flooder = await connect(await serve({ limits: { spectatorMessagesPerMinute: 3 } }), SPECTATOR_SOCKET_PATH);
    times(4, () => flooder.send({ type: 'ping' }));
    assert.equal(await flooder.closed, 1013);
    assert.deepEqual(
        flooder.heard,
        times(3, () => ({ type: 'pong' }))
    );

    const mute = await connect(await serve({ limits: { spectatorSilenceMs: 50 } }), SPECTATOR_SOCKET_PATH);
    assert.equal(await mute.closed, 1006);
});

test('requests past the rate are refused', async () => {
    const api = await serve({ limits: { coachRequestsPerMinute: 1, pageRequestsPerMinute: 1, handshakesPerMinute: 1 } });
    await request(api.url).delete('/account').expect(401);
    await request(api.url).delete('/account').expect(429);
    await request(api.url).get('/').expect(200);
    await request(api.url).get('/').expect(429);
    await connect(api, SPECTATOR_SOCKET_PATH);
    await assert.rejects(connect(api, SPECTATOR_SOCKET_PATH), /429/);
    await request(api.url).get('/health').expect(200);
});

test('sockets are limited by the address that the trusted proxy saw, and a place freed can be taken', async () => {
    const api = await serve({ trustedProxies: 1, limits: { socketsPerAddress: 1 } });
    const from = (addresses) => connect(api, SPECTATOR_SOCKET_PATH, undefined, { headers: { 'X-Forwarded-For': addresses } });
    const first = await from('192.0.2.1');
    await from('192.0.2.2');
    await assert.rejects(from('192.0.2.99, 192.0.2.1'), /429/);

    first.socket.close();
    await eventually(() => from('192.0.2.1'));
});

test('a grandstand behind one address gets in', async () => {
    const api = await serve();
    const game = await publish(api);
    const pages = await Promise.all(times(300, () => request(api.url).get(`/watch/${game.broadcastId}`)));
    assert.ok(pages.every(({ status }) => status === 200));
    for (const spectator of times(300, () => watch(api, game))) await spectator.sees(({ crowd }) => crowd.viewers, 300);
});

test('a spectator who stops reading is dropped while the others keep up', async () => {
    const api = await serve();
    const game = await publish(api);
    const { broadcastId } = game;
    const coach = await openAsCoach(api, game);
    const slow = await connect(api, SPECTATOR_SOCKET_PATH);
    await slow.ask({ type: 'watch', broadcastId, epoch: 0, seq: 0 });
    slow.socket.pause();
    const quick = watch(api, game);
    await quick.sees(({ crowd }) => crowd.viewers, 2);

    const side = { ...details.setup.us, players: times(200, (index) => ({ id: `p${index}`, name: '김'.repeat(60) })) };
    const bulky = { ...details, setup: { ...details.setup, us: side, them: side } };
    for (let sent = 0; quick.seen.at(-1).crowd.viewers === 2; sent++) {
        assert.ok(sent < 1000, 'the slow spectator is still connected');
        await coach.ask({ type: 'details', broadcastId, mark: '', details: { ...bulky, pitchLimit: sent } });
        await quick.sees(({ game }) => game.details.pitchLimit, sent);
    }
    assert.ok(quick.seen.every(({ connection }) => connection !== 'reconnecting'));
});

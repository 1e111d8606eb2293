import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COACH_SOCKET_PATH } from '@rosinbook/shared/protocol';
import request from 'supertest';
import { broadcast, clientOf, connect, openAsCoach, publish, signIn, watch } from './support/clients';
import { feedFor, newGame } from './support/game';
import { database, serve } from './support/world';

const { details } = feedFor(newGame());
const stored = async ({ broadcastId }) =>
    (await database.query('SELECT status, seq FROM broadcasts WHERE id = $1', [broadcastId]))[0];

test('publishing is safe to retry, and another coach’s game of the same id has its own link', async () => {
    const api = await serve({ publicUrl: 'https://live.example.test' });
    const [mine, theirs] = [await signIn(api), await signIn(api)];
    const [first, second, other] = await Promise.all(
        [mine, mine, theirs].map((token) => clientOf(api).publish(token, { gameId: 'game', details }))
    );

    assert.match(first.link, /^https:\/\/live\.example\.test\/watch\/[A-Za-z0-9]{22}$/);
    assert.equal(first.qrPayload, first.link);
    assert.deepEqual(second, first);
    assert.notEqual(other.link, first.link);
});

test('another user cannot write to, end or delete a game', async () => {
    const api = await serve();
    const [mine, theirs] = [await publish(api), await publish(api)];
    const { broadcastId } = mine;

    await assert.rejects(clientOf(api).end(theirs.token, broadcastId, { status: 'ended' }), { refusal: 'notOwner' });
    await assert.rejects(clientOf(api).remove(theirs.token, broadcastId), { refusal: 'notOwner' });

    const opener = await connect(api, COACH_SOCKET_PATH, theirs.token);
    opener.send({ type: 'open', broadcastId });
    assert.equal(await opener.closed, 4403);

    const switcher = await openAsCoach(api, theirs);
    switcher.send({ ...switcher.entry(1), broadcastId });
    assert.equal(await switcher.closed, 4400);

    assert.deepEqual(await stored(mine), { status: 'live', seq: 0 });
});

test('ending needs no body, and an end delayed past a newer socket does nothing', async () => {
    const api = await serve();
    const game = await publish(api);
    const end = (body?) => request(api.url).post(`/games/${game.broadcastId}/end`).auth(game.token, { type: 'bearer' }).send(body);
    const { held } = await openAsCoach(api, game);
    await openAsCoach(api, game);

    await end({ status: 'stopped', turn: held.turn }).expect(409);
    assert.equal((await stored(game)).status, 'live');
    await end().expect(204);
    assert.equal((await stored(game)).status, 'ended');
});

test('deleting a broadcast sends everyone away and leaves nothing behind', async () => {
    const api = await serve();
    const game = await publish(api);
    const coach = await openAsCoach(api, game);
    await coach.ask(coach.entry(1));
    const spectator = watch(await serve(), game);
    await spectator.sees(({ game }) => game.journal.length, 1);

    await clientOf(api).remove(game.token, game.broadcastId);

    await spectator.sees(({ connection, game }) => [connection, game ?? null], ['gone', null]);
    assert.equal(await coach.closed, 4404);
    assert.deepEqual(await database.query('SELECT seq FROM entries WHERE broadcast_id = $1', [game.broadcastId]), []);
    await request(api.url)
        .get(`/watch/${game.broadcastId}`)
        .expect(404, /<title>Rosinbook</);
});

test('a broadcast expires 30 days after its last entry', async () => {
    const api = await serve();
    const [expired, recent, revived] = [await publish(api), await publish(api), await publish(api)];
    const age = ({ broadcastId }, age) =>
        database.query('UPDATE broadcasts SET last_entry_at = now() - $2::interval WHERE id = $1', [broadcastId, age]);
    await Promise.all([age(expired, '30 days 1 hour'), age(recent, '29 days 22 hours'), age(revived, '31 days')]);
    const coach = await openAsCoach(api, revived);
    await coach.ask(coach.entry(1));

    await watch(await serve(), expired).sees(({ connection }) => connection, 'gone');

    assert.ok(await stored(recent));
    assert.ok(await stored(revived));
});

test('the link preview names the teams, and markup in a name stays text', async () => {
    const api = await serve();
    const { broadcastId } = await publish(api, newGame({ opponent: `"></title><script>x</script> $& {{team}} $t(common)` }));

    const { text } = await request(api.url).get(`/watch/${broadcastId}`).expect(200);

    const title = 'Riverside Foxes vs &#34;&#62;&#60;/title&#62;&#60;script&#62;x&#60;/script&#62; $&#38; {{team}} $t(common)';
    assert.ok(text.includes(`<title>${title}</title>`), text);
    assert.ok(text.includes(`<meta property="og:title" content="${title}">`));
    assert.doesNotMatch(text, /Mateo/);
});

test('the page is not indexed, may embed YouTube, and works over plain http', async () => {
    const api = await serve();
    const { headers } = await request(api.url).get('/watch/nonsense').expect(404);
    assert.equal(headers['x-robots-tag'], 'noindex, nofollow');
    assert.equal(headers['referrer-policy'], 'strict-origin-when-cross-origin');
    assert.match(headers['content-security-policy'], /frame-src https:\/\/www\.youtube-nocookie\.com/);
    assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure-requests/);
});

test('a truncated or malformed link gets the page with status 404', async () => {
    const api = await serve();
    for (const path of ['/watch', '/watch/', '/watch/%zz'])
        await request(api.url)
            .get(path)
            .expect(404, /<title>Rosinbook</);
});

test('a link still opens when a messaging app includes the text after it', async () => {
    const api = await serve();
    const { broadcastId } = await publish(api);
    for (const suffix of ['.', ')', '/', encodeURIComponent('에서')])
        await request(api.url)
            .get(`/watch/${broadcastId}${suffix}`)
            .expect(200, /Riverside Foxes/);
    await request(api.url).get(`/watch/${broadcastId}x`).expect(404);
});

test('only the app’s own origin may call from a browser', async () => {
    const api = await serve({ appOrigins: ['https://app.example.test'] });
    const allowed = async (origin) =>
        (await request(api.url).options('/games').set('Origin', origin)).headers['access-control-allow-origin'];
    assert.equal(await allowed('https://app.example.test'), 'https://app.example.test');
    assert.equal(await allowed('https://elsewhere.example.test'), undefined);
});

test('bad requests get a clear answer, and the logs hold no token, name or link', async () => {
    const api = await serve();
    const game = await publish(api);
    broadcast(api, game);
    await watch(api, game).seesGame(game.game);
    await request(api.url).get(`/watch/${game.broadcastId}`).expect(200);
    const post = (body) => request(api.url).post('/games').auth(game.token, { type: 'bearer' }).type('json').send(body);

    await post('{"teamName": Foxes').expect(400, { error: 'invalid' });
    await post({ gameId: 'game', padding: 'x'.repeat(200_000) }).expect(413, { error: 'overLimit' });
    const { body } = await post({ gameId: 'game', details: { ...details, youtubeId: 'Mateo' } }).expect(400);
    assert.equal(body.field, 'details.youtubeId');

    const logs = api.logs.join('');
    assert.match(logs, /"route":"\/games"/);
    for (const secret of [game.token, game.broadcastId, 'Mateo', 'Foxes']) assert.ok(!logs.includes(secret), secret);
});

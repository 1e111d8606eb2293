import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SPECTATOR_SOCKET_PATH } from '@rosinbook/shared/protocol';
import request from 'supertest';
import { broadcast, connect, publish, watch } from './support/clients';
import { score } from './support/game';
import { database, eventually, serve, spawnProduction } from './support/world';

const fouls = (count) => Array(count).fill('foul');

test('processes that start together on an empty database migrate it once', async () => {
    const apis = await Promise.all([serve(), serve(), serve()]);
    for (const api of apis) await request(api.url).get('/health').expect(200, { status: 'ok' });
    assert.equal(apis.flatMap(({ logs }) => logs).filter((line) => line.includes('"Migrated"')).length, 1);
});

test('when the API is killed mid-game, no acknowledged entry is lost and everyone catches up unaided', async () => {
    const published = await publish(await serve());
    const doomed = spawnProduction();
    const api = { url: await doomed.url() };
    const coach = broadcast(api, published);
    const spectator = watch(api, published);
    let game = published.game;

    await eventually(() => {
        game = score(game, ...fouls(coach.state.acked === game.journal.length ? 40 : 0));
        coach.show(game);
        assert.ok(coach.state.acked > 80);
    });
    await doomed.kill('SIGKILL');

    await spectator.sees(({ connection }) => connection, 'reconnecting');
    const stored = await database.query('SELECT seq FROM entries WHERE broadcast_id = $1', [published.broadcastId]);
    assert.ok(stored.length >= coach.state.acked);

    game = score(game, 'single', 'homeRun');
    coach.show(game);
    await spawnProduction({ PORT: new URL(api.url).port }).url();
    await spectator.seesGame(game);
    await eventually(() => assert.equal(coach.state.acked, game.journal.length));
});

test('while the database is cut off nothing is acknowledged; afterwards every process catches up and listens again', async () => {
    const [one, other] = [await serve(), await serve({ limits: { crowdIntervalMs: 600_000 } })];
    const published = await publish(one);
    const coach = broadcast(one, published);
    const spectators = [watch(one, published), watch(other, published)];
    for (const spectator of spectators) await spectator.seesGame(published.game);

    await database.allowConnections(false);
    await eventually(async () => assert.deepEqual(await database.cutConnections(), []));
    let game = score(published.game, 'single', 'homeRun');
    coach.show(game);
    await eventually(() => assert.ok(coach.state.downs > 0));
    assert.ok(coach.state.acked <= published.game.journal.length);
    await request(one.url).get('/health').expect(503);
    await request(one.url).get(`/watch/${published.broadcastId}`).expect(200);
    spectators.push(watch(other, published));

    await database.allowConnections(true);
    for (const spectator of spectators) await spectator.seesGame(game);
    await eventually(async () => assert.equal(await database.listeners(), 2));

    game = score(game, ...fouls(150));
    coach.show(game);
    await database.cutConnections();
    for (const spectator of spectators) await spectator.seesGame(game);
    assert.equal(coach.state.refusal, undefined);
});

test('asked to stop, the API tells sockets to come back and exits cleanly', async () => {
    const api = spawnProduction();
    const { closed } = await connect({ url: await api.url() }, SPECTATOR_SOCKET_PATH);
    assert.equal(await api.kill('SIGTERM'), 0);
    assert.equal(await closed, 1012);
});

test('the API will not start without its settings, and names each one', async () => {
    const api = spawnProduction({ SESSION_SECRET: '', PUBLIC_URL: 'https://live.example.test/path' });
    assert.equal(await api.exited, 1);
    assert.deepEqual(
        api.logs.map(({ error }) => error),
        ['PUBLIC_URL: Give the origin alone, with no path. SESSION_SECRET: Not set.']
    );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { END_GAME, recordEvent, UNDO } from '@rosinbook/shared/game';
import { CHEER_INTERVAL_MS, SPECTATOR_SOCKET_PATH } from '@rosinbook/shared/protocol';
import { broadcast, connect, openAsCoach, publish, watch } from './support/clients';
import { newGame, score } from './support/game';
import { database, eventually, serve } from './support/world';

test('an entry is committed before it is acknowledged; a duplicate is acknowledged again; a gap names the seq wanted', async () => {
    const api = await serve();
    const game = await publish(api);
    const coach = await openAsCoach(api, game);
    const ack = { ...coach.held, seq: 1, journalMark: 'm1' };
    const stored = () => database.query('SELECT seq, event FROM entries WHERE broadcast_id = $1', [game.broadcastId]);

    assert.deepEqual(await coach.ask(coach.entry(1)), ack);
    assert.deepEqual(await stored(), [{ seq: 1, event: { type: 'BALL', side: 'us' } }]);
    assert.deepEqual(await coach.ask(coach.entry(1, UNDO)), ack);
    assert.deepEqual(await coach.ask(coach.entry(3)), { type: 'gap', wanted: 2 });
    assert.deepEqual(await stored(), [{ seq: 1, event: { type: 'BALL', side: 'us' } }]);
});

test('a returning spectator is sent only what is missing', async () => {
    const api = await serve();
    const game = await publish(api);
    const coach = await openAsCoach(api, game);
    for (const seq of [1, 2, 3]) await coach.ask(coach.entry(seq));
    const seqsFor = async (epoch, seq) => {
        const { ask } = await connect(api, SPECTATOR_SOCKET_PATH);
        return (await ask({ type: 'watch', broadcastId: game.broadcastId, epoch, seq })).entries.map((entry) => entry.seq);
    };

    assert.deepEqual(await seqsFor(1, 2), [3]);
    assert.deepEqual(await seqsFor(7, 2), [1, 2, 3]);
    assert.deepEqual(await seqsFor(1, 9), [1, 2, 3]);
});

test('a socket that a newer one has replaced can no longer write', async () => {
    const api = await serve();
    const game = await publish(api);
    const abandoned = await openAsCoach(api, game);
    const current = await openAsCoach(await serve(), game);

    abandoned.send(abandoned.entry(1));

    assert.equal(await abandoned.closed, 1013);
    assert.deepEqual(await current.ask(current.entry(2)), { type: 'gap', wanted: 1 });
});

test('fields that the protocol lacks are not passed on, and any text in a name is', async () => {
    const api = await serve();
    const name = 'O\'Neil "\\ \u0000 \ud83d <b>';
    const game = await publish(api, newGame({ opponent: name }));
    const coach = await openAsCoach(api, game);
    const event = { type: 'JOIN', side: 'us', playerId: 'new', bats: true, players: [{ id: 'new', name }] };

    await coach.ask(coach.entry(1, { ...event, note: 'private', players: [{ id: 'new', name, photo: 'a.jpg' }] }));

    await watch(await serve(), game).sees(({ game }) => [game.details.opponent, game.journal], [name, [{ seq: 1, event }]]);
});

test('with coach and spectator on different processes, the doorbell alone carries every kind of change', async () => {
    const neverCounting = { limits: { crowdIntervalMs: 600_000 } };
    const [one, other] = [await serve(neverCounting), await serve(neverCounting)];
    const published = await publish(one);
    const coach = broadcast(one, published);
    const spectator = watch(other, published);
    await spectator.seesGame(published.game);

    let game = recordEvent(score(published.game, 'single', 'homeRun'), UNDO);
    coach.show(game, { youtubeId: 'aB3_-xYz012' });
    await spectator.seesGame(game);
    await spectator.sees(({ game }) => game.details.youtubeId, 'aB3_-xYz012');

    const stoppedAtSeq = game.journal.length;
    game = score(game, 'strikeout');
    coach.show(game, { stoppedAtSeq });
    await spectator.sees(({ game }) => [game.status, game.journal.length], ['stopped', stoppedAtSeq]);

    coach.show(game);
    await spectator.sees(({ game }) => [game.status, game.journal.length], ['live', stoppedAtSeq + 1]);

    game = recordEvent(game, END_GAME);
    coach.show(game);
    await spectator.sees(({ game }) => game.status, 'ended');

    game = recordEvent(game, { type: 'DELETE', targets: [2] });
    coach.show(game);
    await spectator.seesGame(game);
    await spectator.sees(({ game }) => game.status, 'ended');
    assert.ok(spectator.seen.every(({ connection }) => connection !== 'reconnecting'));
});

test('choosing numbers only takes the names already sent off the server and the page', async () => {
    const api = await serve();
    const late = {
        type: 'JOIN',
        side: 'us',
        playerId: 'late',
        bats: true,
        players: [{ id: 'late', name: 'Luz Rivera', number: 9 }],
    };
    const published = await publish(api, score(recordEvent(newGame(), late), 'single'));
    const coach = broadcast(api, published);
    const spectator = watch(api, published);
    const namesIn = (value) => JSON.stringify(value).match(/Luz R\.|Mateo O\./g);
    await spectator.sees(namesIn, ['Mateo O.', 'Luz R.']);

    coach.show(published.game, { names: 'numbers' });

    await spectator.sees(({ game }) => [game.journal.length, namesIn(game)], [3, null]);
    const sql = 'SELECT details, event FROM broadcasts JOIN entries ON broadcast_id = id WHERE id = $1';
    assert.equal(namesIn(await database.query(sql, [published.broadcastId])), null);
});

test('viewers and the coach’s presence are counted across processes, and a lost coach ends nothing', async () => {
    const [one, other] = [await serve(), await serve()];
    const game = await publish(one);
    const coach = broadcast(one, game);
    const [near, far, leaving] = [watch(one, game), watch(other, game), watch(other, game)];
    await far.sees(({ crowd }) => crowd, { viewers: 3, coachOnline: true, cheers: {} });

    leaving.close();
    await eventually(() => assert.equal(coach.state.crowd.viewers, 2));

    coach.close();
    for (const spectator of [near, far])
        await spectator.sees(({ crowd, game }) => [crowd.coachOnline, game.status], [false, 'live']);
});

test('each spectator’s cheers count once a second, and everyone sees the totals', async () => {
    const [one, other] = [await serve(), await serve()];
    const game = await publish(one);
    const coach = broadcast(one, game);
    const [eager, calm] = [watch(one, game), watch(other, game)];
    for (const spectator of [eager, calm]) await spectator.sees(({ connection }) => connection, 'open');

    calm.cheer('heart');
    const startedAt = performance.now();
    await eventually(() => {
        eager.cheer('clap');
        assert.ok(coach.state.crowd.cheers.clap >= 3);
    });

    assert.ok(performance.now() - startedAt >= 2 * CHEER_INTERVAL_MS);
    await calm.sees(({ crowd }) => [crowd.cheers.heart, crowd.cheers.clap >= 3], [1, true]);
});

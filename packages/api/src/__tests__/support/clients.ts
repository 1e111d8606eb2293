import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createApiClient, startPublisher } from '@rosinbook/shared/broadcast';
import {
    COACH_SOCKET_PATH,
    followBroadcast,
    socketUrl,
    SPECTATOR_SOCKET_PATH,
    SUBPROTOCOL,
    timersOf,
} from '@rosinbook/shared/protocol';
import { WebSocket } from 'ws';
import { feedFor, newGame } from './game';
import { afterTest, eventually } from './world';

const timers = timersOf(globalThis);
const openSocket = (url: string, token: string) =>
    new WebSocket(url, SUBPROTOCOL, { headers: { Authorization: `Bearer ${token}` } });

export const clientOf = (api: { url: string }) => createApiClient(api.url, { fetch, openSocket, timers });

export const newSecret = () => randomBytes(32).toString('hex');

export const signIn = async (api, user = newSecret()) =>
    (await clientOf(api).startSession({ idToken: user, secret: newSecret() })).token;

export async function publish(api, game = newGame()) {
    const token = await signIn(api);
    return { token, game, ...(await clientOf(api).publish(token, { gameId: game.id, details: feedFor(game).details })) };
}

/** A bare socket, for saying what the app never would. */
export async function connect(api, path: string, token?: string, options = {}) {
    const socket = new WebSocket(socketUrl(api.url, path), token ? [SUBPROTOCOL, token] : SUBPROTOCOL, options);
    const heard = [];
    socket.on('message', (data) => heard.push(JSON.parse(data.toString())));
    const closed = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');
    afterTest(() => socket.terminate());

    const send = (message: object) => socket.send(JSON.stringify(message));
    const answers = () => heard.filter(({ type }) => type !== 'crowd');
    async function ask(message: object) {
        const before = answers().length;
        send(message);
        await eventually(() => assert.ok(answers().length > before, 'no answer'));
        return answers()[before];
    }
    return { socket, heard, closed, send, ask };
}

export async function openAsCoach(api, { token, broadcastId }) {
    const coach = await connect(api, COACH_SOCKET_PATH, token);
    const held = await coach.ask({ type: 'open', broadcastId });
    const entry = (seq: number, event: object = { type: 'BALL', side: 'us' }) => ({
        type: 'entry',
        broadcastId,
        seq,
        event,
        mark: `m${seq}`,
    });
    return { ...coach, held, entry };
}

/** The page's own logic. It reads `api.url` on every attempt, as a load balancer would choose again. */
export function watch(api, { broadcastId }) {
    const seen = [];
    const dial = () => new WebSocket(socketUrl(api.url, SPECTATOR_SOCKET_PATH), SUBPROTOCOL);
    const follower = followBroadcast({ broadcastId, dial, timers, onChange: (watched) => seen.push(watched) });
    afterTest(follower.close);
    const sees = (read, expected) => eventually(() => assert.deepEqual(read(seen.at(-1)), JSON.parse(JSON.stringify(expected))));
    return { ...follower, seen, sees, seesGame: (game) => sees((watched) => watched.game.journal, game.journal) };
}

/** The app's own logic. */
export function broadcast(api, { token, broadcastId, game }) {
    const state = { acked: 0, crowd: undefined, refusal: undefined, downs: 0, settled: false };
    const publisher = startPublisher({
        service: { dial: (...args) => clientOf(api).dial(...args), end: (...args) => clientOf(api).end(...args) },
        timers,
        token,
        broadcastId,
        feed: feedFor(game),
        onAcked: (acked) => Object.assign(state, { acked }),
        onCrowd: (crowd) => Object.assign(state, { crowd }),
        onDown: (refusal) => Object.assign(state, { refusal, downs: state.downs + 1 }),
        onSettled: () => Object.assign(state, { settled: true }),
    });
    afterTest(publisher.close);
    return { state, close: publisher.close, show: (next, choices?) => publisher.update(feedFor(next, choices)) };
}

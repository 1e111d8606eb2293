import { randomUUID } from 'node:crypto';
import {
    createApiClient,
    feedOf,
    startPublisher,
    type BroadcastChoices,
    type BroadcastService,
    type Feed,
    type Publisher,
} from '@rosinbook/shared/broadcast';
import type { Game } from '@rosinbook/shared/game';
import { SUBPROTOCOL, timersOf, type Published } from '@rosinbook/shared/protocol';
import type { Team } from '@rosinbook/shared/team';
import { WebSocket } from 'ws';
import { FOXES } from '../demo/foxes';
import { TEST_LOGIN } from '../standIns/testLogin';

const timers = timersOf(globalThis);

export interface ScriptedCoach extends Published {
    /** Sends this state of the game, connecting again if need be. */
    show: (game: Game, choices?: Partial<BroadcastChoices>) => void;
    disconnect: () => void;
    remove: () => Promise<void>;
}

export const apiClientFor = (apiUrl: string): BroadcastService =>
    createApiClient(apiUrl, { fetch, timers, openSocket: (url, token) => new WebSocket(url, [SUBPROTOCOL, token]) });

/** Publishes a game as the app does, with no app. Each call makes a new link. */
export async function goLive(apiUrl: string, first: Game, team: Team = FOXES): Promise<ScriptedCoach> {
    const service = apiClientFor(apiUrl);
    const feedFor = (game: Game, choices = {}): Feed => feedOf(game, team, 'en', { names: 'short', ...choices });
    const { token } = await service.startSession({ idToken: TEST_LOGIN.idToken, secret: randomUUID() });
    const published = await service.publish(token, { gameId: randomUUID(), details: feedFor(first).details });
    const { broadcastId } = published;
    let publisher: Publisher | undefined;

    const show: ScriptedCoach['show'] = (game, choices) => {
        const feed = feedFor(game, choices);
        publisher ??= startPublisher({ service, timers, token, broadcastId, feed });
        publisher.update(feed);
    };
    const disconnect = (): void => {
        publisher?.close();
        publisher = undefined;
    };

    show(first);
    return { ...published, show, disconnect, remove: () => service.remove(token, broadcastId) };
}

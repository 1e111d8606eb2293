import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { COACH_SOCKET_PATH, SPECTATOR_SOCKET_PATH, SUBPROTOCOL } from '@rosinbook/shared/protocol';
import { WebSocketServer } from 'ws';
import type { Context } from '../context';
import { bearerTokenOf } from '../middleware/bearerToken';
import { serveCoach } from './coach';
import { Peer } from './peer';
import { serveSpectator } from './spectator';
import { Turnstile } from './turnstile';

const SERVICE_RESTART = 1012;
const GOODBYE_MS = 1000;

const createEndpoint = (maxPayload: number): WebSocketServer =>
    new WebSocketServer({ noServer: true, maxPayload, handleProtocols: (offered) => offered.has(SUBPROTOCOL) && SUBPROTOCOL });

const sessionTokenOf = (request: IncomingMessage): string | undefined =>
    bearerTokenOf(request) ?? request.headers['sec-websocket-protocol']?.split(',')[1]?.trim();

function turnAway(socket: Duplex, status: string): void {
    socket.on('error', () => socket.destroy());
    socket.end(`HTTP/1.1 ${status}\r\nConnection: close\r\n\r\n`, () => socket.destroy());
}

async function closeEndpoint(endpoint: WebSocketServer): Promise<void> {
    for (const client of endpoint.clients) client.close(SERVICE_RESTART);
    const impatience = setTimeout(() => endpoint.clients.forEach((client) => client.terminate()), GOODBYE_MS);
    await new Promise((resolve) => endpoint.close(resolve));
    clearTimeout(impatience);
}

/**
 * Serves both sockets until the returned function is called. Origin is not checked: no cookie grants anything, and Android
 * makes its own up. A bad token is accepted and then closed with a code, since a refused handshake looks like a network fault.
 */
export function acceptSockets(server: Server, context: Context): () => Promise<unknown> {
    const { limits, log } = context;
    const turnstile = new Turnstile(limits, context.trustedProxies);
    const endpoints = new Map([
        [COACH_SOCKET_PATH, createEndpoint(limits.coachMessageBytes)],
        [SPECTATOR_SOCKET_PATH, createEndpoint(limits.spectatorMessageBytes)],
    ]);

    server.on('upgrade', (request, socket, head) => {
        const endpoint = endpoints.get(request.url ?? '');
        if (!endpoint) return turnAway(socket, '404 Not Found');
        if (!turnstile.admit(request)) return turnAway(socket, '429 Too Many Requests');
        endpoint.handleUpgrade(request, socket, head, (webSocket) => {
            const peer = new Peer(webSocket, limits.backlogBytes, log);
            if (request.url === COACH_SOCKET_PATH) serveCoach(peer, sessionTokenOf(request), context);
            else serveSpectator(peer, context);
        });
    });

    return () => Promise.all([...endpoints.values()].map(closeEndpoint));
}

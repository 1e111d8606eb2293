import {
    COACH_SOCKET_PATH,
    publishedSchema,
    refusalOfStatus,
    RefusedError,
    sessionSchema,
    socketUrl,
    type Socket,
    type Timers,
} from '../protocol';
import type { BroadcastService } from './broadcastService';

/** On phones `fetch` waits for ever by default. */
const REQUEST_TIMEOUT_MS = 15_000;

interface Network {
    fetch: (url: string, init: RequestInit) => Promise<Response>;
    openSocket: (url: string, token: string) => Socket;
    timers: Timers;
}

export function createApiClient(apiUrl: string, { fetch, openSocket, timers }: Network): BroadcastService {
    async function call(method: string, path: string, token?: string, body?: object): Promise<unknown> {
        const abort = new AbortController();
        const cancelTimeout = timers.after(REQUEST_TIMEOUT_MS, () => abort.abort());
        try {
            const headers = { 'Content-Type': 'application/json', ...(token && { Authorization: `Bearer ${token}` }) };
            const response = await fetch(apiUrl + path, {
                method,
                headers,
                body: body && JSON.stringify(body),
                signal: abort.signal,
            });
            if (response.status === 204) return undefined;
            const answer = (await response.json()) as { error?: unknown };
            if (response.ok) return answer;
            // A proxy's own 404 or 401 does not name a refusal, and says nothing about the broadcast or the session.
            const refusal = refusalOfStatus(response.status);
            throw refusal && answer.error === refusal
                ? new RefusedError(refusal)
                : new Error(`The API answered ${response.status}.`);
        } finally {
            cancelTimeout();
        }
    }

    return {
        startSession: async (proof) => sessionSchema.parse(await call('POST', '/auth/google', undefined, proof)),
        publish: async (token, request) => publishedSchema.parse(await call('POST', '/games', token, request)),
        end: async (token, broadcastId, request) => void (await call('POST', `/games/${broadcastId}/end`, token, request)),
        remove: async (token, broadcastId) => void (await call('DELETE', `/games/${broadcastId}`, token)),
        deleteAccount: async (token) => void (await call('DELETE', '/account', token)),
        dial: (token) => openSocket(socketUrl(apiUrl, COACH_SOCKET_PATH), token),
    };
}

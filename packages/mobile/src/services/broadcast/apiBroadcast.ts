import { createApiClient, type BroadcastService } from '@rosinbook/shared/broadcast';
import { timersOf } from '@rosinbook/shared/protocol';
import { openSocket } from './openSocket';

export const createApiBroadcast = (apiUrl: string): BroadcastService =>
    createApiClient(apiUrl, { fetch, openSocket, timers: timersOf(globalThis) });

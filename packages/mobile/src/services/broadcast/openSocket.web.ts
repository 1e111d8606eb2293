import { SUBPROTOCOL, type Socket } from '@rosinbook/shared/protocol';

/** A browser cannot set headers on a handshake, and an address ends up in logs. */
export const openSocket = (url: string, token: string): Socket => new WebSocket(url, [SUBPROTOCOL, token]);

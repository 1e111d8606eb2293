import { SUBPROTOCOL, type Socket } from '@rosinbook/shared/protocol';

/** React Native's WebSocket takes headers, which the browser's types know nothing of. */
type PhoneWebSocket = new (url: string, protocol: string, options: { headers: Record<string, string> }) => Socket;

export function openSocket(url: string, token: string): Socket {
    const WithHeaders: PhoneWebSocket = WebSocket;
    return new WithHeaders(url, SUBPROTOCOL, { headers: { Authorization: `Bearer ${token}` } });
}

import {
    followBroadcast,
    NOTHING_WATCHED,
    socketUrl,
    SPECTATOR_SOCKET_PATH,
    SUBPROTOCOL,
    timersOf,
    type Follower,
    type Watched,
} from '@rosinbook/shared/protocol';

export interface Broadcast {
    subscribe: (listener: () => void) => () => void;
    read: () => Watched;
    cheer: Follower['cheer'];
}

/** Follows a broadcast for as long as the page is open. */
export function tuneIn(broadcastId: string): Broadcast {
    const listeners = new Set<() => void>();
    let watched = NOTHING_WATCHED;

    const follower = followBroadcast({
        broadcastId,
        dial: () => new WebSocket(socketUrl(location.origin, SPECTATOR_SOCKET_PATH), SUBPROTOCOL),
        timers: timersOf(window),
        onChange: (next) => {
            watched = next;
            listeners.forEach((listener) => listener());
        },
    });

    window.addEventListener('offline', follower.redial);
    window.addEventListener('online', follower.wake);
    document.addEventListener('visibilitychange', () => {
        if (!document.hidden) follower.wake();
    });

    return {
        subscribe: (listener) => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        read: () => watched,
        cheer: follower.cheer,
    };
}

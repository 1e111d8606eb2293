export const PAGE_PATH = '/watch';
export const COACH_SOCKET_PATH = '/ws/coach';
export const SPECTATOR_SOCKET_PATH = '/ws/watch';

/** Names the protocol's version. A browser, which cannot set headers, offers its session token after it. */
export const SUBPROTOCOL = 'rosinbook.v1';

/** 128 random bits in base64url. */
export const BROADCAST_ID = /^[\w-]{22}$/;

export const socketUrl = (apiUrl: string, path: string): string => apiUrl.replace(/^http/, 'ws') + path;

/** The broadcast that a spectator page's path names, if it names one. */
export function broadcastIdOf(pathname: string): string | undefined {
    const [, page, id = ''] = pathname.split('/');
    return `/${page}` === PAGE_PATH && BROADCAST_ID.test(id) ? id : undefined;
}

/** Where in the app, after its scheme or origin, Google's answer is sent. */
export const SIGN_IN_RETURN_PATH = 'signed-in';

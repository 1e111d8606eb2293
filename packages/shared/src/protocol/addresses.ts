export const PAGE_PATH = '/watch';
export const COACH_SOCKET_PATH = '/ws/coach';
export const SPECTATOR_SOCKET_PATH = '/ws/watch';

/** Names the protocol's version. A browser, which cannot set headers, offers its session token after it. */
export const SUBPROTOCOL = 'rosinbook.v1';

/** 131 random bits. Letters and digits only: messaging apps cut a link at a final dash, and read underscores as italics. */
export const BROADCAST_ID = /^[A-Za-z0-9]{22}$/;

export const socketUrl = (apiUrl: string, path: string): string => apiUrl.replace(/^http/, 'ws') + path;

/** Ignores punctuation or non-Latin text after the id, which messaging apps include in a link. */
export function parseBroadcastId(pathname: string): string | undefined {
    const [, page, id = ''] = pathname.split(/[^A-Za-z0-9]/);
    return `/${page}` === PAGE_PATH && BROADCAST_ID.test(id) ? id : undefined;
}

/** Where in the app, after its scheme or origin, Google's answer is sent. */
export const SIGN_IN_RETURN_PATH = 'signed-in';

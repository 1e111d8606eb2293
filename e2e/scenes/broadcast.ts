import type { Page, WebSocketRoute } from '@playwright/test';
import type { BroadcastRecord } from '@rosinbook/shared/broadcast';
import type { Game } from '@rosinbook/shared/game';
import { closeCodeOf, COACH_SOCKET_PATH, type BroadcastStatus, type Held, type Refusal } from '@rosinbook/shared/protocol';
import { DEFAULT_SETTINGS } from '@rosinbook/shared/storage';
import { button, dialog, openApp, shown, textbox } from '../support/app';
import { VIDEO_ID } from '../support/spectator';
import { BROADCAST_ID, CROWD, FINAL_GAME, GAME_IN_PROGRESS } from './broadcastFixtures';
import type { Scene } from './scene';

type SocketHandler = (socket: WebSocketRoute) => void;

const SHARE_PATH = `/game/${GAME_IN_PROGRESS.id}/broadcast`;
const LIVE_PATH = `/game/${GAME_IN_PROGRESS.id}/live`;
const RECORD: BroadcastRecord = {
    id: GAME_IN_PROGRESS.id,
    teamId: GAME_IN_PROGRESS.teamId,
    userId: 'coach',
    broadcastId: BROADCAST_ID,
    link: `https://live.example.com/watch/${BROADCAST_ID}`,
    names: 'short',
};
const STOPPED_RECORD = { ...RECORD, stoppedAtSeq: GAME_IN_PROGRESS.journal.length };
const QUEUED_RECORD = { ...RECORD, ackedSeq: GAME_IN_PROGRESS.journal.length - 3 };

const ignoreMessages: SocketHandler = () => undefined;

function refuseMessages(refusal: Refusal): SocketHandler {
    return (socket) => socket.onMessage(() => socket.close({ code: closeCodeOf(refusal) }));
}

function acknowledgeMessages(status: BroadcastStatus): SocketHandler {
    const held: Held = { turn: 1, seq: 0, journalMark: '', detailsMark: '', status };
    return (socket) =>
        socket.onMessage((text) => {
            const { type, seq, mark } = JSON.parse(String(text));
            if (type === 'open') socket.send(JSON.stringify({ type: 'crowd', crowd: CROWD }));
            if (type === 'entry') Object.assign(held, { seq, journalMark: mark });
            if (type === 'details') held.detailsMark = mark;
            socket.send(JSON.stringify(type === 'ping' ? { type: 'pong' } : { type: 'ack', ...held }));
        });
}

interface SignedInOptions {
    game?: Game;
    records?: BroadcastRecord[];
    handleSocket?: SocketHandler;
}

/** Opens `path` with a stored session. `handleSocket` mocks the API's end of the coach's socket. */
async function openSignedIn(page: Page, path: string, options: SignedInOptions = {}) {
    const { game = GAME_IN_PROGRESS, records = [RECORD], handleSocket = acknowledgeMessages('live') } = options;
    await page.routeWebSocket(`**${COACH_SOCKET_PATH}`, handleSocket);
    await page.addInitScript(() => localStorage.setItem('rosinbook-secrets/session', 'token'));
    await openApp(page, path, {
        game: [game],
        broadcast: records,
        settings: [{ ...DEFAULT_SETTINGS, googleUserId: RECORD.userId }],
    });
}

export const BROADCAST_SCENES: Scene[] = [
    {
        name: 'broadcast-signed-out',
        async open(page, t) {
            await openApp(page, SHARE_PATH, { game: [GAME_IN_PROGRESS] });
            await button(page, t('broadcast.signIn.button')).waitFor();
        },
    },
    {
        name: 'broadcast-youtube-error',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { records: [] });
            await textbox(page, t('broadcast.youtube.label')).fill('youtube.com/@foxes/live');
            await shown(page, t('broadcast.youtube.channel')).waitFor();
        },
    },
    {
        name: 'broadcast-publishing',
        async open(page, t) {
            await page.route('**/games', () => undefined);
            await openSignedIn(page, SHARE_PATH, { records: [] });
            await button(page, t('broadcast.goLive')).tap();
            await shown(page, t('broadcast.notes.publishing')).waitFor();
        },
    },
    {
        name: 'broadcast-unreachable',
        async open(page, t) {
            // A captive portal. The browser would log an aborted request as an error.
            await page.route('**/games', (route) => route.fulfill({ contentType: 'text/html', body: 'Accept the Wi-Fi terms' }));
            await openSignedIn(page, SHARE_PATH, { records: [] });
            await button(page, t('broadcast.goLive')).tap();
            await shown(page, t('broadcast.problems.unreachable')).waitFor();
        },
    },
    {
        name: 'broadcast-live',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { records: [{ ...RECORD, youtubeId: VIDEO_ID }] });
            await shown(page, t('broadcast.status.live', { count: CROWD.viewers })).waitFor();
        },
    },
    {
        name: 'broadcast-offline',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { records: [QUEUED_RECORD], handleSocket: ignoreMessages });
            await shown(page, t('broadcast.notes.offline')).waitFor();
        },
    },
    {
        name: 'broadcast-session-expired',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { handleSocket: refuseMessages('signedOut') });
            await page.waitForFunction(() => !localStorage.getItem('rosinbook-secrets/session'));
            await shown(page, t('broadcast.signIn.again')).waitFor();
        },
    },
    {
        name: 'broadcast-other-account',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { records: [STOPPED_RECORD], handleSocket: refuseMessages('notOwner') });
            await button(page, t('broadcast.newLink')).waitFor();
        },
    },
    {
        name: 'broadcast-stopped',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { records: [STOPPED_RECORD], handleSocket: acknowledgeMessages('stopped') });
            await shown(page, t('broadcast.notes.stopped')).waitFor();
        },
    },
    {
        name: 'broadcast-final',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { game: FINAL_GAME, handleSocket: acknowledgeMessages('ended') });
            await shown(page, t('broadcast.status.ended')).waitFor();
        },
    },
    {
        name: 'broadcast-delete-dialog',
        async open(page, t) {
            await openSignedIn(page, SHARE_PATH, { handleSocket: ignoreMessages });
            await button(page, t('broadcast.delete.action')).tap();
            await dialog(page, t('broadcast.delete.title')).waitFor();
        },
    },
    {
        name: 'broadcast-pill-cheers',
        async open(page, t) {
            let coachSocket: WebSocketRoute;
            await openSignedIn(page, LIVE_PATH, {
                handleSocket(socket) {
                    coachSocket = socket;
                    acknowledgeMessages('live')(socket);
                },
            });
            await button(page, t('broadcast.status.live', { count: CROWD.viewers })).waitFor();
            const cheers = { ...CROWD.cheers, clap: CROWD.cheers.clap + 12 };
            coachSocket.send(JSON.stringify({ type: 'crowd', crowd: { ...CROWD, cheers } }));
            await page.getByRole('img', { name: t('broadcast.cheers', { count: 12 }) }).waitFor();
        },
    },
    {
        name: 'broadcast-pill-offline',
        async open(page, t) {
            await openSignedIn(page, LIVE_PATH, { records: [QUEUED_RECORD], handleSocket: ignoreMessages });
            await button(page, t('broadcast.status.waiting', { count: 3 })).waitFor();
        },
    },
    {
        name: 'broadcast-account',
        async open(page, t) {
            await page.route('**/games/*', () => undefined);
            await openSignedIn(page, '/settings', { records: [{ ...RECORD, id: 'deleted', deleting: true }] });
            await button(page, t('broadcast.account.delete')).waitFor();
            await shown(page, t('broadcast.delete.pending')).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'broadcast-account-delete-dialog',
        async open(page, t) {
            await openSignedIn(page, '/settings', { records: [] });
            await button(page, t('broadcast.account.delete')).tap();
            await dialog(page, t('broadcast.account.deleteTitle')).waitFor();
        },
    },
];

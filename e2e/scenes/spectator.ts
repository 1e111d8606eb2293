import type { Page, WebSocketRoute } from '@playwright/test';
import { feedOf, type BroadcastChoices } from '@rosinbook/shared/broadcast';
import { recordEvent, SUSPEND_GAME, type Game } from '@rosinbook/shared/game';
import { PAGE_PATH, SPECTATOR_SOCKET_PATH } from '@rosinbook/shared/protocol';
import { FOXES } from '../../dev/demo/foxes';
import { foxesGame } from '../../dev/demo/foxesGame';
import { button, shown } from '../support/app';
import { API_URL, LANGUAGE_CHUNK_GLOB, VIDEO_ID } from '../support/spectator';
import { BROADCAST_ID, CROWD, FINAL_GAME, GAME_IN_PROGRESS } from './broadcastFixtures';
import type { Scene } from './scene';

const LAST_OUT_GAME: Game = { ...FINAL_GAME, state: 'inProgress', journal: FINAL_GAME.journal.slice(0, -1) };

function createSnapshot(game: Game, choices: Partial<BroadcastChoices> = {}) {
    const { status, details, entries } = feedOf(game, FOXES, 'en', { names: 'short', ...choices });
    return { type: 'snapshot', epoch: 1, after: 0, status, details, entries };
}

/** Replaces the status 404 of an unknown broadcast id, which the browser would log as an error. */
async function openLink(page: Page, linkSuffix: string) {
    await page.route(`**${PAGE_PATH}/*`, async (route) => route.fulfill({ response: await route.fetch(), status: 200 }));
    await page.goto(`${API_URL}${PAGE_PATH}/${linkSuffix}`);
}

/** Opens the page on `tabName` with a mock socket that sends `messages`. Resolves to a function that disconnects it permanently. */
async function openPage(page: Page, messages: object[], tabName = 'live') {
    let openSocket: WebSocketRoute | undefined;
    let isDisconnected = false;
    await page.routeWebSocket(`**${SPECTATOR_SOCKET_PATH}`, (socket) => {
        if (isDisconnected) return socket.close();
        openSocket = socket;
        socket.onMessage((text) => {
            const replies = JSON.parse(String(text)).type === 'watch' ? messages : [{ type: 'pong' }];
            for (const reply of replies) socket.send(JSON.stringify(reply));
        });
    });
    await openLink(page, `${BROADCAST_ID}#${tabName}`);
    return async function disconnect() {
        isDisconnected = true;
        await openSocket?.close();
    };
}

async function openGame(page: Page, game: Game, { tabName = 'live', choices = {}, crowd = CROWD } = {}) {
    const disconnect = await openPage(page, [{ type: 'crowd', crowd }, createSnapshot(game, choices)], tabName);
    await page.getByRole('tabpanel').waitFor();
    // The score is highlighted when it appears, and axe would measure the contrast of an intermediate colour.
    await page.evaluate(() => document.getAnimations().forEach((animation) => animation.finish()));
    return disconnect;
}

/** Makes `import()` of a language reject. An aborted request would do so too, but the browser logs it as an error. */
function failLanguageImports(page: Page) {
    return page.route(LANGUAGE_CHUNK_GLOB, (route) => route.fulfill({ contentType: 'text/javascript', body: 'throw new Error()' }));
}

export const SPECTATOR_SCENES: Scene[] = [
    ...['cheer', 'lineup', 'live', 'stats'].map((tabName) => ({
        name: `spectator-${tabName}`,
        open: (page: Page) => openGame(page, GAME_IN_PROGRESS, { tabName }),
    })),
    ...['live', 'youtube', 'stats'].map((tabName) => ({
        name: `spectator-${tabName}-empty`,
        open: (page: Page) => openGame(page, foxesGame(), { tabName }),
    })),
    {
        name: 'spectator-lineup-opponent',
        async open(page) {
            await openGame(page, GAME_IN_PROGRESS, { tabName: 'lineup' });
            await button(page, GAME_IN_PROGRESS.opponent).click();
        },
    },
    {
        name: 'spectator-youtube',
        async open(page) {
            await page.route('https://www.youtube-nocookie.com/**', (route) =>
                route.fulfill({ contentType: 'text/html', body: '<body style="background: black">' })
            );
            await openGame(page, GAME_IN_PROGRESS, { tabName: 'youtube', choices: { youtubeId: VIDEO_ID } });
        },
    },
    {
        name: 'spectator-coach-offline',
        async open(page, t) {
            await openGame(page, GAME_IN_PROGRESS, { crowd: { ...CROWD, coachOnline: false } });
            await shown(page, t('spectator.notice.coach.text')).waitFor();
        },
    },
    {
        name: 'spectator-disconnected',
        async open(page, t) {
            const disconnect = await openGame(page, GAME_IN_PROGRESS, { tabName: 'cheer' });
            await disconnect();
            await shown(page, t('spectator.notice.own.text')).waitFor();
        },
    },
    {
        name: 'spectator-stopped',
        open: (page) => openGame(page, GAME_IN_PROGRESS, { choices: { stoppedAtSeq: GAME_IN_PROGRESS.journal.length } }),
    },
    { name: 'spectator-suspended', open: (page) => openGame(page, recordEvent(GAME_IN_PROGRESS, SUSPEND_GAME)) },
    {
        name: 'spectator-last-out',
        async open(page, t) {
            await openGame(page, LAST_OUT_GAME);
            await shown(page, t('spectator.result.lastOut')).waitFor();
        },
    },
    { name: 'spectator-final', open: (page) => openGame(page, FINAL_GAME) },
    {
        name: 'spectator-loading',
        async open(page) {
            await page.route(LANGUAGE_CHUNK_GLOB, () => undefined);
            await page.goto(API_URL, { waitUntil: 'domcontentloaded' });
            await page.getByRole('progressbar').waitFor();
        },
    },
    {
        name: 'spectator-connecting',
        async open(page, t) {
            await openPage(page, []);
            await shown(page, t('spectator.noGame.connecting.title')).waitFor();
        },
    },
    {
        name: 'spectator-unreachable',
        async open(page, t) {
            const disconnect = await openPage(page, []);
            await disconnect();
            await shown(page, t('spectator.noGame.reconnecting.text')).waitFor();
        },
    },
    {
        name: 'spectator-expired-link',
        async open(page, t) {
            await openLink(page, 'truncated');
            await shown(page, t('spectator.noGame.gone.title')).waitFor();
        },
    },
    {
        name: 'spectator-no-link',
        async open(page, t) {
            await page.goto(API_URL);
            await shown(page, t('spectator.noGame.noLink.title')).waitFor();
        },
    },
    {
        name: 'spectator-crash',
        async open(page, t) {
            // React logs the exception that this scene causes.
            await page.addInitScript(() => (console.error = () => undefined));
            await openPage(page, [{ ...createSnapshot(GAME_IN_PROGRESS), details: {} }]);
            await shown(page, t('spectator.noGame.crashed.title')).waitFor();
        },
    },
    {
        name: 'spectator-language-error',
        async open(page, t) {
            await openGame(page, GAME_IN_PROGRESS);
            await failLanguageImports(page);
            const picker = page.getByRole('combobox');
            await picker.selectOption((await picker.inputValue()) === 'en' ? 'es' : 'en');
            await shown(page, t('spectator.languageFailed')).waitFor();
        },
    },
];

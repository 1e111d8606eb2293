import type { Page } from '@playwright/test';
import type { Game } from '@rosinbook/shared/game';
import type { Team } from '@rosinbook/shared/team';
import { apiUrlBeside } from '../../dev/api/address';
import { goLive, type ScriptedCoach } from '../../dev/api/scriptedCoach';
import { APP_URL } from '../../dev/browser/appBuild';
import { test as base } from './app';

export const API_URL = apiUrlBeside(APP_URL);
export const LANGUAGE_CHUNK_GLOB = '**/assets/page-*.js';
export const VIDEO_ID = 'abcdefghijk';

/** "Harbor Hawks 3, Riverside Foxes 5", visitors first. Without a game, the reason why. */
export const headline = (page: Page) => page.getByRole('heading', { level: 1 });

/** The rows of the Live tab, newest first. */
export const plays = (page: Page) => page.getByRole('region', { name: 'Play-by-play' }).getByRole('listitem');

/** Reconnecting, stopped or suspended. Empty while all is well. */
export const notice = (page: Page) => page.getByRole('status');

/** Puts a switch in the page's socket. Call it before the page opens. */
export async function switchableSocket(page: Page) {
    const sockets = [];
    let isCut = false;
    await page.routeWebSocket(/\/ws\//, (socket) => {
        if (isCut) return socket.close();
        sockets.push(socket);
        socket.connectToServer();
    });
    return {
        cut: () => {
            isCut = true;
            return Promise.all(sockets.splice(0).map((socket) => socket.close()));
        },
        mend: () => {
            isCut = false;
        },
    };
}

interface Fixtures {
    /** Every address asked of another host. Each is answered here, so nothing leaves the machine. */
    outsideRequests: string[];
    /** Publishes a game and opens its link. */
    watch: (game: Game, team?: Team) => Promise<ScriptedCoach>;
}

export const test = base.extend<Fixtures>({
    outsideRequests: [
        async ({ context }, use) => {
            const requests: string[] = [];
            await context.route(
                ({ origin }) => origin !== API_URL,
                (route) => {
                    requests.push(route.request().url());
                    return route.fulfill({
                        contentType: 'text/html',
                        body: '<html lang="en"><title>Player</title><input aria-label="Position">',
                    });
                }
            );
            await use(requests);
        },
        { auto: true },
    ],
    watch: async ({ page }, use) => {
        const coaches: ScriptedCoach[] = [];
        await use(async (game, team) => {
            const coach = await goLive(API_URL, game, team);
            coaches.push(coach);
            await page.goto(coach.link);
            await page.getByRole('tablist').waitFor();
            return coach;
        });
        for (const coach of coaches) coach.disconnect();
    },
});

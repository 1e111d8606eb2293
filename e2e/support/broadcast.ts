import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { randomUUID } from 'node:crypto';
import { PNG } from 'pngjs';
import { foxesGame } from '../../dev/demo/foxesGame';
import { test as base, button, openApp } from './app';

/** `fan` is another phone: its own storage, and its own connection. */
export const test = base.extend<{ fan: Page }>({
    fan: async ({ browser }, use) => {
        const phone = await browser.newContext();
        await use(await phone.newPage());
        await phone.close();
    },
});

/** Every test signs in as the same coach, so each needs a game of its own. */
export async function openGame(page: Page) {
    const game = { ...foxesGame(), id: randomUUID() };
    await openApp(page, `/game/${game.id}/live`, { game: [game] });
}

export async function scanQrCode(page: Page) {
    const { data, width, height } = PNG.sync.read(await page.getByRole('img', { name: 'QR code' }).screenshot());
    return jsQR(new Uint8ClampedArray(data), width, height)!.data;
}

/** Signs in, goes live, lets the fan scan the code, and returns to the keys. */
export async function goLiveFor(fan: Page, coach: Page) {
    await button(coach, 'Go Live').tap();
    await button(coach, 'Sign in with Google').tap();
    await fan.goto(await scanQrCode(coach));
    await button(coach, 'Back').tap();
}

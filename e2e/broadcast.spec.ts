import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createScratchDatabase } from '../dev/api/database';
import { apiClientFor } from '../dev/api/scriptedCoach';
import { TEST_LOGIN } from '../dev/standIns/testLogin';
import { button, dialog, expect, radio, shown, tab } from './support/app';
import { goLiveFor, openGame, scanQrCode, test } from './support/broadcast';
import { endGame, press } from './support/live';
import { headline, notice, plays } from './support/spectator';

// `npm run bench -- spectator` measures the latency against the limit of 3 s.
test('acceptance 10: Go Live asks for Google, shows a QR code, and a run reaches another phone within 3 s @live', async ({
    page,
    fan,
}) => {
    await openGame(page);
    await goLiveFor(fan, page);
    await expect(headline(fan)).toHaveText('Riverside Foxes 0, Harbor Hawks 0');
    await expect(button(page, 'Live, 1 watching')).toBeVisible();

    await press(page, 'homeRun');

    await expect(headline(fan)).toHaveText('Riverside Foxes 1, Harbor Hawks 0', { timeout: 3000 });
});

test('acceptance 11: two plays scored in airplane mode arrive in order @live', async ({ page, fan }) => {
    await openGame(page);
    await goLiveFor(fan, page);
    await expect(button(page, 'Live, 1 watching')).toBeVisible();

    await page.context().setOffline(true);
    await press(page, 'single', 'homeRun');
    await expect(button(page, '2 plays waiting to be sent')).toBeVisible();
    await expect(notice(fan)).toContainText('Reconnecting');
    await expect(headline(fan)).toHaveText('Riverside Foxes 0, Harbor Hawks 0');

    await page.context().setOffline(false);
    await expect(plays(fan)).toHaveText([/Jun K\. homers/, /Chidi O\. singles/]);
    await expect(headline(fan)).toHaveText('Riverside Foxes 2, Harbor Hawks 0');
    await expect(notice(fan)).toBeEmpty();
    await expect(button(page, 'Live, 1 watching')).toBeVisible();
});

test('undo, a restart, names, stopping and the final all reach one link, and cheers come back @live', async ({ page, fan }) => {
    await openGame(page);
    await goLiveFor(fan, page);
    await press(page, 'homeRun', 'homeRun');
    await expect(headline(fan)).toHaveText('Riverside Foxes 2, Harbor Hawks 0');
    await page.reload();
    await button(page, /^Undo/).tap();
    await expect(headline(fan)).toHaveText('Riverside Foxes 1, Harbor Hawks 0');

    await button(page, 'Live, 1 watching').tap();
    await radio(page, 'Full').tap();
    await expect(plays(fan)).toContainText(['Okafor homers']);

    await button(page, 'Stop broadcast').tap();
    await expect(notice(fan)).toContainText('The coach stopped sharing');
    await button(page, 'Go live again').tap();
    await expect(notice(fan)).toBeEmpty();
    await button(page, 'Back').tap();
    await expect(button(page, 'Live, 1 watching')).toBeVisible();

    await tab(fan, 'Cheer').tap();
    await fan.getByRole('tabpanel').getByRole('button').first().tap();
    await expect(page.getByRole('img', { name: '1 cheer' })).toBeVisible();

    await endGame(page);
    await expect(fan.getByText(/^Final/).first()).toBeVisible();
});

test('a deleted link stops working, Go Live is then one tap, and Settings signs out @live', async ({ page, fan }) => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await openGame(page);
    await goLiveFor(fan, page);
    await button(page, 'Live, 1 watching').tap();
    await button(page, 'Delete broadcast').tap();
    await button(dialog(page, 'Delete this broadcast?'), 'Delete').tap();
    await expect(headline(fan)).toHaveText('This game isn’t here');
    await button(page, 'Back').tap();

    await button(page, 'Go Live').tap();
    const link = await scanQrCode(page);
    expect(link).not.toBe(fan.url());
    await button(page, 'Copy link').tap();
    await expect(shown(page, 'Link copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(link);

    await page.goto('/settings');
    await button(page, /Sign out/).tap();
    await expect(button(page, 'Sign in with Google')).toBeVisible();
    await page.goto('/');
    await expect(button(page, 'Sign in to keep sharing')).toBeVisible();
});

test('the production API refuses the test login @live', async () => {
    const database = await createScratchDatabase();
    const env = {
        DATABASE_URL: database.url,
        PUBLIC_URL: 'http://127.0.0.1',
        PORT: '0',
        SESSION_SECRET: randomUUID(),
        GOOGLE_CLIENT_ID: 'ours',
    };
    const api = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, '../packages/api/src/main.ts')], { env });
    const exited = once(api, 'exit');
    try {
        let port;
        createInterface(api.stdout).on('line', (line) => (port ??= JSON.parse(line).port));
        await expect.poll(() => port, { timeout: 60_000 }).toBeDefined();
        const signingIn = apiClientFor(`http://127.0.0.1:${port}`).startSession({
            idToken: TEST_LOGIN.idToken,
            secret: randomUUID(),
        });
        await expect(signingIn).rejects.toHaveProperty('refusal', 'signedOut');
    } finally {
        api.kill();
        await exited;
        await database.drop();
    }
});

import { button, expect, openApp, radio, shown, tab, test, textbox } from './support/app';

test.describe('language and theme', { tag: '@core' }, () => {
    test.use({ locale: 'zh-HK' });

    test("onboarding starts in the device's language, and the choice lasts", async ({ page }) => {
        await page.goto('/');
        await expect(radio(page, '繁體中文')).toBeChecked();
        await radio(page, '한국어').tap();
        await textbox(page, '팀 이름').fill('한강 폭스');
        await button(page, '팀 만들기').tap();
        await tab(page, '팀').tap();
        await button(page, '설정').tap();
        await radio(page, '다크').tap();

        await page.reload();
        await expect(radio(page, '다크')).toBeChecked();
        await expect(shown(page, 'English')).toHaveCSS('color', 'rgb(241, 244, 248)');
    });
});

test.describe('storage in a browser', { tag: '@core' }, () => {
    test('when it is full, a banner stays until the change is saved', async ({ page }) => {
        await openApp(page, '/player/new');
        await textbox(page, 'Name').fill('Pat Lee');
        await textbox(page, 'Number').fill('1');
        await page.evaluate(() => {
            for (let size = 2 ** 22; size >= 1; size /= 2) {
                try {
                    localStorage.setItem(`filler${size}`, 'x'.repeat(size));
                } catch {}
            }
        });
        await button(page, 'Save').tap();
        await expect(page.getByRole('alert')).toContainText('Recent changes are not saved');

        await page.evaluate(() => localStorage.removeItem(`filler${2 ** 22}`));
        await expect(page.getByRole('alert')).toBeHidden();
        await page.goto('/team');
        await expect(shown(page, 'Roster · 13')).toBeVisible();
    });

    test('an unreadable game is reported and listed in Settings', async ({ page }) => {
        await openApp(page, '/settings');
        await page.evaluate(() => localStorage.setItem('rosinbook/game:bad', '{"v":1,"da'));
        await page.reload();
        await expect(shown(page, /One saved item could not be read/)).toBeVisible();
        await button(page, 'OK').tap();
        await expect(shown(page, /could not be read/)).toBeHidden();
        await expect(shown(page, 'Damaged')).toBeVisible();
    });

    test('a second tab takes over, and the first cannot overwrite it', async ({ page, context }) => {
        await openApp(page, '/team');
        await expect(shown(page, 'Roster · 12')).toBeVisible();
        const second = await context.newPage();
        await second.goto('/player/kim/edit');
        await button(second, 'Delete player').tap();
        await expect(shown(second, 'Roster · 11')).toBeVisible();

        await button(page, 'Use it here').tap();
        await expect(shown(page, 'Roster · 11')).toBeVisible();
        await expect(shown(second, 'Open in another tab')).toBeVisible();
    });
});

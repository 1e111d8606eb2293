import { openApp, shown } from '../support/app';
import type { Scene } from './scene';

export const SETTINGS_SCENES: Scene[] = [
    {
        name: 'settings',
        async open(page, t) {
            await openApp(page, '/settings');
            await shown(page, t('data.backup.storage')).waitFor();
        },
    },
    {
        name: 'settings-unreadable-record',
        async open(page, t) {
            await openApp(page, '/settings');
            await page.evaluate(() => localStorage.setItem('rosinbook/game:truncated', '{"v":1,"da'));
            await page.reload();
            await shown(page, t('settings.unreadable.damaged')).scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'settings-unknown-route',
        async open(page, t) {
            await openApp(page, '/player/unknown');
            await shown(page, t('common.missing.title')).waitFor();
        },
    },
];

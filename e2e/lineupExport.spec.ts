import { brand } from '@rosinbook/shared/theme';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { FOXES } from '../dev/demo/foxes';
import { button, expect, radio, test } from './support/app';
import { openAutoLineup } from './support/lineup';

const LINEUP = { tag: '@lineup' };

function expectCard(bytes: Buffer, size: [number, number]) {
    const { width, height, data } = PNG.sync.read(bytes);
    const shareOf = (color: string) => {
        const wanted = parseInt(color.slice(1), 16);
        let count = 0;
        for (let offset = 0; offset < data.length; offset += 4) if (data.readUIntBE(offset, 3) === wanted) count++;
        return count / (width * height);
    };
    expect([width, height]).toEqual(size);
    expect(shareOf(brand.dirt), 'the infield').toBeGreaterThan(0.02);
    expect(shareOf(FOXES.uniform.primary), 'the tokens').toBeGreaterThan(0.025);
    expect(shareOf(brand.navyRaised), 'the batting order').toBeGreaterThan(0.08);
    expect(shareOf(brand.chalk), "the team's name").toBeGreaterThan(0.003);
}

test('acceptance 5: exporting 1:1 opens a square image in the share sheet', LINEUP, async ({ page }) => {
    // Chromium on Linux has no share sheet.
    await page.addInitScript(`
        navigator.canShare = () => true;
        navigator.share = async ({ files }) => {
            const reader = new FileReader();
            reader.onload = () => (window.shared = reader.result);
            reader.readAsDataURL(files[0]);
        };
    `);
    await openAutoLineup(page);
    await button(page, 'Export').tap();
    await radio(page, '1:1').tap();
    await button(page, 'Share image').tap();

    const [type, base64] = String(await (await page.waitForFunction('window.shared')).jsonValue()).split(',');
    expect(type).toBe('data:image/png;base64');
    expectCard(Buffer.from(base64, 'base64'), [1080, 1080]);
});

test('Standard and 9:16 download at their sizes, and the lineup copies as text', LINEUP, async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await openAutoLineup(page);
    await button(page, 'Export').tap();
    for (const [format, height] of [
        ['Standard', 1350],
        ['9:16', 1920],
    ] as const) {
        await radio(page.getByRole('dialog'), format).tap();
        const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Save image').tap()]);
        expectCard(await readFile(await download.path()), [1080, height]);
    }

    await button(page, 'Copy as text').tap();
    await expect
        .poll(() => page.evaluate(() => navigator.clipboard.readText()))
        .toContain('1. Chidi Okafor #7 · CF\n2. Jun Kim #4 · 2B');
});

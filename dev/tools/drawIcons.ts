import { chromium } from '@playwright/test';
import { brand, LOGO_PATHS } from '@rosinbook/shared/theme';
import path from 'node:path';
import { chromiumOptions } from '../browser/chromium';

const APP = path.join(__dirname, '../../packages/mobile/assets');
const PAGE = path.join(__dirname, '../../packages/web/public');

// `margin` is in the logo's own units. Android crops an adaptive icon to its middle two thirds.
const PICTURES = [
    { name: 'icon', size: 1024, margin: 18, ground: brand.navy },
    { name: 'adaptive-icon', size: 1024, margin: 42, ground: 'transparent' },
    { name: 'splash', size: 512, margin: 6, ground: 'transparent' },
    { name: 'favicon', size: 96, margin: 6, ground: brand.navy },
    { name: 'favicon', size: 180, margin: 10, ground: brand.navy, folder: PAGE },
    { name: 'preview', size: 630, width: 1200, margin: 24, ground: brand.navy, folder: PAGE },
];

async function drawIcons(): Promise<void> {
    const browser = await chromium.launch(chromiumOptions());
    for (const { name, size, width = size, margin, ground, folder = APP } of PICTURES) {
        const page = await browser.newPage({ viewport: { width, height: size } });
        const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
        const mark = `<path d="${LOGO_PATHS.join('')}" fill="${brand.accent}" fill-rule="evenodd"/>`;
        await page.setContent(
            `<body style="margin:0;background:${ground}"><svg display="block" width="${width}" height="${size}" viewBox="${viewBox}">${mark}</svg>`
        );
        await page.screenshot({ path: path.join(folder, `${name}.png`), omitBackground: ground === 'transparent' });
    }
    await browser.close();
}

void drawIcons();

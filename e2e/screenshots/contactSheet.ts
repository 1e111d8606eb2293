import type { Browser } from '@playwright/test';
import { VIEWPORTS } from '../../dev/browser/chromium';
import type { Variant } from '../scenes/scene';

const SHEET_WIDTH = 1880;
const WIDE_IMAGE_HEIGHT = 395;

export interface Screenshot {
    variant: Variant;
    png: Buffer;
}

function renderImageTag({ variant, png }: Screenshot) {
    const isWide = variant.size === 'tablet' || variant.size === 'desktop';
    const height = isWide ? WIDE_IMAGE_HEIGHT : VIEWPORTS[variant.size].height;
    return `<img height="${height}" src="data:image/png;base64,${png.toString('base64')}">`;
}

/** Writes `screenshots` side by side to `outputPath`: phones at full size, tablets and desktops scaled down. */
export async function writeContactSheet(browser: Browser, screenshots: Screenshot[], outputPath: string) {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH, height: WIDE_IMAGE_HEIGHT } });
    const style = 'margin:10px; display:flex; flex-wrap:wrap; align-items:start; gap:10px; background:#888';
    await page.setContent(`<body style="${style}">${screenshots.map(renderImageTag).join('')}</body>`);
    await page.screenshot({ path: outputPath, fullPage: true });
    await page.close();
}

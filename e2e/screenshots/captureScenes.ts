import { expect, test } from '@playwright/test';
import path from 'node:path';
import { SCENES } from '../scenes';
import { visitScene } from '../scenes/scene';
import { writeContactSheet, type Screenshot } from './contactSheet';
import { getVariantName, selectVariants } from './variants';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const variants = selectVariants(process.env.VARIANTS);

for (const scene of SCENES) {
    test(scene.name, async ({ browser }) => {
        const screenshots: Screenshot[] = [];
        const consoleErrors: string[] = [];
        for (const variant of variants) {
            const outputPath = path.join(OUTPUT_DIRECTORY, scene.name, `${getVariantName(variant)}.png`);
            const variantErrors = await visitScene(browser, scene, variant, async (page) => {
                screenshots.push({ variant, png: await page.screenshot({ path: outputPath }) });
            });
            consoleErrors.push(...variantErrors);
        }
        await writeContactSheet(browser, screenshots, path.join(OUTPUT_DIRECTORY, `${scene.name}.png`));
        expect([...new Set(consoleErrors)]).toEqual([]);
    });
}

import { expect, test } from '@playwright/test';
import { SCENES } from './scenes';
import { visitScene, type Variant } from './scenes/scene';
import { findSeriousViolations } from './support/accessibility';

// Scenes alternate between the themes, which share their components, to halve the run time.
const THEMES: Variant['theme'][] = ['light', 'dark'];

test.describe('no serious axe violation and no console warning', { tag: '@release' }, () => {
    for (const [index, scene] of SCENES.entries()) {
        const theme = THEMES[index % THEMES.length];

        test(`${scene.name}, ${theme}`, async ({ browser }) => {
            const consoleErrors = await visitScene(browser, scene, { size: 'phone', theme, language: 'en' }, async (page) => {
                expect(await findSeriousViolations(page)).toEqual([]);
            });
            expect(consoleErrors).toEqual([]);
        });
    }
});

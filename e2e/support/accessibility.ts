import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** One line for each element with a serious or critical axe violation. */
export async function findSeriousViolations(page: Page) {
    const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false, resultTypes: ['violations'] })
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

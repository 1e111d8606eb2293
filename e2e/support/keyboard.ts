import type { Locator } from '@playwright/test';
import { expect } from './app';

const MAX_TAB_COUNT = 80;

/** Presses Tab until `control` has focus, then Enter. Fails if `control` is not in the tab order. */
export async function activateByKeyboard(control: Locator) {
    const { keyboard } = control.page();
    const hasFocus = () => control.evaluate((element) => element === document.activeElement);
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT && !(await hasFocus()); tabCount++) await keyboard.press('Tab');
    await expect(control).toBeFocused();
    await keyboard.press('Enter');
}

import type { Locator } from '@playwright/test';

const MAX_TAB_COUNT = 80;

/** Moves the focus to `control` with Tab or Shift+Tab, then presses Enter. */
export async function activateByKeyboard(control: Locator) {
    const { keyboard } = control.page();
    const element = await control.elementHandle();
    for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
        const nextKey = await element!.evaluate((target) => {
            if (target === document.activeElement) return 'Enter';
            const isBeforeFocus = document.activeElement!.compareDocumentPosition(target) & Node.DOCUMENT_POSITION_PRECEDING;
            return isBeforeFocus ? 'Shift+Tab' : 'Tab';
        });
        await keyboard.press(nextKey);
        if (nextKey === 'Enter') return;
    }
    throw new Error(`${control} did not receive the focus within ${MAX_TAB_COUNT} presses of Tab.`);
}

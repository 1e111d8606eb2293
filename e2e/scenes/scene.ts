import type { Browser, Page } from '@playwright/test';
import { createI18n, type Language, type Translate } from '@rosinbook/shared/i18n';
import { APP_TEXTS } from '@rosinbook/shared/locales';
import { VIEWPORTS } from '../../dev/browser/chromium';

/** One state of one screen or sheet. The screenshots and the accessibility tests visit every scene. */
export interface Scene {
    /** In kebab case, starting with the area: `team-roster-empty`. */
    name: string;
    /** Resolves once the state is visible. `t` translates into the language of `page`. */
    open: (page: Page, t: Translate) => Promise<unknown>;
}

export interface Variant {
    size: keyof typeof VIEWPORTS;
    theme: 'light' | 'dark';
    language: Language;
}

// React Native Paper requests the native animation driver, which phones have and react-native-web reports as missing.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';
const STABLE_FRAME_COUNT = 6;
const MAX_FRAME_COUNT = 120;

/** Reanimated animates through inline styles, so the DOM stops changing when a sheet has finished sliding. */
async function waitForStableDom(page: Page) {
    await page.evaluate(
        async ([stableFrameCount, maxFrameCount]) => {
            await document.fonts.ready;
            let unchangedFrameCount = 0;
            const observer = new MutationObserver(() => (unchangedFrameCount = 0));
            observer.observe(document.body, { attributes: true, childList: true, subtree: true });
            for (let frame = 0; frame < maxFrameCount && unchangedFrameCount < stableFrameCount; frame++) {
                await new Promise(requestAnimationFrame);
                unchangedFrameCount += 1;
            }
            observer.disconnect();
        },
        [STABLE_FRAME_COUNT, MAX_FRAME_COUNT]
    );
}

/** Opens `scene` in a new browser context and calls `inspect`. Returns the console warnings and errors, and uncaught exceptions. */
export async function visitScene(browser: Browser, scene: Scene, variant: Variant, inspect: (page: Page) => Promise<unknown>) {
    const page = await browser.newPage({
        viewport: VIEWPORTS[variant.size],
        colorScheme: variant.theme,
        locale: variant.language,
    });
    const consoleErrors: string[] = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
        const isWarningOrError = ['warning', 'error'].includes(message.type());
        if (isWarningOrError && !message.text().startsWith(NATIVE_DRIVER_WARNING)) consoleErrors.push(message.text());
    });

    await scene.open(page, createI18n(variant.language, APP_TEXTS).t);
    await waitForStableDom(page);
    await inspect(page);
    await page.close();
    return consoleErrors;
}

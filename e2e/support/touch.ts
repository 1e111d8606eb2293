import type { Locator, Page } from '@playwright/test';

type Point = { x: number; y: number };

const STEPS_BETWEEN_POINTS = 8;

export async function centerOf(target: Locator) {
    await target.waitFor();
    const { x, y, width, height } = (await target.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** A finger that lands on the first point, passes through the rest, a frame a step, and lifts. */
export async function touchPath(page: Page, [first, ...rest]: Point[], beforeLifting?: () => Promise<unknown>) {
    const devTools = await page.context().newCDPSession(page);
    const send = async (type: 'touchStart' | 'touchMove' | 'touchEnd', ...touchPoints: Point[]) => {
        await devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
        await page.evaluate(() => new Promise(requestAnimationFrame));
    };

    await send('touchStart', first);
    let from = first;
    for (const to of rest) {
        for (let step = 1; step <= STEPS_BETWEEN_POINTS; step++) {
            const part = step / STEPS_BETWEEN_POINTS;
            await send('touchMove', { x: from.x + (to.x - from.x) * part, y: from.y + (to.y - from.y) * part });
        }
        from = to;
    }
    await beforeLifting?.();
    await send('touchEnd');
    await devTools.detach();
}

import type { Page } from '@playwright/test';
import type { ScoringKey } from '@rosinbook/shared/game';
import { button, dialog, expect } from './app';

export type Key = ScoringKey | 'sub' | 'more';

export const key = (page: Page, name: Key) => page.getByTestId(`key-${name}`);
export const panel = (page: Page) => page.getByRole('group', { name: 'Last play', exact: true });
export const lastPlay = (page: Page) => page.getByTestId('last-play');

/** Where each key is, by its name. */
export async function keyBoxes(page: Page) {
    const boxes = await page
        .getByTestId(/^key-/)
        .evaluateAll((keys) =>
            keys.map((each) => [each.dataset.testid!.replace('key-', ''), each.getBoundingClientRect().toJSON()])
        );
    return Object.fromEntries(boxes) as Record<Key, DOMRect>;
}

/** Waits for the first key alone. The rest are tapped where they are, without a look at the screen. */
export async function press(page: Page, first: Key, ...rest: Key[]) {
    await key(page, first).tap();
    if (rest.length === 0) return;
    const boxes = await keyBoxes(page);
    for (const { x, y, width, height } of rest.map((name) => boxes[name]))
        await page.touchscreen.tap(x + width / 2, y + height / 2);
}

/** Taps by test id: `runner-1`, `runner-play-steal`, `variant-doublePlay`, `base-<from>-third`, `fielder-SS`. */
export async function choose(page: Page, ...ids: string[]) {
    for (const id of ids) await page.getByTestId(id).tap();
}

/** One tap a word, each a key or a test id: "single out variant-doublePlay". */
export async function score(page: Page, taps: string) {
    for (const run of taps.split(/(\S+-\S+)/).map((part) => part.trim())) {
        if (run.includes('-')) await choose(page, run);
        else if (run) await press(page, ...(run.split(/\s+/) as [Key, ...Key[]]));
    }
}

export async function chooseFromMore(page: Page, action: string) {
    await press(page, 'more');
    await button(dialog(page, 'More'), new RegExp(`^${action}`)).tap();
}

/** Ends the game where it stands, which opens the ratings. */
export async function endGame(page: Page) {
    await chooseFromMore(page, 'End game');
    await button(dialog(page, 'End the game?'), 'End game').tap();
}

export async function expectCount(page: Page, balls: number, strikes: number, outs: number) {
    await expect(page.getByTestId('count')).toHaveAccessibleName(`Balls ${balls}, strikes ${strikes}, outs ${outs}`);
}

export async function expectHalf(page: Page, half: string) {
    await expect(page.getByTestId('inning')).toHaveAccessibleName(half);
}

/** A row of the line score in view, such as `line-home` "1 0 2" or `totals-us` "3 5 0". */
export async function expectRow(page: Page, row: `line-${'away' | 'home'}` | `totals-${'us' | 'them'}`, figures: string) {
    const cells = page.getByRole('group', { name: 'Line score' }).getByTestId(row);
    await expect.poll(async () => (await cells.allTextContents()).join(' ').trim()).toBe(figures);
}

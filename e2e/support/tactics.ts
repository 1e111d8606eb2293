import type { Page } from '@playwright/test';
import { touchPath } from './touch';

/** A place on the board, from 0 to 1 across and down. */
export type Spot = [across: number, down: number];

export const board = (page: Page) => page.getByTestId('board');
export const marks = (page: Page, kind = '') => board(page).locator(`[data-testid^="stroke-${kind}"]`);

export async function drag(page: Page, spots: Spot[], beforeLifting?: () => Promise<unknown>) {
    await board(page).waitFor();
    const { x, y, width, height } = (await board(page).boundingBox())!;
    await touchPath(
        page,
        spots.map(([across, down]) => ({ x: x + across * width, y: y + down * height })),
        beforeLifting
    );
}

export async function tapEach(page: Page, ...spots: Spot[]) {
    for (const spot of spots) await drag(page, [spot]);
}

/** The left, top, right and bottom of the only mark, to the nearest tenth of the board. */
export function extentOfMark(page: Page) {
    return marks(page).evaluate((mark) => {
        const field = mark.closest('svg')!.getBoundingClientRect();
        const { left, top, right, bottom } = mark.getBoundingClientRect();
        const across = (pixels: number) => Math.round(((pixels - field.left) / field.width) * 10) / 10;
        const down = (pixels: number) => Math.round(((pixels - field.top) / field.height) * 10) / 10;
        return [across(left), down(top), across(right), down(bottom)];
    });
}

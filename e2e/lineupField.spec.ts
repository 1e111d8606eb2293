import type { Page } from '@playwright/test';
import { VIEWPORTS } from '../dev/browser/chromium';
import { expect, openApp, radio, tab, test } from './support/app';
import {
    AUTO_ORDER,
    batterNames,
    bench,
    benched,
    dragPlayer,
    field,
    fielders,
    LONG_NAMES,
    openAutoLineup,
    playersNamed,
    restingCenter,
    slot,
} from './support/lineup';
import { centerOf, touchPath } from './support/touch';

const LINEUP = { tag: '@lineup' };

test('acceptance 3: a bench player dragged onto shortstop swaps in, and takes the batting spot', LINEUP, async ({ page }) => {
    await openAutoLineup(page);
    await dragPlayer(benched(page, 'Theo Novak'), slot(page, 'Shortstop'), async () => {
        await expect(page.getByTestId('drop-target-SS')).toHaveCSS('opacity', '1');
        await expect(page.getByTestId('own-position-2B')).toBeVisible();
    });
    await expect(slot(page, 'Shortstop')).toHaveAccessibleName('Shortstop: Theo Novak');
    await expect(benched(page, 'Mateo Ortiz')).toBeVisible();

    await tab(page, 'Batting Order').tap();
    await expect(batterNames(page)).toHaveText(AUTO_ORDER.map((name) => name.replace('Ortiz', 'Novak')));
});

test('acceptance 4: Shift Left moves the fielders and keeps their assignments', LINEUP, async ({ page }) => {
    const centers = async () => Promise.all((await fielders(page).all()).map(centerOf));
    await openAutoLineup(page);
    const [assignments, before] = [await fielders(page).allTextContents(), await centers()];

    await radio(page, 'Shift Left').tap();
    const movedLeft = async () => (await centers()).map(({ x }, index) => x < before[index].x - 10);
    await expect.poll(movedLeft).toEqual([false, false, true, true, true, true, true, true, true]);
    await expect(fielders(page)).toHaveText(assignments);
    await expect(page.getByTestId('shift-trail')).toHaveCount(7);

    await page.getByRole('switch', { name: 'Coverage' }).tap();
    const rangeOf = async (position: string) => (await page.getByTestId(`range-${position}`).boundingBox())!.width;
    expect(await rangeOf('SS')).toBeGreaterThan(await rangeOf('2B'));
});

test('a mouse swaps two fielders, and a finger benches one', LINEUP, async ({ page }) => {
    await openAutoLineup(page);
    const to = await centerOf(slot(page, 'Third base'));
    await slot(page, 'Pitcher').hover();
    await page.mouse.down();
    await page.mouse.move(to.x, to.y, { steps: 8 });
    await page.mouse.up();
    await expect(slot(page, 'Pitcher')).toHaveAccessibleName('Pitcher: Wei Chen');
    await expect(slot(page, 'Third base')).toHaveAccessibleName('Third base: Haru Tanaka, Out of position');

    await dragPlayer(slot(page, 'Right field'), bench(page));
    await expect(benched(page, 'Rafa Silva')).toBeVisible();
    await tab(page, 'Batting Order').tap();
    await expect(batterNames(page)).toHaveText(AUTO_ORDER.slice(0, 8));
});

test('a long drag renders React only to lift and to land, and a miss changes nothing', LINEUP, async ({ page }) => {
    await page.addInitScript(`
        window.commits = 0;
        window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = { supportsFiber: true, inject: () => 1, onCommitFiberRoot: () => window.commits++ };
    `);
    await openAutoLineup(page);
    const assignments = await fielders(page).allTextContents();
    const tour = await Promise.all((await fielders(page).all()).map(restingCenter));
    const { x, y } = (await field(page).boundingBox())!;
    const corner = { x: x + 10, y: y + 10 };

    await page.evaluate('commits = 0');
    await touchPath(page, [...tour, corner], async () => {
        expect((await restingCenter(page.getByTestId('carried-token'))).x).toBeCloseTo(corner.x, 0);
    });
    await expect(page.getByTestId('carried-token')).toHaveCount(0);
    // Over 72 moves: the press and its end, the lift and the landing, some of which may share a render.
    expect([2, 3, 4]).toContain(await page.evaluate('commits'));
    await expect(fielders(page)).toHaveText(assignments);
});

test('a bench of twenty scrolls sideways, and its players drag out at a slant', LINEUP, async ({ page }) => {
    await openApp(page, '/', { player: playersNamed(Array.from({ length: 20 }, (_, index) => `Kid${index}`)) });
    const last = benched(page, 'Kid19');
    const { y } = await centerOf(benched(page, 'Kid0'));
    await dragPlayer(benched(page, 'Kid0'), slot(page, 'Catcher'));
    await expect(last).not.toBeInViewport();
    await expect(async () => {
        await touchPath(page, [
            { x: 340, y },
            { x: 20, y: y - 8 },
        ]);
        await expect(last).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0], timeout: 60_000 });

    await dragPlayer(last, slot(page, 'Third base'));
    await expect(fielders(page)).toHaveText([/CKid0/, /3BKid19/]);
});

/** Each fielder's disc and label that touches another's, or leaves the field. */
function clashes(page: Page) {
    return field(page).evaluate((park) => {
        const [discs, labels] = ['disc', 'label'].map((part) =>
            [...park.querySelectorAll(`[data-testid="fielder-${part}"]`)].map((element) => element.getBoundingClientRect())
        );
        const edge = park.getBoundingClientRect();
        return discs.flatMap((disc, one) => {
            const own = labels[one];
            const [x, y] = [disc.x + disc.width / 2, disc.y + disc.height / 2];
            const outside = own.left < edge.left || own.right > edge.right || disc.top < edge.top || own.bottom > edge.bottom;
            const touching = labels.some(({ left, right, top, bottom }, other) => {
                const discToDisc = Math.hypot(disc.x - discs[other].x, disc.y - discs[other].y);
                const discToLabel = Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
                const labelsMeet = own.left < right && left < own.right && own.top < bottom && top < own.bottom;
                return other !== one && (labelsMeet || discToDisc < disc.width || discToLabel < disc.width / 2);
            });
            return outside || touching ? `position ${one + 1}` : [];
        });
    });
}

for (const size of ['tiny', 'phone', 'tablet'] as const) {
    test(`long names overlap nothing in any formation at ${VIEWPORTS[size].width} px`, LINEUP, async ({ page }) => {
        await page.setViewportSize(VIEWPORTS[size]);
        await page.emulateMedia({ reducedMotion: 'reduce' });
        await openAutoLineup(page, { player: playersNamed(LONG_NAMES) });
        await expect(page.getByTestId('fielder-label')).toHaveCount(10);
        await expect(field(page)).toBeInViewport({ ratio: 1 });
        await expect(batterNames(page)).toHaveCount(size === 'tablet' ? 9 : 0);

        for (const formation of ['Shift Left', 'Shift Right', 'Standard']) {
            const before = await centerOf(slot(page, 'Center field'));
            await radio(page, formation).tap();
            await expect.poll(() => restingCenter(slot(page, 'Center field'))).not.toEqual(before);
            expect(await clashes(page)).toEqual([]);
        }
    });
}

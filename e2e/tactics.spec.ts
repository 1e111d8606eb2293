import { INKS } from '@rosinbook/shared/tactics';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';
import { VIEWPORTS } from '../dev/browser/chromium';
import { button, dialog, expect, openApp, radio, shown, test, textbox } from './support/app';
import { board, drag, extentOfMark, marks, tapEach, type Spot } from './support/tactics';

const LEFT: Spot = [0.1, 0.3];
const DEEP: Spot = [0.5, 0.1];
const RIGHT: Spot = [0.9, 0.3];
const FOUL: Spot = [0.8, 0.7];

async function giveName(page, title, name) {
    await textbox(dialog(page, title), 'Name').fill(name);
    await button(dialog(page, title), 'Save').tap();
}

test.describe('the tactical board', { tag: '@board' }, () => {
    test('acceptance 6: draw an arrow, place a cone, undo twice, redo once, and only the arrow shows', async ({ page }) => {
        await openApp(page, '/tactics');
        await drag(page, [LEFT, FOUL]);
        await radio(page, 'Cone').tap();
        await tapEach(page, RIGHT);
        await expect(marks(page)).toHaveCount(2);

        await button(page, 'Undo').tap();
        await button(page, 'Undo').tap();
        await expect(marks(page)).toHaveCount(0);
        await button(page, 'Redo').tap();
        await expect(marks(page, 'arrow')).toBeVisible();
        await expect(marks(page)).toHaveCount(1);
    });

    for (const tool of ['Arrow', 'Line', 'Dashed']) {
        test(`${tool} draws under the finger, and between two taps`, async ({ page }) => {
            await openApp(page, '/tactics');
            await radio(page, tool).tap();
            await radio(page, 'Blue').tap();
            await drag(page, [LEFT, FOUL], () => expect.poll(() => extentOfMark(page)).toEqual([...LEFT, ...FOUL]));
            const ink = marks(page, tool.toLowerCase()).locator(`[stroke="${INKS.blue}"]`);
            await expect(ink).toHaveCount(tool === 'Arrow' ? 2 : 1);
            await expect(ink.and(page.locator('[stroke-dasharray]'))).toHaveCount(tool === 'Dashed' ? 1 : 0);

            await button(page, 'Undo').tap();
            await tapEach(page, LEFT);
            await expect(shown(page, 'Tap where it ends')).toBeVisible();
            await tapEach(page, FOUL);
            await expect(board(page)).toHaveAccessibleName('Field with 1 mark');
            expect(await extentOfMark(page)).toEqual([...LEFT, ...FOUL]);
        });
    }

    test('Curve follows the bend of a drag, or of three taps', async ({ page }) => {
        await openApp(page, '/tactics');
        await radio(page, 'Curve').tap();
        await drag(page, [LEFT, DEEP, RIGHT]);
        await expect.poll(() => extentOfMark(page)).toEqual([0.1, 0.1, 0.9, 0.3]);

        await button(page, 'Undo').tap();
        await tapEach(page, LEFT, [0.5, 0.5], RIGHT);
        await expect.poll(() => extentOfMark(page)).toEqual([0.1, 0.3, 0.9, 0.5]);
    });

    for (const tool of ['Cone', 'Ball']) {
        test(`${tool} is placed by a tap, and moved by a drag or two taps`, async ({ page }) => {
            await openApp(page, '/tactics');
            await radio(page, tool).tap();
            await tapEach(page, LEFT);
            await expect(marks(page, tool.toLowerCase())).toBeVisible();
            await drag(page, [LEFT, FOUL]);
            await expect.poll(() => extentOfMark(page)).toEqual([...FOUL, ...FOUL]);
            await tapEach(page, FOUL, RIGHT);
            await expect.poll(() => extentOfMark(page)).toEqual([...RIGHT, ...RIGHT]);
        });
    }

    test('Eraser removes only what it touches, and erasing and clearing can be undone', async ({ page }) => {
        await openApp(page, '/tactics');
        await tapEach(page, [0.5, 0.2], [0.5, 0.5]);
        await radio(page, 'Cone').tap();
        await tapEach(page, RIGHT, FOUL);
        await radio(page, 'Eraser').tap();
        await drag(page, [LEFT, RIGHT]);
        await expect(board(page)).toHaveAccessibleName('Field with 1 mark');
        expect(await extentOfMark(page)).toEqual([...FOUL, ...FOUL]);

        await button(page, 'Clear the board').tap();
        await expect(marks(page)).toHaveCount(0);
        await button(page, 'Undo').tap();
        await button(page, 'Undo').tap();
        await expect(marks(page)).toHaveCount(3);
    });

    test('a mark made on the infield keeps its place on the whole field and on a tablet', async ({ page }) => {
        await openApp(page, '/tactics');
        const infield = page.getByRole('switch', { name: 'Infield' });
        await infield.tap();
        await radio(page, 'Ball').tap();
        await tapEach(page, [0.2, 0.35]);
        await infield.tap();
        await expect.poll(() => extentOfMark(page)).toEqual([0.3, 0.5, 0.3, 0.5]);

        await page.setViewportSize(VIEWPORTS.tablet);
        await expect.poll(async () => (await board(page).boundingBox()).width).toBeGreaterThan(600);
        expect(await extentOfMark(page)).toEqual([0.3, 0.5, 0.3, 0.5]);

        const shortstop = board(page).getByText('SS');
        const { x } = await shortstop.boundingBox();
        await radio(page, 'Shift Left').tap();
        await expect.poll(async () => (await shortstop.boundingBox()).x).toBeLessThan(x);
        await page.getByRole('switch', { name: 'Fielders' }).tap();
        await expect(shortstop).toBeHidden();
    });

    test('an unsaved drawing survives Back, a force-quit and opening another play', async ({ page }) => {
        await openApp(page, '/team');
        await button(page, 'Tactics').tap();
        await drag(page, [LEFT, FOUL]);
        await button(page, 'Back').tap();
        await button(page, 'Tactics').tap();
        await expect(marks(page, 'arrow')).toHaveCount(1);

        await page.reload();
        await expect(marks(page, 'arrow')).toHaveCount(1);
        await button(page, 'Bunt coverage').tap();
        await expect(marks(page, 'ball')).toHaveCount(1);
        await button(page, 'Untitled play').tap();
        await expect(marks(page)).toHaveCount(1);
    });

    test('a play is saved, renamed, duplicated, deleted and brought back', async ({ page }) => {
        await openApp(page, '/tactics');
        await tapEach(page, LEFT, FOUL);
        await button(page, 'Save').tap();
        await giveName(page, 'Save play', 'Wheel');
        await expect(shown(page, 'Saved')).toBeVisible();
        await expect(button(page, 'Undo')).toBeDisabled();

        await button(page, 'Wheel, switch play').tap();
        const plays = dialog(page, 'Plays');
        const choose = async (name, action) => {
            await button(plays, `Options for ${name}`).tap();
            await button(dialog(page, name), action).tap();
        };
        await choose('Wheel', 'Rename');
        await giveName(page, 'Rename play', 'Pickoff');
        await choose('Pickoff', 'Duplicate');
        await giveName(page, 'Duplicate play', 'Daylight');
        await choose('Pickoff', 'Delete');
        await expect(button(plays, 'Pickoff')).toBeHidden();
        await page.getByRole('button', { name: 'Undo', disabled: false }).tap();
        await button(plays, 'Pickoff').tap();

        await expect(button(page, 'Pickoff, switch play')).toBeVisible();
        await page.reload();
        await expect(button(page, 'Pickoff, switch play')).toBeVisible();
        await expect(button(page, 'Daylight').getByTestId('stroke-arrow')).toBeVisible();
    });

    test('an example opens from the empty board and is shared as an image with its strokes', async ({ page }) => {
        await openApp(page, '/tactics');
        await button(page, 'Examples').tap();
        await button(dialog(page, 'Plays'), /^Cutoff and relay/).tap();
        await button(page, 'Share play').tap();
        const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Share image').tap()]);

        const { width, height, data } = PNG.sync.read(await readFile(await download.path()));
        expect([width, height]).toEqual([1080, 1350]);
        for (const ink of [INKS.yellow, INKS.blue])
            expect(data.includes(Buffer.from(`${ink.slice(1)}FF`.repeat(5), 'hex'))).toBe(true);
    });
});

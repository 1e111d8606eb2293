import { scriptedGame } from '../dev/demo/scriptedGame';
import { button, dialog, expect, openApp, radio, shown, tab, test, textbox } from './support/app';
import { day, pickTime } from './support/season';

async function openSchedule(page, now, records = {}) {
    await page.clock.setSystemTime(new Date(now));
    await openApp(page, '/schedule', records);
    return page.getByTestId('day-list');
}

test('acceptance 12: a training puts a dot on its day, and deleting it takes the dot away @season', async ({ page }) => {
    const list = await openSchedule(page, '2027-04-07T12:00');
    const dot = day(page, '2027-04-15').getByTestId('dot-training');
    await day(page, '2027-04-15').click();
    await button(page, 'Add event').click();
    await textbox(page, 'Place').fill('Field 2');
    await button(page, 'Save').click();
    await expect(dot).toBeVisible();
    await expect(list).toContainText('Field 2');

    await button(page, 'Edit event: Training').click();
    await button(page, 'Delete event').click();
    await expect(day(page, '2027-04-15')).toBeVisible();
    await expect(dot).toHaveCount(0);

    await button(page, 'Undo').click();
    await expect(dot).toBeVisible();
});

test('an end before the start is refused beside the field, and a good one moves with the start @season', async ({ page }) => {
    const list = await openSchedule(page, '2027-04-07T12:00');
    await button(page, 'Add event').click();
    await button(page, 'Add end time').click();
    await pickTime(page, 'End', '4');
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toHaveText('The end must be after the start.');

    await pickTime(page, 'Start', '3', '8');
    await expect(page.getByRole('alert')).toHaveCount(0);
    await button(page, 'Save').click();
    await expect(list).toContainText(/8:00\sPM – 9:00\sPM/);
});

test('a game event opens Game Setup filled in, then resumes, and its game outlives it @season', async ({ page }) => {
    const list = await openSchedule(page, '2027-04-07T12:00');
    await button(page, 'Add event').click();
    await radio(page, 'Game').click();
    await textbox(page, 'Opponent').fill('Oak Hill Owls');
    await radio(page, 'Away').click();
    await button(page, 'Save').click();

    await button(list, /Set up game/).click();
    await expect(textbox(page, 'Opponent')).toHaveValue('Oak Hill Owls');
    await expect(radio(page, 'Away')).toBeChecked();
    await button(page, 'Start game').click();
    await expect(page).toHaveURL(/\/live$/);
    await button(page, 'Back').click();
    await expect(button(list, /^at Oak Hill Owls/)).toContainText(/5:00\sPM.*Resume/);

    await button(list, 'Edit event: at Oak Hill Owls').click();
    await button(page, /^Delete event/).click();
    await expect(button(list, /^at Oak Hill Owls/)).toContainText('Resume');
});

for (const timezoneId of ['America/Los_Angeles', 'Asia/Seoul']) {
    test.describe(timezoneId, () => {
        test.use({ timezoneId });

        test('23:30 on 31 December keeps its day and season @season', async ({ page }) => {
            const game = [scriptedGame('late', '2026-12-31T23:30', { ortiz: ['homeRun'] })];
            const list = await openSchedule(page, '2026-12-15T12:00Z', { game });
            await day(page, '2026-12-31').click();
            await button(page, 'Add event').click();
            await pickTime(page, 'Start', '11', ':30');
            await button(page, 'Save').click();
            await expect(day(page, '2026-12-31').getByTestId('dot-training')).toBeVisible();

            await page.reload();
            await radio(page, 'Thu, Dec 31, 2026, Game, Training').click();
            await expect(button(list, /11:30\sPM/)).toContainText(['Training', '1–0']);
            await tab(page, 'Stats').click();
            await expect(button(page, 'Season: 2026')).toBeVisible();
        });
    });
}

test.describe('in Japanese, where the clocks change on 14 March', () => {
    test.use({ timezoneId: 'America/Los_Angeles', locale: 'ja' });

    test('weekly training keeps its hour, and the pickers show no English @season', async ({ page }) => {
        await openSchedule(page, '2027-03-07T20:00Z');
        await button(page, '予定を追加').click();
        await button(page, '開始: 17:00').click();
        await radio(page, '2').click();
        await radio(page, ':30').click();
        await expect(dialog(page, '時刻')).not.toContainText(/[a-z]/i);
        await button(page, '完了').click();
        await page.getByRole('switch').click();
        await button(page, /^最終日/).click();
        const picker = dialog(page, '最終日');
        await button(picker, '前の月').click();
        await expect(button(picker, '2027年3月')).toBeVisible();
        await expect(picker).not.toContainText(/[a-z]/i);
        await picker.getByTestId('day-2027-03-21').click();
        await expect(shown(page, '全3回')).toBeVisible();
        await button(page, '保存').click();

        await expect(button(page.getByTestId('up-next'), /^練習/)).toContainText(['3月14日(日) · 2:30', '3月21日(日) · 2:30']);
    });
});

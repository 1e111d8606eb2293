import type { Page } from '@playwright/test';
import { en } from '@rosinbook/shared/locales/en';
import { button, checkbox, expect, radio } from '../support/app';
import { pickPlayer, sheetRow } from '../support/games';
import { choose, panel, press } from '../support/live';
import type { Action } from './scoringScript';

type ChoiceId = keyof typeof en.plays.choices;

/** Taps a chip of the panel, turning its row until it shows. Gives the taps taken, or 0 if the panel has no place for it. */
async function tapInPanel(page: Page, id: string, turner: string) {
    const turn = panel(page).getByTestId(turner).first();
    for (let taps = 1; taps <= 5; taps++) {
        if (await page.getByTestId(id).count()) return choose(page, id).then(() => taps);
        if (!(await turn.count())) return 0;
        await turn.tap();
    }
    throw new Error(`${id} never came round.`);
}

async function tapInSheet(page: Page, role: typeof radio, id: ChoiceId, from?: number) {
    const sheet = page.getByRole('dialog');
    const section = from === undefined ? sheet.getByRole('group', { name: 'The play' }) : sheet.getByTestId(`choices-${from}`);
    await choose(page, 'adjust-play');
    await role(section, en.plays.choices[id]).tap();
    await button(sheet, 'Close').last().tap();
    await expect(sheet).toHaveCount(0);
    return 3;
}

/** Does anything but press a key. Gives the taps that went to a play, those that only reach a chip included. */
export async function perform(page: Page, action: Action): Promise<number> {
    if ('menu' in action) {
        await choose(page, `runner-${action.from}`);
        await page.getByTestId('runner-play-steal').waitFor();
        return 1 + (await tapInPanel(page, `runner-play-${action.menu}`, 'more-choices'));
    }
    if ('variant' in action) {
        return (await tapInPanel(page, `variant-${action.variant}`, 'more-choices')) || tapInSheet(page, checkbox, action.variant);
    }
    if ('base' in action) {
        const { from, base } = action;
        return (await tapInPanel(page, `base-${from}-${base}`, 'next-runner')) || tapInSheet(page, radio, base, from);
    }
    if ('mark' in action) {
        const { from, mark } = action;
        return (await tapInPanel(page, `mark-${from}-${mark}`, 'none')) || tapInSheet(page, checkbox, mark, from);
    }
    if ('replace' in action) {
        await press(page, 'sub');
        await sheetRow(page, 'Our batting order').tap();
        await sheetRow(page, action.replace).tap();
        await pickPlayer(page, action.by);
    } else {
        await button(panel(page), 'Place runner').tap();
    }
    return 0;
}

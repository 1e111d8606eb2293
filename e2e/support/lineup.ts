import type { Locator, Page } from '@playwright/test';
import { createPlayer, FIELD_POSITIONS } from '@rosinbook/shared/roster';
import type { RecordSet } from '@rosinbook/shared/storage';
import { FOXES } from '../../dev/demo/foxes';
import { button, expect, openApp } from './app';
import { centerOf, touchPath } from './touch';

/** What Auto makes of the Foxes. */
export const AUTO_ORDER = ['Okafor', 'Kim', 'Ortiz', 'Brooks', 'Rivera', 'Chen', 'Tanaka', 'Walsh', 'Silva'];

export const LONG_NAMES = [
    'Maximiliano de la Cruz Villanueva',
    'Alexandria Featherstonehaugh',
    'Bartholomew Wojciechowski',
    'Oluwaseun Adebayo-Williams',
    'Christopher Papadopoulos',
    'Anastasia Papadopoulos',
    'Guadalupe Hernández Montoya',
    'Siddharth Venkataraman',
    '勅使河原 龍之介',
    'Montgomery Vanderbilt III',
];

export function playersNamed(names: string[]) {
    return names.map((name, index) =>
        createPlayer({ id: `p${index}`, teamId: FOXES.id, name, number: index, positions: [FIELD_POSITIONS[index % 9]] })
    );
}

export const field = (page: Page) => page.getByRole('group', { name: 'Field', exact: true });
export const bench = (page: Page) => page.getByRole('group', { name: 'Bench', exact: true });
export const slot = (page: Page, position: string) => button(field(page), new RegExp(`^${position}:`));
export const benched = (page: Page, name: string) => button(bench(page), new RegExp(`^${name}\\b`));
export const fielders = (page: Page) => button(field(page), /: (?!choose a player)/);
export const batterNames = (page: Page) => page.getByTestId('batter-name');
export const batter = (page: Page, name: string) => page.getByTestId('batter').filter({ hasText: name });

export async function openAutoLineup(page: Page, records: Partial<RecordSet> = {}) {
    await openApp(page, '/', records);
    await button(page, 'Auto').tap();
    await expect(fielders(page).first()).toBeVisible();
}

/** Where something is once it has stopped gliding. */
export async function restingCenter(target: Locator) {
    let last = await centerOf(target);
    await expect(async () => {
        const previous = last;
        await target.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
        last = await centerOf(target);
        expect(last).toEqual(previous);
    }).toPass({ intervals: [0] });
    return last;
}

/** Carries a player by touch, and waits for the token to land. */
export async function dragPlayer(from: Locator, to: Locator, beforeLifting?: () => Promise<unknown>) {
    await touchPath(from.page(), [await restingCenter(from), await restingCenter(to)], beforeLifting);
    await expect(from.page().getByTestId('carried-token')).toHaveCount(0);
}

export async function dragBatter(page: Page, name: string, onto: string) {
    const handle = (of: string) => restingCenter(batter(page, of).getByTestId('batter-handle'));
    await touchPath(page, [await handle(name), await handle(onto)]);
}

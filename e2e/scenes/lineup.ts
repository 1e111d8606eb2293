import { autoLineup, createLineup, setOrderMode, toggleAbsent, togglePositionLock, toggleSpotLock } from '@rosinbook/shared/lineup';
import { demoSeason } from '../../dev/demo/demoSeason';
import { FOXES, FOXES_PLAYERS } from '../../dev/demo/foxes';
import { button, openApp, radio, shown, tab, textbox } from '../support/app';
import { LONG_NAMES, playersNamed } from '../support/lineup';
import type { Scene } from './scene';

const EMPTY_LINEUP = createLineup({ id: 'saturday', teamId: FOXES.id, name: 'Saturday starters', updatedAt: FOXES.createdAt });
const STARTERS = autoLineup(EMPTY_LINEUP, FOXES_PLAYERS);
const LARGE_ROSTER = playersNamed([...LONG_NAMES, ...FOXES_PLAYERS.map(({ name }) => name)]);

async function openLineup(page, t, records = { lineup: [STARTERS] }) {
    await openApp(page, '/', records);
    await radio(page, t('lineup.formation.standard')).waitFor();
}

/** A tablet shows the order beside the field, and has no tab for it. */
async function openOrder(page, t, records) {
    await openLineup(page, t, records);
    const orderTab = tab(page, t('baseball.battingOrder'));
    if (await orderTab.isVisible()) await orderTab.tap();
}

export const LINEUP_SCENES: Scene[] = [
    {
        name: 'lineup-no-players',
        async open(page, t) {
            await openApp(page, '/', { player: [] });
            await shown(page, t('team.emptyTitle')).waitFor();
        },
    },
    { name: 'lineup-defense-empty', open: (page, t) => openLineup(page, t, {}) },
    { name: 'lineup-defense-full', open: (page, t) => openLineup(page, t) },
    {
        name: 'lineup-shift-coverage',
        async open(page, t) {
            const lineup = autoLineup({ ...EMPTY_LINEUP, formation: 'shiftLeft', orderMode: 'withDH' }, LARGE_ROSTER);
            await openLineup(page, t, {
                player: LARGE_ROSTER,
                lineup: [toggleAbsent(togglePositionLock(lineup, 'C'), LARGE_ROSTER, 'p6')],
            });
            await page.getByRole('switch', { name: t('lineup.field.coverage') }).tap();
        },
    },
    { name: 'lineup-order-empty', open: (page, t) => openOrder(page, t, {}) },
    {
        name: 'lineup-order-full',
        open(page, t) {
            const lineup = toggleSpotLock(setOrderMode(STARTERS, FOXES_PLAYERS, 'withDH'), 'rivera');
            return openOrder(page, t, { ...demoSeason({ games: 2 }), lineup: [lineup] });
        },
    },
    {
        name: 'lineup-position-sheet',
        async open(page, t) {
            await openLineup(page, t);
            await button(page, /Mateo Ortiz/).tap();
            await page.getByTestId('candidates').waitFor();
        },
    },
    {
        name: 'lineup-bench-sheet',
        async open(page, t) {
            const player = FOXES_PLAYERS.map((member) => (member.id === 'diaz' ? { ...member, barredPositions: ['P'] } : member));
            await openLineup(page, t, { player, lineup: [STARTERS] });
            await button(page, /^Ana Diaz/).tap();
            await button(page, t('lineup.sheet.markAbsent')).waitFor();
        },
    },
    {
        name: 'lineup-batter-sheet',
        async open(page, t) {
            await openOrder(page, t, { lineup: [STARTERS] });
            await page.getByTestId('batter').getByRole('button').first().tap();
            await button(page, t('lineup.order.moveDown')).waitFor();
        },
    },
    {
        name: 'lineup-switcher-sheet',
        async open(page, t) {
            const draft = {
                ...STARTERS,
                id: 'lefties',
                name: 'Against lefties',
                draft: true,
                formation: 'shiftRight',
                updatedAt: '2026-01-01T00:00:00.000Z',
            };
            await openLineup(page, t, { lineup: [STARTERS, draft] });
            await button(page, t('lineup.saved.switch', { name: STARTERS.name })).tap();
            await button(page, t('lineup.saved.new')).waitFor();
        },
    },
    {
        name: 'lineup-menu-sheet',
        async open(page, t) {
            await openLineup(page, t);
            await button(page, t('common.moreOptions')).tap();
            await button(page, t('common.rename')).waitFor();
        },
    },
    {
        name: 'lineup-name-dialog',
        async open(page, t) {
            await openLineup(page, t, { lineup: [{ ...STARTERS, draft: true }] });
            await button(page, t('common.save')).tap();
            await textbox(page, t('common.name')).waitFor();
        },
    },
    {
        name: 'lineup-export-sheet',
        async open(page, t) {
            await openLineup(page, t);
            await button(page, t('lineup.actions.export')).tap();
            await button(page, t('share.shareImage')).waitFor();
        },
    },
];

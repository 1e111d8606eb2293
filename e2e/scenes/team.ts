import { FOXES, FOXES_PLAYERS } from '../../dev/demo/foxes';
import { button, dialog, openApp, shown, textbox } from '../support/app';
import type { Scene } from './scene';

const ARCHIVED_PLAYER = { ...FOXES_PLAYERS[0], id: 'archived', name: 'Lee Park', archived: true };

async function openTeamsSheet(page, t) {
    await openApp(page, '/team', { team: [FOXES, { ...FOXES, id: 'rookies', name: 'Riverside Rookies' }] });
    await button(page, t('team.teams.switch', { name: FOXES.name })).tap();
    await button(page, t('team.teams.new')).waitFor();
}

export const TEAM_SCENES: Scene[] = [
    {
        name: 'team-onboarding',
        async open(page, t) {
            await page.goto('/');
            await textbox(page, t('onboarding.teamName')).waitFor();
        },
    },
    {
        name: 'team-roster-empty',
        async open(page, t) {
            await openApp(page, '/team', { player: [] });
            await shown(page, t('team.emptyTitle')).waitFor();
        },
    },
    {
        name: 'team-roster',
        async open(page, t) {
            await openApp(page, '/team', { player: [...FOXES_PLAYERS, ARCHIVED_PLAYER] });
            await shown(page, t('team.roster', { count: 12 })).waitFor();
        },
    },
    {
        name: 'team-restore-player-dialog',
        async open(page, t) {
            await openApp(page, '/team', { player: [FOXES_PLAYERS[0], ARCHIVED_PLAYER] });
            await button(page, t('team.restorePlayer', { name: ARCHIVED_PLAYER.name })).tap();
            await textbox(page, t('team.form.number')).waitFor();
        },
    },
    { name: 'team-switcher-sheet', open: openTeamsSheet },
    {
        name: 'team-delete-dialog',
        async open(page, t) {
            await openTeamsSheet(page, t);
            await button(page, t('team.teams.deleteNamed', { name: FOXES.name })).tap();
            await dialog(page, t('team.teams.deleteTitle', { name: FOXES.name })).waitFor();
        },
    },
    {
        name: 'team-player-form-errors',
        async open(page, t) {
            await openApp(page, '/player/new');
            await button(page, t('team.form.saveAndAdd')).tap();
            await shown(page, t('common.errors.nameRequired')).waitFor();
        },
    },
    {
        name: 'team-player-form',
        async open(page, t) {
            await openApp(page, '/player/ortiz/edit');
            await button(page, t('team.photo.add')).waitFor();
        },
    },
];

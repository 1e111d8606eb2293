import { starterTactic } from '@rosinbook/shared/tactics';
import { FOXES } from '../../dev/demo/foxes';
import { button, dialog, openApp, radio, shown, textbox } from '../support/app';
import { board } from '../support/tactics';
import type { Scene } from './scene';

const SAVED_PLAY = starterTactic('bunt', { id: 'wheel', teamId: FOXES.id, name: 'Wheel play', updatedAt: FOXES.createdAt });
const UNSAVED_PLAY = { ...SAVED_PLAY, name: undefined, strokes: [], unsavedStrokes: SAVED_PLAY.strokes };

async function openBoard(page, plays) {
    await openApp(page, '/tactics', { tactic: plays });
    await board(page).waitFor();
}

async function openUniformColors(page, t) {
    await openApp(page, '/uniform');
    await radio(page, t('uniform.sections.design')).tap();
    await radio(page, t('uniform.patterns.sash')).tap();
}

export const BOARD_SCENES: Scene[] = [
    { name: 'board-empty', open: (page) => openBoard(page, []) },
    { name: 'board-saved-play', open: (page) => openBoard(page, [SAVED_PLAY]) },
    {
        name: 'board-plays-sheet',
        async open(page, t) {
            await openBoard(page, [SAVED_PLAY]);
            await button(page, t('tactics.switchPlay', { name: SAVED_PLAY.name })).tap();
            await dialog(page, t('tactics.plays')).waitFor();
        },
    },
    {
        name: 'board-menu-sheet',
        async open(page, t) {
            await openBoard(page, [{ ...SAVED_PLAY, unsavedStrokes: SAVED_PLAY.strokes.slice(1) }]);
            await button(page, t('common.moreOptions')).tap();
            await dialog(page, SAVED_PLAY.name).waitFor();
        },
    },
    {
        name: 'board-save-dialog',
        async open(page, t) {
            await openBoard(page, [UNSAVED_PLAY]);
            await button(page, t('common.save')).tap();
            await dialog(page, t('tactics.saveTitle')).waitFor();
        },
    },
    {
        name: 'board-share-sheet',
        async open(page, t) {
            await openBoard(page, [SAVED_PLAY]);
            await button(page, t('tactics.share')).tap();
            await dialog(page, t('tactics.share')).waitFor();
        },
    },
    {
        name: 'uniform-presets',
        async open(page, t) {
            await openApp(page, '/uniform');
            await radio(page, t('uniform.presets.uptown')).tap();
        },
    },
    { name: 'uniform-colors', open: openUniformColors },
    {
        name: 'uniform-color-dialog',
        async open(page, t) {
            await openUniformColors(page, t);
            await button(page, t('uniform.customColor')).tap();
            await textbox(page, t('uniform.code')).fill('#12G');
            await shown(page, t('uniform.invalidCode')).waitFor();
        },
    },
];

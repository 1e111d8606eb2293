import { serializeBackup } from '@rosinbook/shared/backup';
import { demoSeason } from '../../dev/demo/demoSeason';
import { FOXES } from '../../dev/demo/foxes';
import { button, openApp, radio, shown, textbox } from '../support/app';
import { chooseFile } from '../support/files';
import type { Scene } from './scene';

const ROSTER_CSV = [
    'Owls 2027',
    'Name,Jersey,Position,Bats,Role',
    'Bo Hart,1,SS/2B,L,Player',
    'Ivy Cole,140,rover,R,Player',
    'Al Poe,,C,,Player',
    'Jun Kim,4,2B,,Player',
    'Pat Hart,,,,Coach',
].join('\n');

async function previewText(page, t, text) {
    await openApp(page, '/import');
    await textbox(page, t('data.import.paste')).fill(text);
    await button(page, t('data.import.preview')).tap();
}

async function chooseBackupFile(page, t, text) {
    await openApp(page, '/settings');
    const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(text) };
    await chooseFile(shown(page, t('data.restore.title')), file);
}

export const DATA_SCENES: Scene[] = [
    {
        name: 'data-import-error',
        async open(page, t) {
            await previewText(page, t, '');
            await shown(page, t('data.import.errors.empty')).waitFor();
        },
    },
    {
        name: 'data-import-preview',
        async open(page, t) {
            await previewText(page, t, ROSTER_CSV);
            await button(page, t('data.import.startOver')).waitFor();
        },
    },
    {
        name: 'data-import-column-sheet',
        async open(page, t) {
            await previewText(page, t, ROSTER_CSV);
            await button(page, `${t('data.import.field.number')}: Jersey`).tap();
            await radio(page, t('data.import.noColumn')).waitFor();
        },
    },
    {
        name: 'data-restore-sheet',
        async open(page, t) {
            await chooseBackupFile(
                page,
                t,
                serializeBackup({ savedAt: FOXES.createdAt, records: demoSeason({ games: 2 }), photos: {} })
            );
            await shown(page, t('data.restore.keep')).waitFor();
        },
    },
    {
        name: 'data-restore-error-sheet',
        async open(page, t) {
            await chooseBackupFile(page, t, '{}');
            await shown(page, t('data.restore.errors.unknownFormat')).waitFor();
        },
    },
    {
        name: 'data-export-sheet',
        async open(page, t) {
            await openApp(page, '/stats', demoSeason({ games: 2 }));
            await button(page, t('data.export.season')).tap();
            await shown(page, t('data.export.hint')).waitFor();
        },
    },
];

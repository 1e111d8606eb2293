import { createRestorePlan, restoreBackup, saveBackup } from '@rosinbook/mobile/src/state/backup/thunks';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { countRecords, parseBackup } from '@rosinbook/shared/backup';
import { DEFAULT_SETTINGS } from '@rosinbook/shared/storage';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES, FOXES_PLAYERS } from '../dev/demo/foxes';
import { testServices } from './support/testServices';

const [ORTIZ, ...OTHER_PLAYERS] = FOXES_PLAYERS;
const RECORDS = { ...demoSeason({ games: 2, inProgress: true }), player: [{ ...ORTIZ, photo: 'ortiz.jpg' }, ...OTHER_PLAYERS] };
const NO_RECORDS = { team: [], player: [] };
const PHOTO_BASE64 = '/9j/4A==';
const GOOGLE_USER_ID = 'coach-123';

let backupText;

const parseBackupText = (text) => parseBackup(new Uint8Array(Buffer.from(text)));

function readStoredRecords({ storage }) {
    const entries = [...storage.values].filter(([key]) => !key.startsWith('settings:'));
    return Object.fromEntries(entries.map(([key, json]) => [key, JSON.parse(json)]));
}

async function restoreOnDevice(services, shouldOverwrite = false) {
    const store = await launch(services);
    const backup = parseBackupText(backupText).value;
    const plan = await store.dispatch(createRestorePlan(backup));
    await store.dispatch(restoreBackup(backup, plan, shouldOverwrite));
    return store.getState();
}

beforeAll(async () => {
    const services = testServices({ ...RECORDS, settings: [{ ...DEFAULT_SETTINGS, googleUserId: GOOGLE_USER_ID }] });
    await services.photos.write('ortiz.jpg', PHOTO_BASE64);
    const store = await launch(services);
    await store.dispatch(saveBackup());
    backupText = services.files.shareText.mock.lastCall[0].text;
});

describe('a backup file', () => {
    test('contains no account data', () => {
        expect(backupText).not.toContain(GOOGLE_USER_ID);
    });

    test('parses after a text editor adds a byte order mark, indentation and CRLF', () => {
        const editedText = `\ufeff${JSON.stringify(JSON.parse(backupText), null, 2).replaceAll('\n', '\r\n')}`;
        expect(parseBackupText(editedText).value).toEqual(parseBackupText(backupText).value);
    });

    test.each([
        ['is truncated', 'corrupt', () => backupText.slice(0, -50)],
        ['has an invalid record', 'corrupt', () => backupText.replace('"number":2,', '"number":200,')],
        ['has records without a team', 'corrupt', () => backupText.replace('"id":"foxes"', '"id":"other"')],
        ['has two records with one id', 'corrupt', () => backupText.replace('"id":"kim"', '"id":"ortiz"')],
        ['has a path in a photo name', 'corrupt', () => backupText.replace('"ortiz.jpg":', '"../x.jpg":')],
        ['has a newer file version', 'newerVersion', () => backupText.replace('"version":1', '"version":2')],
        ['has a newer record version', 'newerVersion', () => backupText.replace('"v":1', '"v":9')],
        ["is another app's JSON", 'unknownFormat', () => '{"version":1,"teams":[]}'],
        ['is CSV', 'unknownFormat', () => 'Name,Number'],
    ])('that %s is rejected with the error "%s"', (_description, expectedError, getText) => {
        expect(parseBackupText(getText())).toEqual({ error: expectedError });
    });
});

describe('a restore', () => {
    test('writes every record to an empty device', async () => {
        const services = testServices(NO_RECORDS);
        await restoreOnDevice(services);
        expect(readStoredRecords(services)).toEqual(readStoredRecords(testServices(RECORDS)));
    });

    test('writes the photos', async () => {
        const services = testServices(NO_RECORDS);
        await restoreOnDevice(services);
        expect(await services.photos.read('ortiz.jpg')).toBe(PHOTO_BASE64);
    });

    test('has nothing to write on the device that saved the backup', async () => {
        const store = await launch(testServices(RECORDS));
        const plan = await store.dispatch(createRestorePlan(parseBackupText(backupText).value));
        expect(countRecords(plan.missing) + countRecords(plan.conflicting)).toBe(0);
    });

    test('activates the restored team', async () => {
        const team = { ...FOXES, id: 'placeholder' };
        const services = testServices({ team: [team], player: [], settings: [{ ...DEFAULT_SETTINGS, activeTeamId: team.id }] });
        const state = await restoreOnDevice(services);
        expect(state.settings.activeTeamId).toBe(FOXES.id);
    });

    test.each([
        [false, 'Mateo Vega'],
        [true, 'Mateo Ortiz'],
    ])('with shouldOverwrite %s leaves a renamed player as %s', async (shouldOverwrite, expectedName) => {
        const state = await restoreOnDevice(testServices({ player: [{ ...ORTIZ, name: 'Mateo Vega' }] }), shouldOverwrite);
        expect(state.players.records.ortiz.name).toBe(expectedName);
    });

    test('replaces an unreadable team without shouldOverwrite', async () => {
        const services = testServices();
        services.storage.values.set(`team:${FOXES.id}`, '{"v":1,"da');
        const state = await restoreOnDevice(services);
        expect(state.teams.records[FOXES.id].name).toBe(FOXES.name);
    });

    test('keeps a player who is not in the backup', async () => {
        const newPlayer = { ...ORTIZ, id: 'park', name: 'Lee Park', number: 99 };
        const state = await restoreOnDevice(testServices({ player: [newPlayer] }), true);
        expect(state.players.records.park).toEqual(newPlayer);
    });

    test('archives a restored player whose number is in use', async () => {
        const newPlayer = { ...ORTIZ, id: 'park', name: 'Lee Park' };
        const state = await restoreOnDevice(testServices({ player: [newPlayer] }));
        expect(state.players.records.ortiz).toMatchObject({ number: newPlayer.number, archived: true });
    });

    test('leaves no record or photo if the storage fills up', async () => {
        const services = testServices(NO_RECORDS);
        services.storage.capacity = 8000;
        await expect(restoreOnDevice(services)).rejects.toThrow('full');
        expect(await services.storage.keys()).toEqual([]);
        expect(await services.photos.names()).toEqual([]);
    });
});

import { compareWithDevice, restoreBackup, saveBackup } from '@rosinbook/mobile/src/state/backup/thunks';
import { launch } from '@rosinbook/mobile/src/state/launch';
import { countRecords, MAX_BACKUP_BYTES, readBackup } from '@rosinbook/shared/backup';
import { DEFAULT_SETTINGS } from '@rosinbook/shared/storage';
import { fireEvent, screen } from 'expo-router/testing-library';
import { demoSeason } from '../dev/demo/demoSeason';
import { FOXES_PLAYERS } from '../dev/demo/foxes';
import { renderApp } from './support/renderApp';
import { testServices } from './support/testServices';

const [ortiz, ...others] = FOXES_PLAYERS;
const records = { ...demoSeason({ games: 2, inProgress: true }), player: [{ ...ortiz, photo: 'ortiz.jpg' }, ...others] };
const WIPED = { team: [], player: [] };
const bytesOf = (text) => new Uint8Array(Buffer.from(text));
let text;

beforeAll(async () => {
    const services = testServices({ ...records, settings: [{ ...DEFAULT_SETTINGS, googleUserId: 'coach-123' }] });
    await services.photos.write('ortiz.jpg', '/9j/4A==');
    await (await launch(services)).dispatch(saveBackup());
    [{ text }] = services.files.shareText.mock.lastCall;
});

async function restoreOnto(services, replace = false) {
    const store = await launch(services);
    const backup = readBackup(bytesOf(text));
    await store.dispatch(restoreBackup(backup, await store.dispatch(compareWithDevice(backup)), replace));
    return { players: store.getState().players.records, leftOver: await store.dispatch(compareWithDevice(backup)) };
}

test('a wiped phone gets every record and photo back, and nothing of the account', async () => {
    const services = testServices(WIPED);
    const { leftOver } = await restoreOnto(services);
    const parsed = ({ storage }) => Object.fromEntries([...storage.values].map(([key, value]) => [key, JSON.parse(value)]));
    expect(parsed(services)).toEqual(parsed(testServices(records)));
    expect(await services.photos.read('ortiz.jpg')).toBe('/9j/4A==');
    expect([countRecords(leftOver.missing), countRecords(leftOver.differing)]).toEqual([0, 0]);
    expect(text).not.toContain('coach-123');
});

test.each([
    [false, 'Mateo Vega'],
    [true, 'Mateo Ortiz'],
])('newer data is replaced only when asked (%s), and nothing is deleted', async (replace, name) => {
    const newcomer = { ...ortiz, id: 'newcomer', name: 'Lee Park', number: 4 };
    const { players } = await restoreOnto(testServices({ player: [{ ...ortiz, name: 'Mateo Vega' }, newcomer] }), replace);
    expect(players.ortiz.name).toBe(name);
    expect(players.newcomer).toEqual(newcomer);
    expect(players.kim).toMatchObject({ number: 4, archived: true });
});

test('a restore that runs out of room leaves no record or photo behind', async () => {
    const services = testServices(WIPED);
    services.storage.capacity = 8000;
    await expect(restoreOnto(services)).rejects.toThrow('full');
    expect([...services.storage.values.keys(), ...(await services.photos.names())]).toEqual([]);
});

test.each([
    ['cut short', () => text.slice(0, -50), 'damaged'],
    ['with one bad record', () => text.replace('"number":2,', '"number":200,'), 'damaged'],
    ['whose team is gone', () => text.replace('"id":"foxes"', '"id":"other"'), 'damaged'],
    ['with a photo outside its folder', () => text.replace('"ortiz.jpg":', '"../x.jpg":'), 'damaged'],
    ['of a newer version', () => text.replace('"version":1', '"version":2'), 'newer'],
    ['with a newer record', () => text.replace('"v":1', '"v":9'), 'newer'],
    ['of another app', () => '{"version":1,"teams":[]}', 'foreign'],
    ['that is a spreadsheet', () => 'Name,Number', 'foreign'],
])('a file %s is refused', (_kind, content, refusal) => {
    expect(readBackup(bytesOf(content()))).toBe(refusal);
});

test('a backup saved again by a text editor still opens', () => {
    const resaved = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}`;
    expect(readBackup(bytesOf(resaved))).toEqual(readBackup(bytesOf(text)));
});

test('onboarding refuses a huge file unread, then restores a real one', async () => {
    const { services } = await renderApp('/', testServices(WIPED));
    const bytes = jest.fn(async () => bytesOf(text));
    services.files.pick
        .mockResolvedValueOnce({ size: MAX_BACKUP_BYTES + 1, bytes })
        .mockResolvedValueOnce({ size: text.length, bytes });

    fireEvent.press(screen.getByRole('button', { name: 'Restore a backup' }));
    expect(await screen.findByText(/over 64 MB/)).toBeOnTheScreen();
    expect(bytes).not.toHaveBeenCalled();
    fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Restore' }));
    expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
});

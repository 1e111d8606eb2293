import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { deviceFiles } from '../deviceFiles';
import { fileName } from '../files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));

const image = { name: 'lineup.png', base64: 'iVBORw==' };

beforeEach(() => jest.clearAllMocks());

test('what is shared is a file:// address that holds the latest content', async () => {
    await deviceFiles.shareText({ name: 'roster.csv', mimeType: 'text/csv', text: 'an older, longer roster' });
    await deviceFiles.shareText({ name: 'roster.csv', mimeType: 'text/csv', text: '7,김민준' });
    const [uri, options] = shareAsync.mock.lastCall;
    expect([uri, options]).toEqual([expect.stringMatching(/^file:\/\/.*roster\.csv$/), { mimeType: 'text/csv' }]);
    expect(await new File(uri).text()).toBe('7,김민준');

    await deviceFiles.shareImage(image);
    expect([...(await new File(shareAsync.mock.lastCall[0]).bytes())]).toEqual([0x89, 0x50, 0x4e, 0x47]);
});

test.each([
    [true, 'saved', 1],
    [false, 'denied', 0],
])('saving asks only to add photos; granted: %s', async (granted, result, saves) => {
    requestPermissionsAsync.mockResolvedValue({ granted });
    expect(await deviceFiles.saveImage(image)).toBe(result);
    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(Asset.create).toHaveBeenCalledTimes(saves);
});

test('a picked file gives its size before it is read', async () => {
    const file = new File(Paths.cache, 'picked');
    file.create();
    file.write('abc');
    getDocumentAsync
        .mockResolvedValueOnce({ assets: [{ name: 'team.csv', uri: file.uri }] })
        .mockResolvedValueOnce({ assets: null });

    const picked = await deviceFiles.pick();
    expect([picked.name, picked.size, ...(await picked.bytes())]).toEqual(['team.csv', 3, 97, 98, 99]);
    expect(await deviceFiles.pick()).toBeUndefined();
});

test.each([
    ['Foxes / 12U: "A"', 'Foxes-12U-A.png'],
    ['../青葉 フォックス', '青葉-フォックス.png'],
    ['???', 'Rosinbook.png'],
])('%s is saved as %s', (title, name) => {
    expect(fileName(title, 'png')).toBe(name);
});

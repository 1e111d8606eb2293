import { ImageManipulator } from 'expo-image-manipulator';
import { getMediaLibraryPermissionsAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { createPhotoStore } from '../photoStore';
import { pickPhoto } from '../pickPhoto';

jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() }, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchImageLibraryAsync: jest.fn(),
    getMediaLibraryPermissionsAsync: jest.fn(),
}));

test('photos live in the documents folder, which is never purged', async () => {
    const store = createPhotoStore('test');
    expect(await store.names()).toEqual([]);
    await store.write('a.jpg', '/9j/4A==');
    expect(store.uri('a.jpg')).toMatch(/\/document\/test-photos\/a\.jpg$/);
    expect([await store.names(), await store.read('a.jpg')]).toEqual([['a.jpg'], '/9j/4A==']);

    await store.remove('a.jpg');
    expect(await store.read('a.jpg')).toBeUndefined();
});

test('a picked photo is cropped to its middle and shrunk', async () => {
    const editor = {
        crop: jest.fn(() => editor),
        resize: jest.fn(() => editor),
        renderAsync: async () => ({ saveAsync: async () => ({ base64: 'AAAA' }) }),
    };
    ImageManipulator.manipulate.mockReturnValue(editor);
    launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/big.heic', width: 4033, height: 3024 }] });

    expect(await pickPhoto()).toEqual({ status: 'picked', base64: 'AAAA' });
    expect(editor.crop).toHaveBeenCalledWith({ originX: 504, originY: 0, width: 3024, height: 3024 });
    expect(editor.resize).toHaveBeenCalledWith({ width: 256, height: 256 });
});

test('a refusal is told apart from a failure', async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('no'));
    getMediaLibraryPermissionsAsync.mockResolvedValueOnce({ status: 'denied' }).mockResolvedValueOnce({ status: 'granted' });
    expect(await pickPhoto()).toEqual({ status: 'denied' });
    await expect(pickPhoto()).rejects.toThrow('no');
});

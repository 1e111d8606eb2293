import { jpegDataUri } from '@rosinbook/mobile/src/services/photos/photos';
import { storedEntries, type RecordSet } from '@rosinbook/shared/storage';
import { FOXES, FOXES_PLAYERS } from '../../dev/demo/foxes';
import { LimitedStorage } from './limitedStorage';

/** A device that holds the Foxes, their twelve players and any other records given. */
export function testServices(records: Partial<RecordSet> = {}) {
    const photos = new Map<string, string>();
    return {
        storage: new LimitedStorage(storedEntries({ team: [FOXES], player: FOXES_PLAYERS, ...records })),
        files: {
            pick: jest.fn(async () => undefined),
            shareText: jest.fn(async () => undefined),
            shareImage: jest.fn(async () => undefined),
            canSaveImages: jest.fn(async () => true),
            saveImage: jest.fn(async () => 'saved'),
        },
        photos: {
            pick: jest.fn(async () => ({ status: 'cancelled' })),
            uri: (name) => photos.has(name) && jpegDataUri(photos.get(name)),
            read: async (name) => photos.get(name),
            write: async (name, base64) => void photos.set(name, base64),
            remove: async (name) => void photos.delete(name),
            names: async () => [...photos.keys()],
        },
    };
}

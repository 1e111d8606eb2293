import { createAsyncStorage } from '../storage/asyncStorage';
import { jpegDataUri, type PhotoStore } from './photos';

export function createPhotoStore(namespace: string): PhotoStore {
    const folder = `${namespace}-photos`;
    const { set, remove, keys } = createAsyncStorage(folder);
    const contentOf = (name: string): string | undefined => localStorage.getItem(`${folder}/${name}`) ?? undefined;
    return {
        uri(name) {
            const base64 = contentOf(name);
            return base64 && jpegDataUri(base64);
        },
        read: async (name) => contentOf(name),
        write: set,
        remove,
        names: keys,
    };
}

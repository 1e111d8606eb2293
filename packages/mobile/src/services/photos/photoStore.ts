import { Directory, File, Paths } from 'expo-file-system';
import type { PhotoStore } from './photos';

export function createPhotoStore(namespace: string): PhotoStore {
    const folder = new Directory(Paths.document, `${namespace}-photos`);
    return {
        uri: (name) => new File(folder, name).uri,
        async read(name) {
            const file = new File(folder, name);
            return file.exists ? file.base64() : undefined;
        },
        async write(name, base64) {
            const file = new File(folder, name);
            file.create({ intermediates: true, overwrite: true });
            file.write(base64, { encoding: 'base64' });
        },
        async remove(name) {
            const file = new File(folder, name);
            if (file.exists) file.delete();
        },
        names: async () => (folder.exists ? folder.list().map((file) => file.name) : []),
    };
}

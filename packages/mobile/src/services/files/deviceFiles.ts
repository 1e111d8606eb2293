import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Asset, getPermissionsAsync, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

const WRITE_ONLY = true;

function cacheFile(name: string, content: string, encoding: 'utf8' | 'base64'): string {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    return file.uri;
}

export const deviceFiles: Files = {
    async pick() {
        // Any type: Android labels the same CSV file in half a dozen ways.
        const asset = (await getDocumentAsync()).assets?.[0];
        if (!asset) return undefined;
        const file = new File(asset.uri);
        return { name: asset.name, size: file.size, bytes: () => file.bytes() };
    },
    shareText: async ({ name, mimeType, text }) => shareAsync(cacheFile(name, text, 'utf8'), { mimeType }),
    shareImage: async ({ name, base64 }) =>
        shareAsync(cacheFile(name, base64, 'base64'), { mimeType: 'image/png', UTI: 'public.png' }),
    async canSaveImages() {
        const { granted, canAskAgain } = await getPermissionsAsync(WRITE_ONLY, []);
        return granted || canAskAgain;
    },
    async saveImage({ name, base64 }) {
        if (!(await requestPermissionsAsync(WRITE_ONLY, [])).granted) return 'denied';
        await Asset.create(cacheFile(name, base64, 'base64'));
        return 'saved';
    },
};

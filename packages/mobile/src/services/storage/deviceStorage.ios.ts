import { createAsyncStorage } from './asyncStorage';
import type { KeyValueStorage } from './keyValueStorage';

const MANIFEST_VALUE_LIMIT = 1024;

/**
 * iOS keeps short values in one manifest and long ones in files of their own. When a value shrinks, its file goes before the
 * manifest is written, so a crash in between would lose it. Padding keeps a value that has a file in that file.
 */
export function createDeviceStorage(namespace: string): KeyValueStorage {
    const storage = createAsyncStorage(namespace);
    const hasOwnFile = async (key: string): Promise<boolean> => ((await storage.get(key))?.length ?? 0) > MANIFEST_VALUE_LIMIT;
    return {
        ...storage,
        async set(key, text) {
            const shrinks = text.length <= MANIFEST_VALUE_LIMIT && (await hasOwnFile(key));
            await storage.set(key, shrinks ? text.padEnd(MANIFEST_VALUE_LIMIT + 1) : text);
        },
    };
}

import { newId } from '../ids';
import { createAsyncStorage } from './asyncStorage';
import type { KeyValueStorage } from './keyValueStorage';

/** The tab that read the store last owns it. An older tab holds stale data, so it may no longer write. */
export function createDeviceStorage(namespace: string): KeyValueStorage {
    const storage = createAsyncStorage(namespace);
    const ownerKey = `${namespace}-owner`;
    let tabId: string | undefined;

    const isOwner = (): boolean => localStorage.getItem(ownerKey) === tabId;
    const refuse = (): Promise<never> => Promise.reject(new Error('Another tab has the data open.'));

    return {
        ...storage,
        keys() {
            if (!tabId) localStorage.setItem(ownerKey, (tabId = newId()));
            return storage.keys();
        },
        set: (key, text) => (isOwner() ? storage.set(key, text) : refuse()),
        remove: (key) => (isOwner() ? storage.remove(key) : refuse()),
        onTakenOver(listener) {
            const check = (): void => {
                if (!isOwner()) listener();
            };
            window.addEventListener('storage', check);
            check();
        },
    };
}

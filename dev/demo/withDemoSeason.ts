import type { Services } from '@rosinbook/mobile/src';
import { storedEntries } from '@rosinbook/shared/storage';
import { demoSeason } from './demoSeason';

type Storage = Services['storage'];

/** The same storage, filled with the demo season if the app's first look finds it empty. */
export function withDemoSeason(storage: Storage): Storage {
    let seeding: Promise<void> | undefined;
    const seed = async (): Promise<void> => {
        if ((await storage.keys()).length > 0) return;
        for (const [key, text] of storedEntries(demoSeason())) await storage.set(key, text);
    };
    return { ...storage, keys: () => (seeding ??= seed()).then(() => storage.keys()) };
}

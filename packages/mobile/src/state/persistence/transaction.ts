import * as z from 'zod';
import type { KeyValueStorage } from '../../services/storage/keyValueStorage';

// While this key exists a transaction is open. It lists the keys being added.
const OPEN_KEY = 'transaction';
const OLD_VALUE_PREFIX = 'before-transaction:';

async function rollBackTransaction(storage: KeyValueStorage, copyKeys: string[]): Promise<void> {
    const addedKeys = z.array(z.string()).parse(JSON.parse((await storage.get(OPEN_KEY)) ?? '[]'));
    for (const key of addedKeys) await storage.remove(key);

    const copies = await Promise.all(
        copyKeys.map(async (copyKey) => {
            const key = copyKey.slice(OLD_VALUE_PREFIX.length);
            const oldText = await storage.get(copyKey);
            const currentText = await storage.get(key);
            return { copyKey, key, oldText, lengthIncrease: (oldText?.length ?? 0) - (currentText?.length ?? 0) };
        })
    );
    // The storage may be full. Each removed copy frees space, so the value that needs the most is written last.
    copies.sort((first, second) => first.lengthIncrease - second.lengthIncrease);
    for (const { copyKey, key, oldText } of copies) {
        if (oldText !== null) await storage.set(key, oldText);
        await storage.remove(copyKey);
    }
    await storage.remove(OPEN_KEY);
}

/** Rolls back an open transaction, or removes the copies of a committed one. Resolves to true after a rollback. Safe to interrupt. */
export async function settleTransaction(storage: KeyValueStorage): Promise<boolean> {
    const keys = await storage.keys();
    const copyKeys = keys.filter((key) => key.startsWith(OLD_VALUE_PREFIX));
    if (keys.includes(OPEN_KEY)) {
        await rollBackTransaction(storage, copyKeys);
        return true;
    }
    for (const copyKey of copyKeys) await storage.remove(copyKey);
    return false;
}

/** Sets every key (or removes it, for `null`) or none. `multiSet` promises that on Android alone. */
export async function writeAllOrNothing(storage: KeyValueStorage, entries: Map<string, string | null>): Promise<void> {
    await settleTransaction(storage);
    const existing = new Set(await storage.keys());
    try {
        await storage.set(OPEN_KEY, JSON.stringify([...entries.keys()].filter((key) => !existing.has(key))));
        for (const [key, text] of entries) {
            const before = existing.has(key) ? await storage.get(key) : null;
            if (before === text) continue;
            if (before !== null) await storage.set(OLD_VALUE_PREFIX + key, before);
            await (text === null ? storage.remove(key) : storage.set(key, text));
        }
        await storage.remove(OPEN_KEY);
    } catch (error) {
        await settleTransaction(storage);
        throw error;
    }
    // The transaction is committed. If this cleanup fails, the next launch repeats it.
    await settleTransaction(storage).catch(() => undefined);
}

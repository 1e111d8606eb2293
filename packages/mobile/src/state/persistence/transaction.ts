import * as z from 'zod';
import type { KeyValueStorage } from '../../services/storage/keyValueStorage';

// While this key exists a transaction is open. It lists the keys being added.
const OPEN_KEY = 'transaction';
const OLD_VALUE_PREFIX = 'before-transaction:';

/** Undoes an open transaction, clears what a finished one left, and says whether it undid anything. Safe to interrupt. */
export async function settleTransaction(storage: KeyValueStorage): Promise<boolean> {
    const keys = await storage.keys();
    const isOpen = keys.includes(OPEN_KEY);
    const added = isOpen ? z.array(z.string()).parse(JSON.parse((await storage.get(OPEN_KEY)) ?? '[]')) : [];
    for (const key of added) await storage.remove(key);
    for (const copy of keys.filter((key) => key.startsWith(OLD_VALUE_PREFIX))) {
        const oldText = isOpen ? await storage.get(copy) : null;
        if (oldText !== null) await storage.set(copy.slice(OLD_VALUE_PREFIX.length), oldText);
        await storage.remove(copy);
    }
    if (isOpen) await storage.remove(OPEN_KEY);
    return isOpen;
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
    } finally {
        await settleTransaction(storage);
    }
}

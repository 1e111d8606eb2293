import type { KeyValueStorage } from '@rosinbook/mobile/src/services/storage/keyValueStorage';

const ANDROID_TOTAL = 6 * 1024 * 1024;
const ANDROID_VALUE = 2 * 1024 * 1024;

/** In memory, with the limits and failures of a phone's store. */
export class LimitedStorage implements KeyValueStorage {
    values: Map<string, string>;
    capacity = ANDROID_TOTAL;
    /** Every completed write or removal, with what the device held after it. */
    writes: { key: string; after: Map<string, string> }[] = [];
    reads: string[] = [];

    constructor(entries: Iterable<[string, string]> = []) {
        this.values = new Map(entries);
    }

    get used() {
        return [...this.values].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
    }

    async keys() {
        return [...this.values.keys()];
    }

    async get(key: string) {
        this.reads.push(key);
        const text = this.values.get(key) ?? null;
        if (text && text.length > ANDROID_VALUE) throw new Error('Row too big to fit into CursorWindow');
        return text;
    }

    async getMany(keys: string[]) {
        if (keys.length === 0) throw new Error('Invalid key');
        return Promise.all(keys.map((key) => this.get(key)));
    }

    async set(key: string, text: string) {
        const growth = text.length - (this.values.get(key)?.length ?? -key.length);
        if (growth > 0 && this.used + growth > this.capacity) throw new Error('database or disk is full');
        this.values.set(key, text);
        this.writes.push({ key, after: new Map(this.values) });
    }

    async remove(key: string) {
        this.values.delete(key);
        this.writes.push({ key, after: new Map(this.values) });
    }
}

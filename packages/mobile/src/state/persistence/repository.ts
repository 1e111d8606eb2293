import { summarizeGame, type Game } from '@rosinbook/shared/game';
import {
    addressOf,
    emptyRecordSet,
    readRecord,
    recordKey,
    storedEntries,
    writeRecord,
    type ReadProblem,
    type RecordAddress,
    type RecordKind,
    type Records,
    type RecordSet,
} from '@rosinbook/shared/storage';
import type { KeyValueStorage } from '../../services/storage/keyValueStorage';
import { settleTransaction, writeAllOrNothing } from './transaction';

export interface Unreadable extends RecordAddress {
    problem: ReadProblem;
}

/** A record to write or, with no `record`, to delete. */
export type Change<Kind extends RecordKind = RecordKind> = { [K in Kind]: { kind: K; id: string; record?: Records[K] } }[Kind];

const SET_ASIDE_PREFIX = 'unreadable:';

/** Reads and writes records, and never destroys a value that it could not read. */
export class Repository {
    private readonly problems = new Map<string, Unreadable>();
    /** What each key is known to hold, so that a record just read is not written back. */
    private readonly stored = new Map<string, unknown>();
    /** Stays true when `saveAll` rejects, since its rollback may have failed too. */
    private mayHaveOpenTransaction = false;

    constructor(private readonly storage: KeyValueStorage) {}

    get unreadable(): Unreadable[] {
        return [...this.problems.values()];
    }

    /** Everything but the journals of final games, which their summaries stand for. */
    async load(): Promise<RecordSet> {
        this.problems.clear();
        this.stored.clear();
        const addresses = (await this.storage.keys()).flatMap((key) => addressOf(key) ?? []);
        const records = await this.read(addresses.filter(({ kind }) => kind !== 'game'));
        const summarized = new Set(records.summary.map(({ id }) => id));
        records.game = (await this.read(addresses.filter(({ kind, id }) => kind === 'game' && !summarized.has(id)))).game;

        for (const game of records.game.filter(({ state }) => state === 'final')) {
            const summary = summarizeGame(game);
            records.summary.push(summary);
            // Only a cache: if there is no room for it, the next launch rebuilds it again.
            await this.put({ kind: 'summary', id: game.id, record: summary }).catch(() => undefined);
        }
        return records;
    }

    async loadGames(ids: readonly string[]): Promise<Game[]> {
        return (await this.read(ids.map((id) => ({ kind: 'game', id })))).game;
    }

    async save(change: Change): Promise<void> {
        if (this.mayHaveOpenTransaction) {
            // A rollback left to the next launch would overwrite `change`.
            await settleTransaction(this.storage);
            this.mayHaveOpenTransaction = false;
        }
        const { id, record } = change;
        if (record && this.stored.get(recordKey(change.kind, id)) === record && !this.lacksSummary(change)) return;
        if (change.kind !== 'game') return this.put(change);

        // The summary goes first and comes back last, so one that exists always matches its game.
        if (this.stored.has(recordKey('summary', id))) await this.put({ kind: 'summary', id });
        await this.put(change);
        if (change.record?.state === 'final') await this.put({ kind: 'summary', id, record: summarizeGame(change.record) });
    }

    /** Adds or replaces all these records, or none. Call `load` afterwards. */
    async saveAll(records: Partial<RecordSet>): Promise<void> {
        const staleSummaries = (records.game ?? []).map(({ id }): [string, null] => [recordKey('summary', id), null]);
        const entries = new Map<string, string | null>([...staleSummaries, ...storedEntries(records)]);
        for (const key of entries.keys()) if (this.problems.has(key)) await this.setAside(key);
        this.mayHaveOpenTransaction = true;
        await writeAllOrNothing(this.storage, entries);
        this.mayHaveOpenTransaction = false;
    }

    private lacksSummary(change: Change): boolean {
        return change.kind === 'game' && change.record?.state === 'final' && !this.stored.has(recordKey('summary', change.id));
    }

    private async put<Kind extends RecordKind>({ kind, id, record }: Change<Kind>): Promise<void> {
        const key = recordKey(kind, id);
        if (this.problems.has(key)) await this.setAside(key);
        if (record) {
            await this.storage.set(key, writeRecord(kind, record));
            this.stored.set(key, record);
        } else {
            await this.storage.remove(key);
            this.stored.delete(key);
        }
    }

    private async setAside(key: string): Promise<void> {
        const text = await this.storage.get(key);
        if (text !== null) await this.storage.set(`${SET_ASIDE_PREFIX}${Date.now()}:${key}`, text);
        this.problems.delete(key);
    }

    private async read(addresses: RecordAddress[]): Promise<RecordSet> {
        const records = emptyRecordSet();
        const texts = await this.readTexts(addresses.map(({ kind, id }) => recordKey(kind, id)));
        addresses.forEach(({ kind, id }, index) => this.take(records, kind, id, texts[index] ?? ''));
        return records;
    }

    private async readTexts(keys: string[]): Promise<(string | null)[]> {
        if (keys.length === 0) return [];
        return this.storage.getMany(keys).catch(() => Promise.all(keys.map((key) => this.storage.get(key).catch(() => null))));
    }

    private take<Kind extends RecordKind>(records: RecordSet, kind: Kind, id: string, text: string): void {
        const key = recordKey(kind, id);
        const result = readRecord(kind, text);
        this.stored.set(key, result.record);
        this.problems.delete(key);
        if (result.problem === undefined) records[kind].push(result.record);
        else if (kind !== 'summary') this.problems.set(key, { kind, id, problem: result.problem });
    }
}

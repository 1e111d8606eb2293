import * as z from 'zod';
import { decodeUtf8, type ParseResult } from '../parsing';
import { playerSchema } from '../roster';
import { instantSchema } from '../schema';
import { unwrapRecord, wrapRecord, type ReadProblem } from '../storage';
import {
    BACKUP_KINDS,
    buildBackupRecords,
    countRecords,
    removeOrphans,
    type BackupKind,
    type BackupRecords,
} from './backupRecords';

export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

const FORMAT_ID = 'rosinbook-backup';
const FORMAT_VERSION = 1;
/** `FORMAT_ID` is within this many first bytes, which identifies a truncated file. */
const HEADER_BYTE_COUNT = 64;

export type BackupErrorCode = 'tooLarge' | 'unknownFormat' | 'corrupt' | 'newerVersion';

export interface Backup {
    savedAt: string;
    records: BackupRecords;
    /** Base64 JPEG data by file name. */
    photos: Record<string, string>;
}

const headerSchema = z.object({ format: z.literal(FORMAT_ID), version: z.int() });
const bodySchema = z.object({
    savedAt: instantSchema,
    records: z.record(z.enum(BACKUP_KINDS), z.array(z.unknown())),
    photos: z.record(playerSchema.shape.photo.unwrap(), z.base64()),
});

export function serializeBackup({ savedAt, records, photos }: Backup): string {
    const envelopes = BACKUP_KINDS.map((kind) => [kind, records[kind].map((record) => wrapRecord(kind, record))]);
    return JSON.stringify({ format: FORMAT_ID, version: FORMAT_VERSION, savedAt, records: Object.fromEntries(envelopes), photos });
}

function parseJson(bytes: Uint8Array): unknown {
    try {
        return JSON.parse(decodeUtf8(bytes) ?? '');
    } catch {
        return undefined;
    }
}

function hasDuplicateIds(records: { id: string }[]): boolean {
    return new Set(records.map((record) => record.id)).size < records.length;
}

function parseRecords(envelopes: Record<BackupKind, unknown[]>): ParseResult<BackupRecords, BackupErrorCode> {
    const problems = new Set<ReadProblem>();
    const records = buildBackupRecords((kind) =>
        envelopes[kind].flatMap((envelope) => {
            const { record, problem } = unwrapRecord(kind, envelope);
            if (problem) problems.add(problem);
            return record ? [record] : [];
        })
    );
    if (problems.has('newer')) return { error: 'newerVersion' };

    const hasOrphans = countRecords(removeOrphans(records)) < countRecords(records);
    const isCorrupt = problems.size > 0 || hasOrphans || BACKUP_KINDS.some((kind) => hasDuplicateIds(records[kind]));
    return isCorrupt ? { error: 'corrupt' } : { value: records };
}

/** Validates all of `bytes`. One invalid record makes the whole file an error. */
export function parseBackup(bytes: Uint8Array): ParseResult<Backup, BackupErrorCode> {
    if (bytes.length > MAX_BACKUP_BYTES) return { error: 'tooLarge' };

    const json = parseJson(bytes);
    const header = headerSchema.safeParse(json).data;
    if (!header) {
        const hasFormatId = decodeUtf8(bytes.subarray(0, HEADER_BYTE_COUNT))?.includes(FORMAT_ID);
        return { error: hasFormatId ? 'corrupt' : 'unknownFormat' };
    }
    if (header.version > FORMAT_VERSION) return { error: 'newerVersion' };

    const body = bodySchema.safeParse(json).data;
    if (!body) return { error: 'corrupt' };
    const { value: records, error } = parseRecords(body.records);
    return error ? { error } : { value: { ...body, records } };
}

import * as z from 'zod';
import { playerSchema } from '../roster';
import { instantSchema } from '../schema';
import { unwrapRecord, wrapRecord, type Records } from '../storage';
import { decodeText } from '../text';

/** Settings, the sign-in and published links belong to one device, and summaries are rebuilt. */
export const BACKUP_KINDS = ['team', 'player', 'lineup', 'game', 'tactic', 'event'] as const;
export const MAX_BACKUP_BYTES = 64 * 1024 * 1024;

const MARK = 'rosinbook-backup';
const VERSION = 1;

export type BackupKind = (typeof BACKUP_KINDS)[number];
export type BackupRecords = { [Kind in BackupKind]: Records[Kind][] };
export type BackupRefusal = 'tooLarge' | 'foreign' | 'damaged' | 'newer';

export interface Backup {
    savedAt: string;
    records: BackupRecords;
    /** Base64 JPEG by name. */
    photos: Record<string, string>;
}

const headSchema = z.object({ format: z.literal(MARK), version: z.int() });
const bodySchema = z.object({
    savedAt: instantSchema,
    records: z.record(z.enum(BACKUP_KINDS), z.array(z.unknown())),
    photos: z.record(playerSchema.shape.photo.unwrap(), z.base64()),
});

export function forEachKind(make: <Kind extends BackupKind>(kind: Kind) => Records[Kind][]): BackupRecords {
    return {
        team: make('team'),
        player: make('player'),
        lineup: make('lineup'),
        game: make('game'),
        tactic: make('tactic'),
        event: make('event'),
    };
}

/** Leaves out what belongs to none of the teams, which no screen could reach. */
export function withinTeams(records: BackupRecords): BackupRecords {
    const teamIds = new Set(records.team.map(({ id }) => id));
    return forEachKind((kind) => records[kind].filter((record) => !('teamId' in record) || teamIds.has(record.teamId)));
}

export function writeBackup({ savedAt, records, photos }: Backup): string {
    const wrapped = BACKUP_KINDS.map((kind) => [kind, records[kind].map((record) => wrapRecord(kind, record))]);
    return JSON.stringify({ format: MARK, version: VERSION, savedAt, records: Object.fromEntries(wrapped), photos });
}

function parseJson(text = ''): unknown {
    try {
        return JSON.parse(text);
    } catch {
        return undefined;
    }
}

/** Validates the whole file: one bad record refuses all of it. */
export function readBackup(bytes: Uint8Array): Backup | BackupRefusal {
    if (bytes.length > MAX_BACKUP_BYTES) return 'tooLarge';
    const json = parseJson(decodeText(bytes));
    const head = headSchema.safeParse(json).data;
    if (!head) return decodeText(bytes.subarray(0, 64))?.includes(MARK) ? 'damaged' : 'foreign';
    if (head.version > VERSION) return 'newer';
    const body = bodySchema.safeParse(json).data;
    if (!body) return 'damaged';

    const problems = new Set<BackupRefusal>();
    const records = forEachKind((kind) =>
        body.records[kind].flatMap((wrapped) => {
            const { record, problem } = unwrapRecord(kind, wrapped);
            if (problem) problems.add(problem);
            return record ? [record] : [];
        })
    );
    if (problems.has('newer')) return 'newer';
    const reachable = withinTeams(records);
    const isWhole = BACKUP_KINDS.every((kind) => new Set(reachable[kind].map(({ id }) => id)).size === body.records[kind].length);
    return isWhole ? { ...body, records } : 'damaged';
}

import type { Records } from '../storage';

/** Excludes settings and broadcasts, which belong to one device, and summaries, which are a cache. */
export const BACKUP_KINDS = ['team', 'player', 'lineup', 'game', 'tactic', 'event'] as const;

export type BackupKind = (typeof BACKUP_KINDS)[number];
export type BackupRecords = { [Kind in BackupKind]: Records[Kind][] };

export function buildBackupRecords(getRecords: <Kind extends BackupKind>(kind: Kind) => Records[Kind][]): BackupRecords {
    return {
        team: getRecords('team'),
        player: getRecords('player'),
        lineup: getRecords('lineup'),
        game: getRecords('game'),
        tactic: getRecords('tactic'),
        event: getRecords('event'),
    };
}

/** Removes each record whose `teamId` is not in `records.team`. No screen can show such a record. */
export function removeOrphans(records: BackupRecords): BackupRecords {
    const teamIds = new Set(records.team.map((team) => team.id));
    return buildBackupRecords((kind) => records[kind].filter((record) => !('teamId' in record) || teamIds.has(record.teamId)));
}

export function countRecords(records: BackupRecords): number {
    return BACKUP_KINDS.reduce((total, kind) => total + records[kind].length, 0);
}

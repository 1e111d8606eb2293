import deepEqual from 'fast-deep-equal';
import type { Player } from '../roster';
import { writeRecord, type Records } from '../storage';
import { buildBackupRecords, type BackupKind, type BackupRecords } from './backupRecords';

/** Both fields hold records of the backup. A restore never deletes a record that only the device has. */
export interface RestorePlan {
    /** The device has no record with the same id. */
    missing: BackupRecords;
    /** The device has a record with the same id and different content. */
    conflicting: BackupRecords;
}

/** Compares the serialized forms, which omit derived and undefined fields. Key order can differ between them. */
function isEqualRecord<Kind extends BackupKind>(kind: Kind, left: Records[Kind], right: Records[Kind]): boolean {
    const leftJson = writeRecord(kind, left);
    const rightJson = writeRecord(kind, right);
    return leftJson === rightJson || deepEqual(JSON.parse(leftJson), JSON.parse(rightJson));
}

export function planRestore(backupRecords: BackupRecords, deviceRecords: BackupRecords): RestorePlan {
    const missing = buildBackupRecords((kind) => {
        const deviceIds = new Set(deviceRecords[kind].map((record) => record.id));
        return backupRecords[kind].filter((record) => !deviceIds.has(record.id));
    });
    const conflicting = buildBackupRecords((kind) => {
        const deviceRecordsById = new Map(deviceRecords[kind].map((record) => [record.id, record]));
        return backupRecords[kind].filter((record) => {
            const deviceRecord = deviceRecordsById.get(record.id);
            return deviceRecord !== undefined && !isEqualRecord(kind, record, deviceRecord);
        });
    });
    return { missing, conflicting };
}

const getNumberKey = ({ teamId, number }: Player): string => `${teamId} ${number}`;

/** Archives each of `restoredPlayers` whose number an active teammate on the device has, since numbers are unique in a team. */
function archiveDuplicateNumbers(restoredPlayers: Player[], devicePlayers: readonly Player[]): Player[] {
    const restoredIds = new Set(restoredPlayers.map((player) => player.id));
    const unaffectedPlayers = devicePlayers.filter((player) => !player.archived && !restoredIds.has(player.id));
    const usedNumberKeys = new Set(unaffectedPlayers.map(getNumberKey));
    return restoredPlayers.map((player) => (usedNumberKeys.has(getNumberKey(player)) ? { ...player, archived: true } : player));
}

export function getRecordsToRestore(plan: RestorePlan, shouldOverwrite: boolean, devicePlayers: readonly Player[]): BackupRecords {
    const records = buildBackupRecords((kind) => plan.missing[kind].concat(shouldOverwrite ? plan.conflicting[kind] : []));
    return { ...records, player: archiveDuplicateNumbers(records.player, devicePlayers) };
}

import deepEqual from 'fast-deep-equal';
import type { Player } from '../roster';
import { writeRecord, type Records } from '../storage';
import { forEachKind, type BackupKind, type BackupRecords } from './backupFile';

/** A restore never deletes: what the device has and the backup lacks stays. */
export interface RestorePlan {
    /** In the backup and not on the device. */
    missing: BackupRecords;
    /** On both, but not alike. These are the backup's. */
    differing: BackupRecords;
}

function isAlike<Kind extends BackupKind>(kind: Kind, one: Records[Kind], other: Records[Kind]): boolean {
    const [oneText, otherText] = [writeRecord(kind, one), writeRecord(kind, other)];
    return oneText === otherText || deepEqual(JSON.parse(oneText), JSON.parse(otherText));
}

export function planRestore(backup: BackupRecords, device: BackupRecords): RestorePlan {
    const select = (
        keep: <Kind extends BackupKind>(kind: Kind, record: Records[Kind], own?: Records[Kind]) => boolean
    ): BackupRecords =>
        forEachKind((kind) => {
            const own = new Map(device[kind].map((record) => [record.id, record]));
            return backup[kind].filter((record) => keep(kind, record, own.get(record.id)));
        });
    return {
        missing: select((_kind, _record, own) => !own),
        differing: select((kind, record, own) => own !== undefined && !isAlike(kind, record, own)),
    };
}

/** A player whose number has been given away since the backup comes back archived. */
function withoutNumberClashes(restored: Player[], onDevice: readonly Player[]): Player[] {
    const restoredIds = new Set(restored.map(({ id }) => id));
    const jersey = ({ teamId, number }: Player): string => `${teamId} ${number}`;
    const worn = new Set(onDevice.filter(({ id, archived }) => !archived && !restoredIds.has(id)).map(jersey));
    return restored.map((player) => (worn.has(jersey(player)) ? { ...player, archived: true } : player));
}

export function recordsToRestore(
    { missing, differing }: RestorePlan,
    replace: boolean,
    playersOnDevice: readonly Player[]
): BackupRecords {
    const records = forEachKind((kind) => missing[kind].concat(replace ? differing[kind] : []));
    return { ...records, player: withoutNumberClashes(records.player, playersOnDevice) };
}

export const countRecords = (records: BackupRecords): number => Object.values(records).reduce((sum, list) => sum + list.length, 0);

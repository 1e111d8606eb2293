import {
    getRecordsToRestore,
    planRestore,
    removeOrphans,
    serializeBackup,
    type Backup,
    type BackupRecords,
    type RestorePlan,
} from '@rosinbook/shared/backup';
import { toDay } from '@rosinbook/shared/time';
import { broadcastDeleted } from '../broadcasts/broadcastsSlice';
import { readGames, restoreRecords } from '../persistence/thunks';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../store';

const BYTES_PER_BASE64_CHARACTER = 0.75;

/** Reads from the store, so the result includes changes whose write to the device failed. */
const collectRecords = (): AppThunk<Promise<BackupRecords>> => async (dispatch, getState) => {
    const { teams, players, lineups, games, tactics, schedule } = getState();
    return removeOrphans({
        team: Object.values(teams.records),
        player: Object.values(players.records),
        lineup: Object.values(lineups.records),
        game: await dispatch(readGames(Object.keys({ ...games.summaries, ...games.records }))),
        tactic: Object.values(tactics.records),
        event: Object.values(schedule.records),
    });
};

export const saveBackup =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { services }) => {
        const now = new Date();
        const backup: Backup = { savedAt: now.toISOString(), records: await dispatch(collectRecords()), photos: {} };
        for (const photoName of backup.records.player.flatMap((player) => player.photo ?? [])) {
            const base64 = await services.photos.read(photoName);
            if (base64) backup.photos[photoName] = base64;
        }
        await services.files.shareText({
            name: `Rosinbook-${toDay(now)}.json`,
            mimeType: 'application/json',
            text: serializeBackup(backup),
        });
        dispatch(settingsChanged({ lastBackupAt: backup.savedAt }));
    };

export const createRestorePlan =
    (backup: Backup): AppThunk<Promise<RestorePlan>> =>
    async (dispatch, _getState, { repository }) => {
        const deviceRecords = await dispatch(collectRecords());
        // The store holds a placeholder for an unreadable team, which must not count as a conflict with the backup's record.
        const placeholderIds = repository.unreadable.filter(({ kind }) => kind === 'team').map(({ id }) => id);
        return planRestore(backup.records, {
            ...deviceRecords,
            team: deviceRecords.team.filter(({ id }) => !placeholderIds.includes(id)),
        });
    };

/** Writes `plan.missing`, and `plan.conflicting` if `shouldOverwrite` is true. If the promise rejects, nothing has changed. */
export const restoreBackup =
    (backup: Backup, plan: RestorePlan, shouldOverwrite: boolean): AppThunk<Promise<void>> =>
    async (dispatch, getState, { services: { photos } }) => {
        const records = getRecordsToRestore(plan, shouldOverwrite, Object.values(getState().players.records));
        const existingPhotoNames = await photos.names();
        const newPhotos = Object.entries(backup.photos).filter(([name]) => !existingPhotoNames.includes(name));
        try {
            for (const [name, base64] of newPhotos) await photos.write(name, base64);
            await dispatch(restoreRecords(records));
        } catch (error) {
            for (const [name] of newPhotos) await photos.remove(name);
            throw error;
        }

        // The server's journal is append-only, so an overwritten game needs a new broadcast.
        for (const game of records.game) {
            if (game.id in getState().broadcasts.records) dispatch(broadcastDeleted(game.id));
        }
        const [firstNewTeam] = plan.missing.team;
        if (firstNewTeam) dispatch(settingsChanged({ activeTeamId: firstNewTeam.id }));
    };

/** A read that rejects counts as zero. */
async function sumTextLengths(reads: Promise<string | null | undefined>[]): Promise<number> {
    const texts = await Promise.all(reads.map((read) => read.catch(() => '')));
    return texts.reduce((total, text) => total + (text?.length ?? 0), 0);
}

export const estimateStorageBytes =
    (): AppThunk<Promise<number>> =>
    async (_dispatch, _getState, { services: { storage, photos } }) => {
        const keys = await storage.keys();
        const photoNames = await photos.names();
        const recordLength = await sumTextLengths(keys.map((key) => storage.get(key)));
        const photoLength = await sumTextLengths(photoNames.map((name) => photos.read(name)));
        return recordLength + photoLength * BYTES_PER_BASE64_CHARACTER;
    };

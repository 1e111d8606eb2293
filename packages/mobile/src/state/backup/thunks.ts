import {
    planRestore,
    recordsToRestore,
    withinTeams,
    writeBackup,
    type Backup,
    type BackupRecords,
    type RestorePlan,
} from '@rosinbook/shared/backup';
import { toDay } from '@rosinbook/shared/time';
import { broadcastDeleted } from '../broadcasts/broadcastsSlice';
import { readGames, restoreRecords } from '../persistence/thunks';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../store';

const BASE64_BYTES_PER_CHARACTER = 0.75;

/** From the store, so that changes which found no room on the device are in it too. */
const readEverything = (): AppThunk<Promise<BackupRecords>> => async (dispatch, getState) => {
    const { teams, players, lineups, games, tactics, schedule } = getState();
    return withinTeams({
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
        const backup: Backup = { savedAt: now.toISOString(), records: await dispatch(readEverything()), photos: {} };
        for (const { photo } of backup.records.player) {
            const base64 = photo && (await services.photos.read(photo));
            if (photo && base64) backup.photos[photo] = base64;
        }
        await services.files.shareText({
            name: `Rosinbook-${toDay(now)}.json`,
            mimeType: 'application/json',
            text: writeBackup(backup),
        });
        dispatch(settingsChanged({ lastBackupAt: backup.savedAt }));
    };

export const compareWithDevice =
    (backup: Backup): AppThunk<Promise<RestorePlan>> =>
    async (dispatch) =>
        planRestore(backup.records, await dispatch(readEverything()));

/** With `replace`, records that differ give way to the backup's. If this rejects, nothing has changed. */
export const restoreBackup =
    (backup: Backup, plan: RestorePlan, replace: boolean): AppThunk<Promise<void>> =>
    async (dispatch, getState, { services: { photos } }) => {
        const records = recordsToRestore(plan, replace, Object.values(getState().players.records));
        const present = await photos.names();
        const newPhotos = Object.entries(backup.photos).filter(([name]) => !present.includes(name));
        try {
            for (const [name, base64] of newPhotos) await photos.write(name, base64);
            await dispatch(restoreRecords(records));
        } catch (error) {
            for (const [name] of newPhotos) await photos.remove(name);
            throw error;
        }
        // A published journal can only grow, so a game that was replaced needs a new link.
        for (const { id } of records.game) if (id in getState().broadcasts.records) dispatch(broadcastDeleted(id));
    };

/** About how many bytes the records and photos take. */
export const measureStorage =
    (): AppThunk<Promise<number>> =>
    async (_dispatch, _getState, { services: { storage, photos } }) => {
        const lengthOf = async (reads: Promise<string | null | undefined>[]): Promise<number> =>
            (await Promise.all(reads.map((read) => read.catch(() => '')))).reduce((sum, text) => sum + (text?.length ?? 0), 0);
        const texts = await lengthOf((await storage.keys()).map((key) => storage.get(key)));
        return texts + BASE64_BYTES_PER_CHARACTER * (await lengthOf((await photos.names()).map((name) => photos.read(name))));
    };

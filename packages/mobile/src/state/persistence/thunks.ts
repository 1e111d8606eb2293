import type { Game } from '@rosinbook/shared/game';
import type { RecordSet } from '@rosinbook/shared/storage';
import { createTeam } from '@rosinbook/shared/team';
import { recordsLoaded } from '../records';
import type { AppThunk } from '../store';
import { storageStatusChanged } from './storageSlice';

export const loadRecords =
    (): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { repository }) => {
        const records = await repository.load();
        // A team whose own record is unreadable still has players and games, which need a team to be reached through.
        const nameless = repository.unreadable
            .filter(({ kind }) => kind === 'team')
            .map(({ id }) => createTeam({ id, name: '?', createdAt: new Date().toISOString() }));
        dispatch(recordsLoaded({ ...records, team: [...records.team, ...nameless] }));
        dispatch(storageStatusChanged({ unreadable: repository.unreadable }));
    };

/** Whole games, from memory or the device, without keeping them in the store. An unreadable one is reported and left out. */
export const readGames =
    (ids: readonly string[]): AppThunk<Promise<Game[]>> =>
    async (dispatch, getState, { repository, writeQueue }) => {
        const { records } = getState().games;
        const onDevice = ids.filter((id) => !records[id]);
        const loaded = await writeQueue.exclusively(() => repository.loadGames(onDevice));
        if (loaded.length < onDevice.length) dispatch(storageStatusChanged({ unreadable: repository.unreadable }));
        return [...ids.flatMap((id) => records[id] ?? []), ...loaded];
    };

/** Adds or replaces all these records. If it rejects or is cut short, nothing has changed. */
export const restoreRecords =
    (records: Partial<RecordSet>): AppThunk<Promise<void>> =>
    async (dispatch, _getState, { repository, writeQueue }) => {
        if (!(await writeQueue.flush())) throw new Error('Earlier changes are still waiting to be saved.');
        await writeQueue.exclusively(async () => {
            await repository.saveAll(records);
            await dispatch(loadRecords());
        });
    };

/** Resolves to whether every change so far has reached the device. */
export const flushWrites =
    (): AppThunk<Promise<boolean>> =>
    (_dispatch, _getState, { writeQueue }) =>
        writeQueue.flush();

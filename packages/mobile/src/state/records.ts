import { createAction, createSelector, type ActionReducerMapBuilder } from '@reduxjs/toolkit';
import type { RecordKind, Records, RecordSet } from '@rosinbook/shared/storage';
import { shallowEqual } from 'react-redux';
import type { RootState } from './rootReducer';

/** A slice's `records` are written to the device whenever they change. Its other fields live in memory. */
export interface RecordsState<Value> {
    records: Record<string, Value>;
}

/** Replaces everything in the store with what the device holds. */
export const recordsLoaded = createAction<RecordSet>('records/loaded');
export const teamDeleted = createAction<string>('teams/deleted');

export function byId<Value extends { id: string }>(values: readonly Value[]): Record<string, Value> {
    return Object.fromEntries(values.map((value) => [value.id, value]));
}

export function dropTeam(records: Record<string, { teamId: string }>, teamId: string): void {
    for (const [id, record] of Object.entries(records)) if (record.teamId === teamId) delete records[id];
}

type TeamRecordKind = Exclude<RecordKind, 'settings' | 'team'>;

/** The cases that every slice of a team's records shares: loading, and going with the team. */
export function addTeamRecordCases<Kind extends TeamRecordKind, State extends RecordsState<Records[Kind]>>(
    builder: ActionReducerMapBuilder<State>,
    kind: Kind,
    initialState: State
): void {
    builder
        .addCase(recordsLoaded, (_state, { payload }) => ({ ...initialState, records: byId<Records[Kind]>(payload[kind]) }))
        .addCase(teamDeleted, (state, { payload }) => dropTeam((state as State).records, payload));
}

/** Selects one team's records, and keeps the same array while none of them changes. */
export function teamRecordsSelector<Value extends { teamId: string }>(
    selectRecords: (state: RootState) => Record<string, Value>,
    compare: (one: Value, other: Value) => number
): (state: RootState, teamId: string) => Value[] {
    const latest = new Map<string, Value[]>();
    return createSelector([selectRecords, (_state: RootState, teamId: string) => teamId], (records, teamId) => {
        const values = Object.values(records)
            .filter((record) => record.teamId === teamId)
            .sort(compare);
        const previous = latest.get(teamId);
        if (previous && shallowEqual(previous, values)) return previous;
        latest.set(teamId, values);
        return values;
    });
}

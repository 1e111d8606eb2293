import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { History, HistoryStep } from '@rosinbook/shared/history';
import type { Lineup } from '@rosinbook/shared/lineup';
import { addTeamRecordCases, type RecordsState } from '../records';

interface LineupsState extends RecordsState<Lineup> {
    /** Undo and redo, by lineup id. */
    histories: Record<string, History<Lineup>>;
}

const initialState: LineupsState = { records: {}, histories: {} };

export const lineupsSlice = createSlice({
    name: 'lineups',
    initialState,
    reducers: {
        lineupSaved(state, { payload }: PayloadAction<Lineup>) {
            state.records[payload.id] = payload;
        },
        lineupStepped(state, { payload: { value, history } }: PayloadAction<HistoryStep<Lineup>>) {
            state.records[value.id] = value;
            state.histories[value.id] = history;
        },
        lineupDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
            delete state.histories[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'lineup', initialState),
});

export const { lineupSaved, lineupStepped, lineupDeleted } = lineupsSlice.actions;

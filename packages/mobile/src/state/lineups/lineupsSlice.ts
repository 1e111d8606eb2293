import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Lineup } from '@rosinbook/shared/lineup';
import { addTeamRecordCases, type RecordsState } from '../records';

const initialState: RecordsState<Lineup> = { records: {} };

export const lineupsSlice = createSlice({
    name: 'lineups',
    initialState,
    reducers: {
        lineupSaved(state, { payload }: PayloadAction<Lineup>) {
            state.records[payload.id] = payload;
        },
        lineupDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'lineup', initialState),
});

export const { lineupSaved, lineupDeleted } = lineupsSlice.actions;

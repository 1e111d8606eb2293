import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Tactic } from '@rosinbook/shared/tactics';
import { addTeamRecordCases, type RecordsState } from '../records';

const initialState: RecordsState<Tactic> = { records: {} };

export const tacticsSlice = createSlice({
    name: 'tactics',
    initialState,
    reducers: {
        tacticSaved(state, { payload }: PayloadAction<Tactic>) {
            state.records[payload.id] = payload;
        },
        tacticDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'tactic', initialState),
});

export const { tacticSaved, tacticDeleted } = tacticsSlice.actions;

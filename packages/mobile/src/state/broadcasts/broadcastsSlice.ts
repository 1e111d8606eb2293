import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BroadcastRecord } from '@rosinbook/shared/broadcast';
import { addTeamRecordCases, type RecordsState } from '../records';

const initialState: RecordsState<BroadcastRecord> = { records: {} };

export const broadcastsSlice = createSlice({
    name: 'broadcasts',
    initialState,
    reducers: {
        broadcastSaved(state, { payload }: PayloadAction<BroadcastRecord>) {
            state.records[payload.id] = payload;
        },
        broadcastDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'broadcast', initialState),
});

export const { broadcastSaved, broadcastDeleted } = broadcastsSlice.actions;

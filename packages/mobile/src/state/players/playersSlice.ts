import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Player } from '@rosinbook/shared/roster';
import { addTeamRecordCases, byId, type RecordsState } from '../records';

const initialState: RecordsState<Player> = { records: {} };

export const playersSlice = createSlice({
    name: 'players',
    initialState,
    reducers: {
        playerSaved(state, { payload }: PayloadAction<Player>) {
            state.records[payload.id] = payload;
        },
        playersSaved(state, { payload }: PayloadAction<Player[]>) {
            Object.assign(state.records, byId(payload));
        },
        playerDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'player', initialState),
});

export const { playerSaved, playersSaved, playerDeleted } = playersSlice.actions;

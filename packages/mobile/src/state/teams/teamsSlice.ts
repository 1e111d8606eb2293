import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Team } from '@rosinbook/shared/team';
import { byId, recordsLoaded, teamDeleted, type RecordsState } from '../records';

const initialState: RecordsState<Team> = { records: {} };

export const teamsSlice = createSlice({
    name: 'teams',
    initialState,
    reducers: {
        teamSaved(state, { payload }: PayloadAction<Team>) {
            state.records[payload.id] = payload;
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(recordsLoaded, (_state, { payload }) => ({ records: byId(payload.team) }))
            .addCase(teamDeleted, (state, { payload: id }) => {
                delete state.records[id];
            }),
});

export const { teamSaved } = teamsSlice.actions;

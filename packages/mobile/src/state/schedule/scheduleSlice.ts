import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScheduleEvent } from '@rosinbook/shared/schedule';
import { addTeamRecordCases, type RecordsState } from '../records';

const initialState: RecordsState<ScheduleEvent> = { records: {} };

export const scheduleSlice = createSlice({
    name: 'schedule',
    initialState,
    reducers: {
        eventSaved(state, { payload }: PayloadAction<ScheduleEvent>) {
            state.records[payload.id] = payload;
        },
        eventDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'event', initialState),
});

export const { eventSaved, eventDeleted } = scheduleSlice.actions;

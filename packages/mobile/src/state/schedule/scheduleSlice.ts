import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScheduleEvent } from '@rosinbook/shared/schedule';
import { addTeamRecordCases, type RecordsState } from '../records';

const initialState: RecordsState<ScheduleEvent> = { records: {} };

export const scheduleSlice = createSlice({
    name: 'schedule',
    initialState,
    reducers: {
        eventsSaved(state, { payload: events }: PayloadAction<ScheduleEvent[]>) {
            for (const event of events) state.records[event.id] = event;
        },
        eventsDeleted(state, { payload: ids }: PayloadAction<string[]>) {
            for (const id of ids) delete state.records[id];
        },
        eventLinked(state, { payload: { eventId, gameId } }: PayloadAction<{ eventId: string; gameId: string }>) {
            const event = state.records[eventId];
            if (event) event.gameId = gameId;
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'event', initialState),
});

export const { eventsSaved, eventsDeleted, eventLinked } = scheduleSlice.actions;

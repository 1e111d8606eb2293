import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ScheduleEvent } from '@rosinbook/shared/schedule';
import type { Day } from '@rosinbook/shared/time';
import { addTeamRecordCases, type RecordsState } from '../records';

interface ScheduleState extends RecordsState<ScheduleEvent> {
    /** The day that the calendar shows. Absent: today. */
    selectedDay?: Day;
}

const initialState: ScheduleState = { records: {} };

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
        daySelected(state, { payload: day }: PayloadAction<Day | undefined>) {
            state.selectedDay = day;
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'event', initialState),
});

export const { eventsSaved, eventsDeleted, eventLinked, daySelected } = scheduleSlice.actions;

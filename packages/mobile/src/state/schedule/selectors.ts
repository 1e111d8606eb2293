import { createSelector } from '@reduxjs/toolkit';
import { agendaOf, minutesBetween } from '@rosinbook/shared/schedule';
import { selectFinalGames, selectUnfinishedGames } from '../games/selectors';
import { teamRecordsSelector } from '../records';

export const selectEvents = teamRecordsSelector(
    (state) => state.schedule.records,
    (one, other) => minutesBetween(other.start, one.start)
);

export const selectAgenda = createSelector([selectEvents, selectFinalGames, selectUnfinishedGames], (events, finals, unfinished) =>
    agendaOf(events, [...finals, ...unfinished])
);

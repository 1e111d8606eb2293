import { createSelector } from '@reduxjs/toolkit';
import { agendaOf } from '@rosinbook/shared/schedule';
import { compareCodeUnits } from '@rosinbook/shared/sorting';
import { selectFinalGames, selectUnfinishedGames } from '../games/selectors';
import { teamRecordsSelector } from '../records';

export const selectEvents = teamRecordsSelector(
    (state) => state.schedule.records,
    (first, second) => compareCodeUnits(first.start, second.start)
);

export const selectAgenda = createSelector([selectEvents, selectFinalGames, selectUnfinishedGames], (events, finals, unfinished) =>
    agendaOf(events, [...finals, ...unfinished])
);

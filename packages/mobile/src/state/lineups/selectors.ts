import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { emptyHistory, type History } from '@rosinbook/shared/history';
import { reconcileLineup, type Lineup } from '@rosinbook/shared/lineup';
import { selectRoster } from '../players/selectors';
import { teamRecordsSelector } from '../records';
import type { RootState } from '../rootReducer';

const NO_HISTORY = emptyHistory<Lineup>();

const reconciled = weakMapMemoize(reconcileLineup);

const selectStoredLineups = teamRecordsSelector(
    (state) => state.lineups.records,
    (one, other) => Date.parse(other.updatedAt) - Date.parse(one.updatedAt)
);

/** A team's lineups as they read with today's roster, the most recently used first. */
export const selectLineups = createSelector([selectStoredLineups, selectRoster], (lineups, roster) =>
    lineups.map((lineup) => reconciled(lineup, roster))
);

/** The one on the Lineup tab. */
export const selectOpenLineup = (state: RootState, teamId: string): Lineup | undefined => selectLineups(state, teamId)[0];

export const selectLineupHistory = (state: RootState, id: string): History<Lineup> => state.lineups.histories[id] ?? NO_HISTORY;

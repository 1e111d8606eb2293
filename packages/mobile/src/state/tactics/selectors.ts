import { createSelector } from '@reduxjs/toolkit';
import { emptyHistory } from '@rosinbook/shared/history';
import { createTactic, isBlank, type Board, type Tactic } from '@rosinbook/shared/tactics';
import { compareCodeUnits, compareNames } from '@rosinbook/shared/sorting';
import { teamRecordsSelector } from '../records';
import type { RootState } from '../rootReducer';

/** Marks a play that is only shown. It gets a real id and time when it is first stored. */
export const NOT_STORED = { id: '', teamId: '', updatedAt: '' };

const BLANK = createTactic(NOT_STORED);

const selectLatestFirst = teamRecordsSelector(
    (state) => state.tactics.records,
    (first, second) => compareCodeUnits(second.updatedAt, first.updatedAt)
);

/** By name, so that a list does not shuffle as plays are opened. Drawings with no name yet come first. */
export const selectPlaybook = createSelector([selectLatestFirst], (tactics) =>
    tactics
        .filter((tactic) => !isBlank(tactic))
        .sort((first, second) => compareNames(first.name ?? '', second.name ?? '') || compareCodeUnits(first.id, second.id))
);

function selectOpenTactic(state: RootState, teamId: string): Tactic {
    const { records, openIds } = state.tactics;
    const openId = openIds[teamId];
    return (openId ? records[openId] : selectLatestFirst(state, teamId)[0]) ?? BLANK;
}

export const selectBoard = createSelector(
    [selectOpenTactic, (state: RootState) => state.tactics.histories],
    (tactic, histories): Board => ({ tactic, history: histories[tactic.id] ?? emptyHistory() })
);

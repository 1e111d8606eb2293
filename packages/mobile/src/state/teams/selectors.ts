import { createSelector } from '@reduxjs/toolkit';
import { compareCodeUnits } from '@rosinbook/shared/sorting';
import type { Team } from '@rosinbook/shared/team';
import type { RootState } from '../rootReducer';

export const selectTeams = createSelector([(state: RootState) => state.teams.records], (records) =>
    Object.values(records).sort((first, second) => compareCodeUnits(first.createdAt, second.createdAt))
);

export const selectHasTeam = (state: RootState): boolean => selectTeams(state).length > 0;

/** Every screen but onboarding has a team. */
export function selectActiveTeam(state: RootState): Team {
    const team = state.teams.records[state.settings.activeTeamId ?? ''] ?? selectTeams(state)[0];
    if (!team) throw new Error('There is no team yet.');
    return team;
}

import type { Team } from '@rosinbook/shared/team';
import { useAppSelector } from '../state/hooks';
import type { RootState } from '../state/rootReducer';
import { selectActiveTeam } from '../state/teams/selectors';

export const useActiveTeam = (): Team => useAppSelector(selectActiveTeam);

/** Runs a `(state, teamId)` selector for the active team. */
export function useTeamSelector<Value>(select: (state: RootState, teamId: string) => Value): Value {
    return useAppSelector((state) => select(state, selectActiveTeam(state).id));
}

import type { Game } from '@rosinbook/shared/game';
import type { Team } from '@rosinbook/shared/team';
import { useAppSelector } from '../hooks';
import { selectActiveTeam } from '../teams/selectors';

/** A link can open a game of a team that is not the active one. */
export const useGameTeam = ({ teamId }: Pick<Game, 'teamId'>): Team =>
    useAppSelector((state) => state.teams.records[teamId] ?? selectActiveTeam(state));

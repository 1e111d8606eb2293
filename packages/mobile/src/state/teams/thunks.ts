import { createTeam } from '@rosinbook/shared/team';
import { newId } from '../../services/ids';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../store';
import { teamSaved } from './teamsSlice';

export const addTeam =
    (name: string): AppThunk =>
    (dispatch) => {
        const team = createTeam({ id: newId(), name, createdAt: new Date().toISOString() });
        dispatch(teamSaved(team));
        dispatch(settingsChanged({ activeTeamId: team.id }));
    };

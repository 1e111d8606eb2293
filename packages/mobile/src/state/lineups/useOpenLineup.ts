import { createLineup, type Lineup } from '@rosinbook/shared/lineup';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useAppDispatch } from '../hooks';
import { selectOpenLineup } from './selectors';
import { editLineup, type LineupChange } from './thunks';

interface OpenLineup {
    lineup: Lineup;
    /** False for the empty diamond of a team without lineups, which is stored at its first change. */
    stored: boolean;
    edit: (change: LineupChange) => void;
}

export function useOpenLineup(): OpenLineup {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { id: teamId, createdAt } = useActiveTeam();
    const open = useTeamSelector(selectOpenLineup);
    const blank = useMemo(
        () =>
            createLineup({
                id: 'blank',
                teamId,
                name: t('lineup.saved.defaultName', { number: 1 }),
                draft: true,
                updatedAt: createdAt,
            }),
        [teamId, createdAt, t]
    );
    const edit = useCallback((change: LineupChange) => dispatch(editLineup(blank, change)), [dispatch, blank]);
    return { lineup: open ?? blank, stored: open !== undefined, edit };
}

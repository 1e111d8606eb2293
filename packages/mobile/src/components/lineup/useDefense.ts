import type { Lineup } from '@rosinbook/shared/lineup';
import { useMemo } from 'react';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { selectRoster, selectShortNames } from '../../state/players/selectors';
import type { Defense } from '../field/defense';

const DH_SLOT = { nine: 'optional', withDH: 'required', everyone: undefined } as const;

/** A lineup of the active team, as the field draws it. */
export function useDefense(lineup: Lineup): Defense {
    const { id, uniform } = useActiveTeam();
    const restNotes = useRestMarks(id).pitching;
    const players = useTeamSelector(selectRoster);
    const names = useTeamSelector(selectShortNames);
    return useMemo(() => {
        const { slots, formation, orderMode, lockedPositions, absent } = lineup;
        return { slots, formation, players, names, uniform, dh: DH_SLOT[orderMode], locked: lockedPositions, absent, restNotes };
    }, [lineup, players, names, uniform, restNotes]);
}

import type { Player } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { Notice } from '../common';

/** Why a player should not pitch or catch today, if there is a reason. */
export function RestNotice({ player }: { player: Pick<Player, 'id' | 'teamId'> }): ReactElement | null {
    const { pitching, catching } = useRestMarks(player.teamId);
    const reasons = [pitching[player.id], catching[player.id]].filter(Boolean);
    return reasons.length > 0 ? <Notice tone="warning" icon="sleep" message={reasons.join('\n')} /> : null;
}

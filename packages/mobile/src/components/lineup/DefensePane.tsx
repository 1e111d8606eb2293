import { lockInTheWay, movePlayer, toggleAbsent, togglePositionLock, type Place } from '@rosinbook/shared/lineup';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../hooks/useMessages';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { holderOf } from '../field/defense';
import { DefenseEditor } from '../field/DefenseEditor';
import { LineupActions } from './LineupActions';
import { useDefense } from './useDefense';

export const DefensePane = memo(function DefensePane({ withActions }: { withActions: boolean }): ReactElement {
    const { t } = useTranslation();
    const ask = useAsk();
    const { lineup, edit } = useOpenLineup();
    const defense = useDefense(lineup);

    const move = async (playerId: string, to: Place): Promise<void> => {
        const position = lockInTheWay(lineup, playerId, to);
        if (position) {
            const title = t('lineup.move.blocked', { name: holderOf(defense, position)?.name, position });
            if (!(await ask({ title, confirmLabel: t('lineup.move.anyway') }))) return;
        }
        edit((current, roster) => movePlayer(current, roster, playerId, to));
    };

    return (
        <DefenseEditor
            defense={defense}
            rail={withActions ? <LineupActions upright /> : undefined}
            onMove={move}
            onFormationChange={(formation) => edit((current) => ({ ...current, formation }))}
            onToggleLock={(position) => edit((current) => togglePositionLock(current, position))}
            onToggleAbsent={(playerId) => edit((current, roster) => toggleAbsent(current, roster, playerId))}
        />
    );
});

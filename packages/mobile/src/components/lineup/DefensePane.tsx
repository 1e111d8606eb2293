import { getLineupRotation, getPlannedInningNumbers, hasActivePlan, setLineupPlan } from '@rosinbook/shared/innings';
import {
    lockInTheWay,
    movePlayer,
    toggleAbsent,
    togglePositionLock,
    type Place,
    type PlannedInning,
} from '@rosinbook/shared/lineup';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsk } from '../../hooks/useMessages';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { holderOf } from '../field/defense';
import { DefenseEditor } from '../field/DefenseEditor';
import { InningChips } from '../innings/InningChips';
import { getInningEditorProps } from '../innings/inningEditorProps';
import { LineupActions } from './LineupActions';
import { useDefense } from './useDefense';

interface Props {
    /** 1 for a lineup without a plan. */
    inningNumber: number;
    withActions: boolean;
    onSelectInning: (inningNumber: number) => void;
}

export const DefensePane = memo(function DefensePane({ inningNumber, withActions, onSelectInning }: Props): ReactElement {
    const { t } = useTranslation();
    const ask = useAsk();
    const { lineup, edit } = useOpenLineup();
    const defense = useDefense(lineup);

    const moveStarter = async (playerId: string, to: Place): Promise<void> => {
        const position = lockInTheWay(lineup, playerId, to);
        if (position) {
            const title = t('lineup.move.blocked', { name: holderOf(defense, position)?.name, position });
            if (!(await ask({ title, confirmLabel: t('lineup.move.anyway') }))) return;
        }
        edit((current, roster) => movePlayer(current, roster, playerId, to));
    };

    const savePlan = (innings: PlannedInning[]): void => edit((current, roster) => setLineupPlan(current, roster, innings));
    const rotation = hasActivePlan(lineup) ? getLineupRotation(lineup, defense.players) : undefined;
    const laterInningProps =
        rotation && inningNumber > 1 ? getInningEditorProps(defense, rotation, inningNumber, savePlan) : undefined;

    return (
        <>
            {rotation && (
                <InningChips inningNumbers={getPlannedInningNumbers(rotation)} value={inningNumber} onChange={onSelectInning} />
            )}
            <DefenseEditor
                defense={defense}
                rail={withActions ? <LineupActions vertical inningNumber={inningNumber} /> : undefined}
                onMove={moveStarter}
                onFormationChange={(formation) => edit((current) => ({ ...current, formation }))}
                onToggleLock={(position) => edit((current) => togglePositionLock(current, position))}
                onToggleAbsent={(playerId) => edit((current, roster) => toggleAbsent(current, roster, playerId))}
                {...laterInningProps}
            />
        </>
    );
});

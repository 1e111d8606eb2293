import type { Lineup } from '@rosinbook/shared/lineup';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectLineupHistory } from '../../state/lineups/selectors';
import { redoLineup, undoLineup } from '../../state/lineups/thunks';
import type { SheetAction } from '../common';

/** The Undo and Redo actions of the open lineup, for an app bar or a menu. */
export function useLineupHistory({ id, teamId }: Lineup): Record<'undo' | 'redo', SheetAction> {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { past, future } = useAppSelector((state) => selectLineupHistory(state, id));
    return {
        undo: { icon: 'undo', label: t('common.undo'), disabled: past.length === 0, onPress: () => dispatch(undoLineup(teamId)) },
        redo: { icon: 'redo', label: t('common.redo'), disabled: future.length === 0, onPress: () => dispatch(redoLineup(teamId)) },
    };
}

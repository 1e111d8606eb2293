import { fillLineupPlan, hasActivePlan } from '@rosinbook/shared/innings';
import { autoLineup, openPositions, type Lineup } from '@rosinbook/shared/lineup';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { haptics } from '../../services/haptics';
import { useAppStore } from '../../state/hooks';
import { selectPlanContext } from '../../state/innings/selectors';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { useToday } from '../dates/useToday';
import { useDefense } from './useDefense';

/**
 * Returns the handler of the Auto button. It fills the open lineup and its plan, and reports a shortage of players or a
 * resting pitcher. While `inningNumber` is above 1 it fills only the plan, so the starters and the order stay as they are.
 */
export function useAutoLineup(inningNumber = 1): () => void {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const store = useAppStore();
    const today = useToday();
    const { lineup, edit } = useOpenLineup();
    const { players, names, restNotes = {} } = useDefense(lineup);

    const fillActivePlan = (source: Lineup): Lineup =>
        hasActivePlan(source) ? fillLineupPlan(source, players, selectPlanContext(store.getState(), source.teamId, today)) : source;

    return () => {
        haptics.confirm();
        if (inningNumber > 1) return edit(fillActivePlan);

        const restingIds = Object.keys(restNotes);
        edit((current) => fillActivePlan(autoLineup(current, players, restingIds)));

        const starters = autoLineup(lineup, players, restingIds);
        const positions = openPositions(starters);
        const bestPitcherId = autoLineup(lineup, players).slots.P;
        if (positions.length > 0) {
            showSnack({ message: t('lineup.autoShort', { positions: positions.join(', ') }) });
        } else if (bestPitcherId && bestPitcherId !== starters.slots.P && restNotes[bestPitcherId]) {
            showSnack({ message: t('lineup.autoRested', { name: names[bestPitcherId], note: restNotes[bestPitcherId] }) });
        }
    };
}

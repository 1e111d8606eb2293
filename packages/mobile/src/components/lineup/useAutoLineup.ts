import { autoLineup, openPositions } from '@rosinbook/shared/lineup';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { haptics } from '../../services/haptics';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { useDefense } from './useDefense';

/** Fills the open lineup, and says so if the players run out or the best pitcher has to rest. */
export function useAutoLineup(): () => void {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const { lineup, edit } = useOpenLineup();
    const { players, names, restNotes = {} } = useDefense(lineup);

    return () => {
        const filled = autoLineup(lineup, players, Object.keys(restNotes));
        const open = openPositions(filled);
        edit(() => filled);
        haptics.confirm();

        const firstChoice = autoLineup(lineup, players).slots.P;
        if (open.length > 0) {
            showSnack({ message: t('lineup.autoShort', { positions: open.join(', ') }) });
        } else if (firstChoice && firstChoice !== filled.slots.P && restNotes[firstChoice]) {
            showSnack({ message: t('lineup.autoRested', { name: names[firstChoice], note: restNotes[firstChoice] }) });
        }
    };
}

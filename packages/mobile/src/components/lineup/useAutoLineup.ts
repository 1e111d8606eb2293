import { autoLineup, openPositions } from '@rosinbook/shared/lineup';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { haptics } from '../../services/haptics';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';
import { useDefense } from './useDefense';

/** Fills the open lineup, and warns if the players run out. */
export function useAutoLineup(): () => void {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const { lineup, edit } = useOpenLineup();
    const { players, restNotes = {} } = useDefense(lineup);

    return () => {
        const filled = autoLineup(lineup, players, Object.keys(restNotes));
        const open = openPositions(filled);
        edit(() => filled);
        if (open.length === 0) return haptics.succeed();
        haptics.warn();
        showSnack({ message: t('lineup.autoShort', { positions: open.join(', ') }) });
    };
}

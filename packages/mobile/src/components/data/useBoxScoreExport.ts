import { buildBoxScoreCsv } from '@rosinbook/shared/csv';
import type { Game } from '@rosinbook/shared/game';
import { dayOf } from '@rosinbook/shared/time';
import { useTranslation } from 'react-i18next';
import { useGameTeam } from '../../state/games/useGameTeam';
import type { SheetAction } from '../common';
import { useShareCsv } from './useShareCsv';

export function useBoxScoreExport(game: Game): SheetAction {
    const { t } = useTranslation();
    const { name } = useGameTeam(game);
    const shareCsv = useShareCsv();
    return {
        icon: 'table-arrow-right',
        label: t('data.export.boxScore'),
        onPress: () => shareCsv(`${dayOf(game.date)} ${game.opponent}`, buildBoxScoreCsv(game, name, t)),
    };
}

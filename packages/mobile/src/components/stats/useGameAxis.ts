import type { GameSummary } from '@rosinbook/shared/game';
import { seasonsOf } from '@rosinbook/shared/stats';
import { seasonOf } from '@rosinbook/shared/time';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';
import type { ChartData } from '../charts/chart';
import { dotted } from '../games/dotted';
import { gameTitle } from '../games/gameWords';

/** Words a chart whose points are these games. Across seasons, the axis shows years. */
export function useGameAxis(games: readonly GameSummary[]): Pick<ChartData, 'tickAt' | 'titleAt'> {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const spansYears = seasonsOf(games).length > 1;
    const worded = (word: (game: GameSummary) => string) => (index: number) => {
        const game = games[index];
        return game ? word(game) : '';
    };
    return {
        tickAt: worded(({ date }) => (spansYears ? String(seasonOf(date)) : formatDate(date, 'numeric'))),
        titleAt: worded((game) => dotted(formatDate(game.date, spansYears ? 'long' : 'short'), gameTitle(game, t))),
    };
}

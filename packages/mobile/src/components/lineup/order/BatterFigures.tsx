import type { Player } from '@rosinbook/shared/roster';
import { formatAverage } from '@rosinbook/shared/stats';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeamSelector } from '../../../hooks/useActiveTeam';
import { selectSeasonAverages } from '../../../state/stats/selectors';
import { Figure } from '../../field/Figure';

const RATES = ['avg', 'obp'] as const;
const RATINGS = ['con', 'pow'] as const;

/** Season AVG and OBP. Until the team has a game, ratings stand in for everyone, so that a column always compares. */
export const BatterFigures = memo(function BatterFigures({ player }: { player: Player }): ReactElement[] {
    const { t } = useTranslation();
    const averages = useTeamSelector(selectSeasonAverages);
    return Object.keys(averages).length > 0
        ? RATES.map((rate) => (
              <Figure key={rate} value={formatAverage(averages[player.id]?.[rate])} label={t(`baseball.batting.${rate}`)} />
          ))
        : RATINGS.map((rating) => <Figure key={rating} value={player[rating]} label={t(`baseball.ratingShort.${rating}`)} />);
});

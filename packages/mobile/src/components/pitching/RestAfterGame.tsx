import { boxScore, type Game } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';
import { playingDay } from '../../state/games/playingDay';
import { useAppSelector } from '../../state/hooks';
import { selectArms } from '../../state/pitching/selectors';
import { Card } from '../common';
import { PlayerRow } from '../people/PlayerRow';

/** When each of our pitchers in a game may pitch again. Nothing while the team has no limits. */
export function RestAfterGame({ game }: { game: Game }): ReactElement | null {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const arms = useAppSelector((state) => selectArms(state, game.teamId, playingDay(game)));
    const rows = boxScore(game).us.pitching.flatMap(({ playerId }) => {
        const arm = arms[playerId];
        const detail = arm?.backOn
            ? t('pitching.after.backOn', { day: formatDate(arm.backOn, 'medium') })
            : t('pitching.card.noRest');
        return arm ? [<PlayerRow key={playerId} game={game} playerId={playerId} detail={detail} />] : [];
    });
    return rows.length === 0 ? null : (
        <Card rows title={t('pitching.after.title')}>
            {rows}
        </Card>
    );
}

import { boxScore, type Game } from '@rosinbook/shared/game';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDateFormat } from '../../i18n/useDateFormat';
import { playingDay } from '../../state/games/playingDay';
import { useAppSelector } from '../../state/hooks';
import { selectArms } from '../../state/pitching/selectors';
import { pitchesText, restText } from '../../state/pitching/usePitchLoad';
import { Card, ListRow } from '../common';
import { PeopleSheet } from '../people/PeopleSheet';
import { PlayerRow } from '../people/PlayerRow';

/** When each of our pitchers in a game may pitch again. Nothing while the team has no limits. */
export function RestAfterGame({ game }: { game: Game }): ReactElement | null {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const [isCorrecting, setCorrecting] = useState(false);
    const arms = useAppSelector((state) => selectArms(state, game.teamId, playingDay(game)));
    const rows = boxScore(game).us.pitching.flatMap(({ playerId, count }) => {
        const arm = arms[playerId];
        if (!arm) return [];
        const rest = arm.backOn
            ? t(`pitching.after.${arm.atLeast ? 'notBefore' : 'backOn'}`, { day: formatDate(arm.backOn, 'medium') })
            : restText(arm, t);
        return (
            <PlayerRow
                key={playerId}
                game={game}
                playerId={playerId}
                detail={`${pitchesText(count.total, count.atLeast, t)}\n${rest}`}
            />
        );
    });
    if (rows.length === 0 && !isCorrecting) return null;

    return (
        <>
            <Card rows title={t('pitching.after.title')}>
                {rows}
                <ListRow icon="counter" title={t('people.pitchCounts.title')} onPress={() => setCorrecting(true)} />
            </Card>
            {isCorrecting && <PeopleSheet game={game} request={{ kind: 'pitchCounts' }} onClose={() => setCorrecting(false)} />}
        </>
    );
}

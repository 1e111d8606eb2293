import { BASE_POINTS, FIELD_VIEWS } from '@rosinbook/shared/field';
import { bagName, playerNames, playerOf } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { GameView } from '../../broadcast/gameView';
import { Ballpark } from '../field/Ballpark';
import { FieldMark } from '../field/FieldMark';

const MARK = { disc: 13.5, text: 4.6, label: 27 };

export function Bases({ game: { now, teams } }: { game: GameView }): ReactElement {
    const { t } = useTranslation();
    const nameOf = playerNames(now, t);
    return (
        <Ballpark
            view={FIELD_VIEWS.infield}
            headroom={400}
            label={t(now.runners.length > 0 ? 'spectator.runners' : 'plays.basesEmpty')}
        >
            {now.runners.map(({ base, playerId, trip }) => {
                const bag = bagName(base);
                const name = nameOf(playerId);
                return (
                    <FieldMark
                        key={trip}
                        view={FIELD_VIEWS.infield}
                        point={BASE_POINTS[bag]}
                        label={t(`plays.standsOn.${bag}`, { name })}
                        name={name}
                        player={playerOf(now, playerId)}
                        colors={teams[now.batting].colors}
                        size={MARK}
                    />
                );
            })}
        </Ballpark>
    );
}

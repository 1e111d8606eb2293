import { changeDefense, getBenchPlayers } from '@rosinbook/shared/game';
import type { FieldPosition } from '@rosinbook/shared/roster';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playingDay } from '../../state/games/playingDay';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { Card, Sheet } from '../common';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';

/** Assigns a bench player to the open `position`. */
export function FielderSheet({ game, now, finish, onClose, position }: ViewProps & { position: FieldPosition }): ReactElement {
    const { t } = useTranslation();
    const { catching } = useRestMarks(game.teamId, playingDay(game));
    const assignPosition = (playerId: string): void =>
        finish((situation) => changeDefense(situation, 'us', { field: { ...situation.us.field, [position]: playerId } }));

    return (
        <Sheet title={t('people.defense.open', { positions: t(`baseball.position.${position}`) })} onClose={onClose}>
            <Card rows title={t('baseball.bench')}>
                {getBenchPlayers(now.us).map(({ id }) => (
                    <PlayerRow
                        key={id}
                        game={game}
                        playerId={id}
                        warning={position === 'C' ? catching[id] : undefined}
                        onPress={() => assignPosition(id)}
                    />
                ))}
            </Card>
        </Sheet>
    );
}

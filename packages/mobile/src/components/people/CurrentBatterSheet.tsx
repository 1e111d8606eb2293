import { catchUp, dueUp } from '@rosinbook/shared/game';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Notice, Sheet } from '../common';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';

/** Gives the plate appearance to another batter in the order, without a substitution. */
export function CurrentBatterSheet({ game, now, finish, onClose }: ViewProps): ReactElement {
    const { t } = useTranslation();
    const availableSpots = dueUp(now[now.batting])
        .slice(1)
        .filter(({ id }) => now.runners.every((runner) => runner.spot !== id));

    return (
        <Sheet title={t('people.spot.otherBatter')} subtitle={t('people.spot.otherBatterHint')} onClose={onClose}>
            {availableSpots.length === 0 ? (
                <Notice message={t('people.spot.nobody')} />
            ) : (
                <Card rows>
                    {availableSpots.map(({ id, playerId }) => (
                        <PlayerRow
                            key={id}
                            game={game}
                            playerId={playerId}
                            onPress={() => finish((situation) => catchUp(situation, { batter: id }))}
                        />
                    ))}
                </Card>
            )}
        </Sheet>
    );
}

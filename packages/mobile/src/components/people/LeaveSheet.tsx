import { leaveGame, presentPlayers, spotOf } from '@rosinbook/shared/game';
import { positionOf } from '@rosinbook/shared/lineup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Sheet } from '../common';
import { freeSubstitutes } from './candidates';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';
import { Substitutes } from './SpotSheet';

export function WhoLeavesSheet({ game, now, open, finish, onClose }: ViewProps): ReactElement {
    const { t } = useTranslation();
    const pick = (playerId: string): void =>
        spotOf(now.us, playerId) ? open({ kind: 'leave', playerId }) : finish(() => leaveGame('us', playerId, false));
    return (
        <Sheet title={t('people.leave.title')} onClose={onClose}>
            <Card rows>
                {presentPlayers(now.us).map(({ id }) => (
                    <PlayerRow
                        key={id}
                        game={game}
                        playerId={id}
                        detail={positionOf(now.us.field, id) ?? t('baseball.bench')}
                        onPress={() => pick(id)}
                    />
                ))}
            </Card>
        </Sheet>
    );
}

/** What becomes of a leaving player's spot in the order. */
export function LeaveSheet({ playerId, ...view }: ViewProps & { playerId: string }): ReactElement {
    const { now, nameOf, finish, onClose } = view;
    const { t } = useTranslation();
    const spot = spotOf(now.us, playerId);
    return (
        <Sheet title={t('people.leave.named', { name: nameOf(playerId) })} subtitle={t('people.leave.question')} onClose={onClose}>
            <Card rows>
                <ListRow
                    icon="debug-step-over"
                    title={t('people.leave.skip')}
                    onPress={() => finish(() => leaveGame('us', playerId, false))}
                />
                <ListRow
                    icon="close-circle-outline"
                    title={t('people.leave.out')}
                    onPress={() => finish(() => leaveGame('us', playerId, true))}
                />
            </Card>
            {spot && freeSubstitutes(now, 'us').length > 0 && (
                <Substitutes
                    {...view}
                    side="us"
                    spot={spot}
                    title={t('people.leave.giveTo')}
                    afterwards={[() => leaveGame('us', playerId, false)]}
                />
            )}
        </Sheet>
    );
}

import { currentBatter, fieldingSide, type Side } from '@rosinbook/shared/game';
import { FIELD_POSITIONS } from '@rosinbook/shared/roster';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, Sheet } from '../common';
import type { ViewProps } from './peopleView';

export function PeopleMenu({ game, now, nameOf, open, onClose }: ViewProps): ReactElement {
    const { t } = useTranslation();
    const batter = currentBatter(now);
    const unfilled = FIELD_POSITIONS.filter((position) => !now.us.field[position]).join(', ');

    const openScreen = (name: 'defense' | 'opponent'): void => {
        onClose();
        router.navigate(`/game/${game.id}/${name}`);
    };
    const pitcherRow = (side: Side): ReactElement => (
        <ListRow icon="baseball" title={t(`people.pitcher.${side}`)} onPress={() => open({ kind: 'pitcher', side })} />
    );

    return (
        <Sheet title={t('people.title')} onClose={onClose}>
            <Card rows>
                {pitcherRow(fieldingSide(now))}
                {batter && (
                    <ListRow
                        icon="baseball-bat"
                        title={t('people.spot.pinchHit', { name: nameOf(batter.playerId) })}
                        onPress={() => open({ kind: 'batter' })}
                    />
                )}
                {now.runners.map(({ base, playerId }) => (
                    <ListRow
                        key={base}
                        icon="run-fast"
                        title={t('people.runner.title', { name: nameOf(playerId) })}
                        onPress={() => open({ kind: 'runner', base })}
                    />
                ))}
            </Card>
            <Card rows>
                <ListRow
                    icon="baseball-diamond-outline"
                    title={t('people.defense.title')}
                    detail={unfilled && t('people.defense.open', { positions: unfilled })}
                    onPress={() => openScreen('defense')}
                />
                <ListRow
                    icon="swap-horizontal"
                    title={t('people.order.title')}
                    detail={t('people.order.detail')}
                    onPress={() => open({ kind: 'order' })}
                />
                <ListRow icon="account-plus-outline" title={t('people.arrival.title')} onPress={() => open({ kind: 'arrival' })} />
                <ListRow icon="account-minus-outline" title={t('people.leave.title')} onPress={() => open({ kind: 'leave' })} />
            </Card>
            <Card rows>
                <ListRow
                    icon="format-list-numbered"
                    title={t('people.opponent.title')}
                    detail={t('people.opponent.batterCount', { count: now.them.order.length })}
                    onPress={() => openScreen('opponent')}
                />
                {pitcherRow(now.batting)}
                <ListRow icon="counter" title={t('people.pitchCounts.title')} onPress={() => open({ kind: 'pitchCounts' })} />
            </Card>
        </Sheet>
    );
}

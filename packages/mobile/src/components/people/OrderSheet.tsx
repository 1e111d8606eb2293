import { playerOf, setOrder, type Spot } from '@rosinbook/shared/game';
import { positionOf } from '@rosinbook/shared/lineup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, IconButton, Sheet } from '../common';
import { dotted } from '../games/dotted';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';

function moved(order: Spot[], spot: Spot, to: number): Spot[] {
    const others = order.filter((other) => other !== spot);
    return [...others.slice(0, to), spot, ...others.slice(to)];
}

/** Our order: tap a spot to replace its holder, or put right an order that differs from the umpire's card. */
export function OrderSheet({ game, now, nameOf, open, finish, onClose }: ViewProps): ReactElement {
    const { t } = useTranslation();
    const [draft, setDraft] = useState<Spot[]>();

    const detailOf = ({ playerId, vacated }: Spot, index: number): string =>
        dotted(t('plays.names.batter', { slot: index + 1 }), vacated ? t('people.order.left') : positionOf(now.us.field, playerId));
    const arrows = (order: Spot[], spot: Spot, index: number): ReactElement => (
        <>
            <IconButton
                icon="arrow-up"
                color="primary"
                label={t('people.order.earlier', { name: nameOf(spot.playerId) })}
                disabled={index === 0}
                onPress={() => setDraft(moved(order, spot, index - 1))}
            />
            <IconButton
                icon="arrow-down"
                color="primary"
                label={t('people.order.later', { name: nameOf(spot.playerId) })}
                disabled={index === order.length - 1}
                onPress={() => setDraft(moved(order, spot, index + 1))}
            />
        </>
    );
    const save = (order: Spot[]): void => {
        if (order.every((spot, index) => spot === now.us.order[index])) onClose();
        else
            finish((at) =>
                setOrder(
                    at,
                    'us',
                    order.flatMap(({ playerId }) => playerOf(at, playerId) ?? [])
                )
            );
    };

    return (
        <Sheet title={t('people.order.title')} subtitle={draft ? undefined : t('people.order.hint')} onClose={onClose}>
            <Card rows>
                {(draft ?? now.us.order).map((spot, index) => (
                    <PlayerRow
                        key={spot.id}
                        game={game}
                        playerId={spot.playerId}
                        detail={detailOf(spot, index)}
                        {...(draft
                            ? { action: arrows(draft, spot, index) }
                            : { chevron: true, onPress: () => open({ kind: 'spot', spot: spot.id }) })}
                    />
                ))}
            </Card>
            {draft ? (
                <Button label={t('common.save')} onPress={() => save(draft)} />
            ) : (
                <Button
                    kind="secondary"
                    icon="swap-vertical"
                    label={t('people.order.reorder')}
                    onPress={() => setDraft(now.us.order)}
                />
            )}
        </Sheet>
    );
}

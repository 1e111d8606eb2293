import { catchUp, currentBatter, joinGame, newOpponent, substitute, type Side, type Spot } from '@rosinbook/shared/game';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playingDay } from '../../state/games/playingDay';
import type { BuildEvent } from '../../state/games/thunks';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { Card, ListRow, Notice, Sheet } from '../common';
import { freeSubstitutes, wasReplaced } from './candidates';
import { IdentifyRow } from './IdentifyRow';
import type { ViewProps } from './peopleView';
import { PlayerRow } from './PlayerRow';

interface Props extends ViewProps {
    side: Side;
    spot: Spot;
}

/** Those who can take a spot, and with it its holder's position. `afterwards` is recorded along with the change. */
export function Substitutes({
    game,
    now,
    finish,
    side,
    spot,
    title,
    afterwards = [],
}: Props & { title?: string; afterwards?: BuildEvent[] }): ReactElement {
    const { t } = useTranslation();
    const { pitching, catching } = useRestMarks(game.teamId, playingDay(game));
    const { P, C } = now.us.field;
    const warnings = { ...(spot.playerId === P && pitching), ...(spot.playerId === C && catching) };
    return (
        <Card rows title={title}>
            {side === 'them' && (
                <ListRow
                    icon="account-plus-outline"
                    title={t('people.spot.newBatter')}
                    onPress={() => finish((at) => substitute(at, side, spot, newOpponent(at)))}
                />
            )}
            {freeSubstitutes(now, side).map((player) => (
                <PlayerRow
                    key={player.id}
                    game={game}
                    playerId={player.id}
                    detail={wasReplaced(now[side], player.id) ? t('people.spot.reentry') : undefined}
                    warning={warnings[player.id]}
                    onPress={() => finish((at) => substitute(at, side, spot, player), ...afterwards)}
                />
            ))}
        </Card>
    );
}

/** A pinch hitter for the batter who is up, or a replacement for any other spot. */
export function SpotSheet(props: Props): ReactElement {
    const { game, now, nameOf, open, finish, onClose, side, spot } = props;
    const { t } = useTranslation();
    const { playerId } = spot;
    const name = nameOf(playerId);

    const openTheirOrder = (): void => {
        onClose();
        router.navigate(`/game/${game.id}/opponent`);
    };

    const appendOpponentBatter = (): void =>
        finish(
            (situation) => joinGame(situation, 'them', newOpponent(situation), true),
            // A recorded pitch has pinned the plate appearance to the leadoff batter.
            (situation) => catchUp(situation, { batter: situation.them.order.at(-1)?.id })
        );

    const isAtBat = spot === currentBatter(now);
    const hasOpponentOrderWrapped = spot === now.them.order[0] && now.them.lastSpot !== undefined;
    const otherBatterRow = isAtBat && (
        <ListRow
            icon="account-switch-outline"
            title={t('people.spot.otherBatter')}
            onPress={() => open({ kind: 'currentBatter' })}
        />
    );

    return (
        <Sheet title={t(isAtBat ? 'people.spot.pinchHit' : 'people.spot.replace', { name })} onClose={onClose}>
            {hasOpponentOrderWrapped && (
                <Card rows>
                    <ListRow
                        icon="playlist-plus"
                        title={t('people.opponent.append', { slot: now.them.order.length + 1 })}
                        detail={t('people.opponent.appendDetail')}
                        onPress={appendOpponentBatter}
                    />
                </Card>
            )}
            {side === 'us' && freeSubstitutes(now, side).length === 0 ? (
                <Notice message={t('people.spot.nobody')} />
            ) : (
                <Substitutes {...props} />
            )}
            {side === 'us' ? (
                <Card rows>
                    {otherBatterRow}
                    <ListRow
                        icon="account-plus-outline"
                        title={t('people.arrival.title')}
                        onPress={() => open({ kind: 'arrival' })}
                    />
                    {!spot.vacated && (
                        <ListRow
                            icon="account-minus-outline"
                            title={t('people.leave.named', { name })}
                            onPress={() => open({ kind: 'leave', playerId })}
                        />
                    )}
                </Card>
            ) : (
                <Card rows>
                    <IdentifyRow {...props} playerId={playerId} />
                    {otherBatterRow}
                    <ListRow
                        icon="format-list-numbered"
                        title={t('people.opponent.title')}
                        detail={t('people.opponent.batterCount', { count: now.them.order.length })}
                        onPress={openTheirOrder}
                    />
                </Card>
            )}
        </Sheet>
    );
}

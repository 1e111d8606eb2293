import { fillOpenPosition, joinGame, spotOf, type GamePlayer } from '@rosinbook/shared/game';
import { createPlayer, FIELD_POSITIONS, typedNumberSchema, type Player } from '@rosinbook/shared/roster';
import { nameSchema } from '@rosinbook/shared/schema';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { newId } from '../../services/ids';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { playerSaved } from '../../state/players/playersSlice';
import { selectRoster } from '../../state/players/selectors';
import { Card, ListRow, PlayerToken, Segmented, Sheet } from '../common';
import { IdentityDialog } from './IdentityDialog';
import type { ViewProps } from './peopleView';

const PLACES = ['order', 'bench'] as const;

export function ArrivalSheet({ game, now, finish, onClose }: ViewProps): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { uniform } = useGameTeam(game);
    const roster = useAppSelector((state) => selectRoster(state, game.teamId));
    const { everyoneBats, order, players, gone } = now.us;
    const [place, setPlace] = useState<(typeof PLACES)[number]>(
        everyoneBats || order.length < FIELD_POSITIONS.length ? 'order' : 'bench'
    );
    const [newcomerId, setNewcomerId] = useState<string>();
    const expected = [
        ...roster.filter(({ id }) => players.every((player) => player.id !== id)),
        ...players.filter(({ id }) => gone.includes(id)),
    ];

    const recordArrival = (player: GamePlayer): void =>
        finish(
            (situation) => joinGame(situation, 'us', player, place === 'order'),
            (situation) => (spotOf(situation.us, player.id) ? fillOpenPosition(situation, player.id) : undefined)
        );
    const enrol = (player: Player): void => {
        dispatch(playerSaved(player));
        recordArrival(player);
    };

    return (
        <Sheet title={t('people.arrival.title')} onClose={onClose}>
            <Segmented
                label={t('people.arrival.place')}
                options={PLACES.map((value) => ({ value, label: t(`people.arrival.${value}`) }))}
                value={place}
                onChange={setPlace}
            />
            <Card rows>
                {expected.map((player) => (
                    <ListRow
                        key={player.id}
                        title={player.name ?? ''}
                        detail={spotOf(now.us, player.id) && t('people.arrival.returns')}
                        leading={<PlayerToken size={36} label={player.number ?? ''} uniform={uniform} />}
                        onPress={() => recordArrival(player)}
                    />
                ))}
                <ListRow icon="account-plus-outline" title={t('people.arrival.newcomer')} onPress={() => setNewcomerId(newId())} />
            </Card>
            {newcomerId !== undefined && (
                <IdentityDialog
                    title={t('team.addPlayer')}
                    hint={t('people.arrival.joinsRoster')}
                    schema={z.object({ number: typedNumberSchema(roster), name: nameSchema })}
                    onSubmit={(identity) => enrol(createPlayer({ id: newcomerId, teamId: game.teamId, ...identity }))}
                    onClose={() => setNewcomerId(undefined)}
                />
            )}
        </Sheet>
    );
}

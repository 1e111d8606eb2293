import { changeDefense, foldGame, presentPlayers, type Game } from '@rosinbook/shared/game';
import { moveInSlots, type Place } from '@rosinbook/shared/lineup';
import { createPlayer, shortNames } from '@rosinbook/shared/roster';
import { space } from '@rosinbook/shared/theme';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppBar, Button, Footer, Notice, Screen } from '../../components/common';
import type { Defense } from '../../components/field/defense';
import { DefenseEditor } from '../../components/field/DefenseEditor';
import { dotted } from '../../components/games/dotted';
import { goBack } from '../../hooks/goBack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { playingDay } from '../../state/games/playingDay';
import { recordInGame } from '../../state/games/thunks';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { GameRoute } from '../games/GameRoute';

/** Any number of moves are recorded as one change, so the batting order never sees the steps between. */
function GameDefense({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { name: teamName, uniform } = useGameTeam(game);
    const rostered = useAppSelector((state) => state.players.records);
    const { pitching, catching } = useRestMarks(game.teamId, playingDay(game));
    const { us } = foldGame(game).now;
    const [slots, setSlots] = useState(us.field);
    const [formation, setFormation] = useState(us.formation);
    const hasChanges = formation !== us.formation || !shallowEqual(slots, us.field);
    const leave = useDiscardGuard(hasChanges);

    const defense = useMemo((): Defense => {
        const players = presentPlayers(us).map(
            ({ id, name = '', number = 0 }) => rostered[id] ?? createPlayer({ id, teamId: game.teamId, name, number })
        );
        const dh = game.setup.us.field.DH ? 'optional' : undefined;
        return { slots, formation, players, names: shortNames(players), uniform, dh, restNotes: pitching };
    }, [us, rostered, game, slots, formation, uniform, pitching]);
    const move = useCallback((playerId: string, to: Place) => setSlots((before) => moveInSlots(before, playerId, to)), [setSlots]);

    const save = (): void => {
        if (hasChanges) dispatch(recordInGame(game.id, (now) => changeDefense(now, 'us', { field: slots, formation })));
        leave(goBack);
    };

    return (
        <Screen>
            <AppBar back title={t('people.defense.title')} subtitle={teamName} />
            <DefenseEditor defense={defense} onMove={move} onFormationChange={setFormation} />
            {slots.C !== undefined && slots.C in catching && (
                <Notice tone="warning" message={dotted(defense.names[slots.C], catching[slots.C])} style={styles.notice} />
            )}
            <Footer>
                <Button label={t('common.save')} onPress={save} />
            </Footer>
        </Screen>
    );
}

export function DefenseScreen(): ReactElement {
    return <GameRoute>{(game) => <GameDefense game={game} />}</GameRoute>;
}

const styles = StyleSheet.create({ notice: { marginHorizontal: space.md, marginBottom: space.sm } });

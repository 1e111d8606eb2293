import { changeDefense, foldGame, getPresentRoster, type Game } from '@rosinbook/shared/game';
import { moveInSlots, type Place } from '@rosinbook/shared/lineup';
import { shortNames } from '@rosinbook/shared/roster';
import { space } from '@rosinbook/shared/theme';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { AppBar, Button, Footer, Screen } from '../../components/common';
import type { Defense } from '../../components/field/defense';
import { DefenseEditor } from '../../components/field/DefenseEditor';
import { BatteryWarnings } from '../../components/pitching/BatteryWarnings';
import { goBack } from '../../hooks/goBack';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { playingDay } from '../../state/games/playingDay';
import { recordInGame } from '../../state/games/thunks';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useRestMarks } from '../../state/pitching/useRestMarks';
import { selectAllPlayers } from '../../state/players/selectors';
import { GameRoute } from '../games/GameRoute';

/** The width of a portrait tablet. A wider editor would only add empty space beside the field. */
const EDITOR_MAX_WIDTH = 840;

/** Any number of moves are recorded as one change, so the batting order never sees the steps between. */
function GameDefense({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { name: teamName, uniform } = useGameTeam(game);
    const roster = useAppSelector((state) => selectAllPlayers(state, game.teamId));
    const marks = useRestMarks(game.teamId, playingDay(game));
    const { us } = foldGame(game).now;
    const [slots, setSlots] = useState(us.field);
    const [formation, setFormation] = useState(us.formation);
    const hasChanges = formation !== us.formation || !shallowEqual(slots, us.field);
    const reliever = slots.P === us.field.P ? undefined : slots.P;
    const leave = useDiscardGuard(hasChanges);

    const defense = useMemo((): Defense => {
        const players = getPresentRoster(game, roster);
        const dh = game.setup.us.field.DH ? 'optional' : undefined;
        return { slots, formation, players, names: shortNames(players), uniform, dh, restNotes: marks.pitching };
    }, [roster, game, slots, formation, uniform, marks]);
    const move = useCallback((playerId: string, to: Place) => setSlots((before) => moveInSlots(before, playerId, to)), [setSlots]);

    const save = (): void => {
        if (hasChanges) dispatch(recordInGame(game.id, (now) => changeDefense(now, 'us', { field: slots, formation })));
        leave(goBack);
    };

    return (
        <Screen>
            <AppBar back title={t('people.defense.title')} subtitle={teamName} />
            <View style={styles.editor}>
                <DefenseEditor defense={defense} onMove={move} onFormationChange={setFormation} />
                <BatteryWarnings slots={{ C: slots.C, P: reliever }} marks={marks} names={defense.names} style={styles.notice} />
            </View>
            <Footer>
                <Button label={t('common.save')} onPress={save} />
            </Footer>
        </Screen>
    );
}

export function DefenseScreen(): ReactElement {
    return <GameRoute>{(game) => <GameDefense game={game} />}</GameRoute>;
}

const styles = StyleSheet.create({
    editor: { flex: 1, width: '100%', maxWidth: EDITOR_MAX_WIDTH, alignSelf: 'center' },
    notice: { marginHorizontal: space.md, marginBottom: space.sm },
});

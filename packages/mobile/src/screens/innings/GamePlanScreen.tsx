import { foldGame, type Game } from '@rosinbook/shared/game';
import { getGameRotation, isSamePlan, replanGame, setGamePlan } from '@rosinbook/shared/innings';
import type { PlannedInning } from '@rosinbook/shared/lineup';
import { shortNames } from '@rosinbook/shared/roster';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, AppBarAction, Screen } from '../../components/common';
import { DugoutCardSheet } from '../../components/innings/DugoutCardSheet';
import { PlanEditor } from '../../components/innings/PlanEditor';
import { useSnackbar } from '../../hooks/useMessages';
import { gameSaved } from '../../state/games/gamesSlice';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectGamePlanContext } from '../../state/innings/selectors';
import { selectRoster } from '../../state/players/selectors';
import { GameRoute } from '../games/GameRoute';
import { MissingScreen } from '../recovery/MissingScreen';

function GamePlan({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const showSnack = useSnackbar();
    const { name: teamName, uniform } = useGameTeam(game);
    const roster = useAppSelector((state) => selectRoster(state, game.teamId));
    const context = useAppSelector((state) => selectGamePlanContext(state, game));
    const [previousPlans, setPreviousPlans] = useState<Game['plan'][]>([]);
    const [isExporting, setIsExporting] = useState(false);
    const rotation = useMemo(() => getGameRotation(game, roster), [game, roster]);

    const { players } = rotation;
    const names = shortNames(players);
    const { field, formation } = foldGame(game).now.us;
    const subtitle = t(`baseball.versus.${game.homeAway}`, { opponent: game.opponent });

    const saveGame = (changedGame: Game): void => {
        setPreviousPlans([...previousPlans, game.plan]);
        dispatch(gameSaved(changedGame));
    };
    const savePlan = (innings: PlannedInning[]): void => saveGame(setGamePlan(game, roster, innings));
    const undoPlanChange = (): void => {
        dispatch(gameSaved({ ...game, plan: previousPlans.at(-1) }));
        setPreviousPlans(previousPlans.slice(0, -1));
    };
    const replanInnings = (): void => {
        const replannedGame = replanGame(game, roster, context);
        const isUnchanged = isSamePlan(getGameRotation(replannedGame, roster).plannedInnings, rotation.plannedInnings);
        if (isUnchanged) showSnack({ message: t('innings.noFairerPlan') });
        saveGame(replannedGame);
    };

    return (
        <Screen>
            <AppBar
                back
                title={t('innings.title')}
                subtitle={subtitle}
                actions={
                    <>
                        <AppBarAction
                            icon="undo"
                            label={t('common.undo')}
                            disabled={previousPlans.length === 0}
                            onPress={undoPlanChange}
                        />
                        <AppBarAction
                            icon="export-variant"
                            label={t('lineup.actions.export')}
                            onPress={() => setIsExporting(true)}
                        />
                    </>
                }
            />
            <PlanEditor
                rotation={rotation}
                context={context}
                defense={{ slots: field, formation, players, names, uniform }}
                fillAction={{ label: t('innings.replan'), onPress: replanInnings }}
                onChange={savePlan}
                onExport={() => setIsExporting(true)}
            />
            {isExporting && (
                <DugoutCardSheet
                    teamName={teamName}
                    subtitle={subtitle}
                    rotation={rotation}
                    names={names}
                    onClose={() => setIsExporting(false)}
                />
            )}
        </Screen>
    );
}

export function GamePlanScreen(): ReactElement {
    return <GameRoute>{(game) => (game.plan ? <GamePlan game={game} /> : <MissingScreen />)}</GameRoute>;
}

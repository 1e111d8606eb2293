import {
    fillPlan,
    getLineupRotation,
    hasActivePlan,
    isSamePlan,
    MIN_PLANNED_INNINGS,
    removeLineupPlan,
    resizePlan,
    setLineupPlan,
    type PlanContext,
} from '@rosinbook/shared/innings';
import { MAX_PLANNED_INNINGS, type PlannedInning } from '@rosinbook/shared/lineup';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, AppBarAction, Card, ListRow, Screen, StepperRow } from '../../components/common';
import { useToday } from '../../components/dates/useToday';
import { DugoutCardSheet } from '../../components/innings/DugoutCardSheet';
import { NewPlan } from '../../components/innings/NewPlan';
import { PlanEditor } from '../../components/innings/PlanEditor';
import { useDefense } from '../../components/lineup/useDefense';
import { useLineupHistory } from '../../components/lineup/useLineupHistory';
import { NoPlayers } from '../../components/team/NoPlayers';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useSnackbar } from '../../hooks/useMessages';
import { selectPlanContext } from '../../state/innings/selectors';
import { useOpenLineup } from '../../state/lineups/useOpenLineup';

function ActivePlan({ context, onExport }: { context: PlanContext; onExport: () => void }): ReactElement {
    const { t } = useTranslation();
    const showSnack = useSnackbar();
    const { lineup, edit } = useOpenLineup();
    const defense = useDefense(lineup);
    const rotation = useMemo(() => getLineupRotation(lineup, defense.players), [lineup, defense.players]);

    const savePlan = (innings: PlannedInning[]): void => edit((current, roster) => setLineupPlan(current, roster, innings));
    const fillInnings = (): void => {
        const innings = fillPlan(rotation, context);
        if (isSamePlan(innings, rotation.plannedInnings)) showSnack({ message: t('innings.noFairerPlan') });
        savePlan(innings);
    };

    return (
        <PlanEditor
            rotation={rotation}
            context={context}
            defense={defense}
            fillAction={{ label: t('innings.fill'), onPress: fillInnings }}
            onChange={savePlan}
            onExport={onExport}
        >
            <Card rows>
                <StepperRow
                    icon="counter"
                    title={t('rules.innings')}
                    value={rotation.plannedInnings.length}
                    min={MIN_PLANNED_INNINGS}
                    max={MAX_PLANNED_INNINGS}
                    onChange={(inningCount) => savePlan(resizePlan(rotation, inningCount, context))}
                />
                <ListRow destructive icon="trash-can-outline" title={t('innings.remove')} onPress={() => edit(removeLineupPlan)} />
            </Card>
        </PlanEditor>
    );
}

export function LineupPlanScreen(): ReactElement {
    const { t } = useTranslation();
    const team = useActiveTeam();
    const today = useToday();
    const context = useTeamSelector((state, teamId) => selectPlanContext(state, teamId, today));
    const { lineup } = useOpenLineup();
    const { players, names } = useDefense(lineup);
    const { undo, redo } = useLineupHistory(lineup);
    const [isExporting, setIsExporting] = useState(false);
    const hasPlan = hasActivePlan(lineup);
    const content = hasPlan ? (
        <ActivePlan context={context} onExport={() => setIsExporting(true)} />
    ) : (
        <NewPlan context={context} />
    );

    return (
        <Screen>
            <AppBar
                back
                title={t('innings.title')}
                subtitle={lineup.name}
                actions={
                    <>
                        <AppBarAction {...undo} />
                        <AppBarAction {...redo} />
                        {hasPlan && (
                            <AppBarAction
                                icon="export-variant"
                                label={t('lineup.actions.export')}
                                onPress={() => setIsExporting(true)}
                            />
                        )}
                    </>
                }
            />
            {players.length > 0 ? content : <NoPlayers />}
            {isExporting && (
                <DugoutCardSheet
                    teamName={team.name}
                    subtitle={lineup.name}
                    rotation={getLineupRotation(lineup, players)}
                    names={names}
                    onClose={() => setIsExporting(false)}
                />
            )}
        </Screen>
    );
}

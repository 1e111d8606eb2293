import { createGame, recordEvent, START_GAME } from '@rosinbook/shared/game';
import { getPlannedInningCount, hasActivePlan } from '@rosinbook/shared/innings';
import { presentPlayers } from '@rosinbook/shared/lineup';
import { dayOf, toWallClock } from '@rosinbook/shared/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AppBar, Button, Columns, Footer, Notice, Screen, ScrollBody, TopTabs } from '../../components/common';
import { useToday } from '../../components/dates/useToday';
import { DefensePreview } from '../../components/games/setup/DefensePreview';
import { FinalScoreFields, GameFields } from '../../components/games/setup/GameFields';
import { useGameForm } from '../../components/games/setup/gameForm';
import { LineupField } from '../../components/games/setup/LineupField';
import { useLineupChoice } from '../../components/games/setup/useLineupChoice';
import { StartingPlanNotice } from '../../components/innings/StartingPlanNotice';
import { InningsField } from '../../components/rules/InningsField';
import { RulesRow } from '../../components/rules/RulesRow';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useWideLayout } from '../../hooks/useWideLayout';
import { newId } from '../../services/ids';
import { gameSaved } from '../../state/games/gamesSlice';
import { selectOpponents } from '../../state/games/selectors';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { createStartingPlan } from '../../state/innings/thunks';
import { selectRoster } from '../../state/players/selectors';
import { eventLinked } from '../../state/schedule/scheduleSlice';

const MODES = ['live', 'scoreOnly'] as const;

export function GameSetupScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { lineupId, eventId = '' } = useLocalSearchParams<{ lineupId?: string; eventId?: string }>();
    const isWide = useWideLayout();
    const team = useActiveTeam();
    const roster = useTeamSelector(selectRoster);
    const opponents = useTeamSelector(selectOpponents);
    const fixture = useAppSelector((state) => state.schedule.records[eventId]);
    // One id for the life of the form, so that a double tap makes one game.
    const [{ id, openedAt }] = useState(() => ({ id: newId(), openedAt: toWallClock(new Date()) }));
    const [mode, setMode] = useState<(typeof MODES)[number]>('live');
    const [selectedInnings, setInnings] = useState<number>();
    const scoreOnly = mode === 'scoreOnly';

    const planned = { opponent: fixture?.opponent ?? '', date: fixture?.start ?? openedAt, homeAway: fixture?.homeAway ?? 'home' };
    const { control, handleSubmit, formState } = useGameForm(planned, scoreOnly);
    const day = dayOf(useWatch({ control, name: 'date' }));
    const dateHint = day !== useToday() && team.pitchLimits && !scoreOnly ? t('games.setup.notToday') : undefined;
    const choice = useLineupChoice(day, lineupId);
    const innings = selectedInnings ?? getPlannedInningCount(choice.chosen) ?? team.rules.innings;
    const leave = useDiscardGuard(formState.isDirty);

    const save = handleSubmit((facts) => {
        const fielded = scoreOnly ? undefined : { lineup: choice.chosen, players: presentPlayers(choice.chosen, roster) };
        const plan = scoreOnly ? undefined : dispatch(createStartingPlan(choice.chosen, innings, day));
        const game = createGame({ id, teamId: team.id, rules: { ...team.rules, innings }, plan, ...facts, ...fielded });
        dispatch(gameSaved(scoreOnly ? game : recordEvent(game, START_GAME)));
        if (fixture) dispatch(eventLinked({ eventId, gameId: id }));
        leave(() => router.replace(`/game/${id}/${scoreOnly ? 'summary' : 'live'}`));
    });

    const fields = (
        <GameFields control={control} knownOpponents={opponents} dateHint={dateHint}>
            {scoreOnly ? <FinalScoreFields control={control} /> : <InningsField value={innings} onChange={setInnings} />}
        </GameFields>
    );
    const lineupAndRules = (
        <>
            <LineupField choice={choice} />
            {hasActivePlan(choice.chosen) && <StartingPlanNotice lineup={choice.chosen} inningCount={innings} day={day} />}
            <RulesRow />
        </>
    );

    return (
        <Screen>
            <AppBar back title={t('games.setup.title')} subtitle={team.name}>
                <TopTabs
                    label={t('games.setup.title')}
                    options={MODES.map((value) => ({ value, label: t(`games.setup.modes.${value}`) }))}
                    value={mode}
                    onChange={setMode}
                />
            </AppBar>
            <ScrollBody narrow={scoreOnly}>
                <Columns
                    stacked={scoreOnly}
                    left={fields}
                    right={scoreOnly ? <Notice message={t('games.setup.scoreOnlyHint')} /> : lineupAndRules}
                />
                {isWide && !scoreOnly && <DefensePreview lineup={choice.chosen} />}
            </ScrollBody>
            <Footer>
                <Button
                    icon={scoreOnly ? 'check' : 'play'}
                    label={t(scoreOnly ? 'games.setup.saveResult' : 'games.continue.draft')}
                    onPress={save}
                />
            </Footer>
        </Screen>
    );
}

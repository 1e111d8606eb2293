import { entriesFrom, entriesOn } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import type { Day } from '@rosinbook/shared/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppBar, AppText, Card, Columns, Fab, Screen, ScrollBody } from '../../components/common';
import { useToday } from '../../components/dates/useToday';
import { EntryRow } from '../../components/schedule/EntryRow';
import { ScheduleCalendar } from '../../components/schedule/ScheduleCalendar';
import { BarButton } from '../../components/stats/BarButton';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { daySelected } from '../../state/schedule/scheduleSlice';
import { selectAgenda } from '../../state/schedule/selectors';

const NEXT_SHOWN = 4;

export function ScheduleScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatDate = useDateFormat();
    const { name } = useActiveTeam();
    const agenda = useTeamSelector(selectAgenda);
    const today = useToday();
    const day = useAppSelector((state) => state.schedule.selectedDay) ?? today;
    const entries = entriesOn(agenda, day);
    const next = entriesFrom(agenda, today)
        .filter((entry) => !entries.includes(entry))
        .slice(0, NEXT_SHOWN);
    const select = (chosen: Day): unknown => dispatch(daySelected(chosen === today ? undefined : chosen));

    const lists = (
        <>
            <Card
                rows
                testID="day-list"
                title={day === today ? `${t('schedule.today')} · ${formatDate(day, 'medium')}` : formatDate(day, 'long')}
            >
                {entries.map((entry) => (
                    <EntryRow key={entry.event.id} entry={entry} />
                ))}
                {entries.length === 0 && (
                    <AppText color="muted" style={styles.nothing}>
                        {t(agenda.length > 0 ? 'schedule.nothingThatDay' : 'schedule.empty')}
                    </AppText>
                )}
            </Card>
            {next.length > 0 && (
                <Card rows testID="up-next" title={t('schedule.upNext')}>
                    {next.map((entry) => (
                        <EntryRow key={entry.event.id} entry={entry} withDate />
                    ))}
                </Card>
            )}
        </>
    );

    return (
        <Screen>
            <AppBar
                title={t('common.tabs.schedule')}
                subtitle={name}
                actions={<BarButton label={t('schedule.today')} onPress={() => select(today)} />}
            />
            <ScrollBody underFab>
                <Columns left={<ScheduleCalendar agenda={agenda} day={day} today={today} onSelect={select} />} right={lists} />
            </ScrollBody>
            <Fab label={t('schedule.addEvent')} onPress={() => router.navigate('/event/new')} />
        </Screen>
    );
}

const styles = StyleSheet.create({ nothing: { padding: space.md, paddingTop: space.xs } });

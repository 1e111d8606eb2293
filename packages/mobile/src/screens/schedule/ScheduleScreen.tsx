import { entriesFrom, entriesOn } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import type { Day } from '@rosinbook/shared/time';
import { router } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppBar, AppText, Card, Columns, Fab, Screen, ScrollBody } from '../../components/common';
import { useToday } from '../../components/dates/useToday';
import { EmptySchedule } from '../../components/schedule/EmptySchedule';
import { EntryRow } from '../../components/schedule/EntryRow';
import { ScheduleCalendar } from '../../components/schedule/ScheduleCalendar';
import { BarButton } from '../../components/stats/BarButton';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { useWideLayout } from '../../hooks/useWideLayout';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { daySelected } from '../../state/schedule/scheduleSlice';
import { selectAgenda } from '../../state/schedule/selectors';

const MAX_UPCOMING_COUNT = 4;

function ScheduleLayout({
    calendar,
    dayList,
    upcomingList,
}: Record<'calendar' | 'dayList' | 'upcomingList', ReactNode>): ReactElement {
    const { width, height } = useWindowDimensions();
    if (useWideLayout() && width > height) {
        return (
            <View style={styles.landscape}>
                <View style={styles.calendarColumn}>{calendar}</View>
                <View style={styles.listColumn}>
                    {dayList}
                    {upcomingList}
                </View>
            </View>
        );
    }
    return (
        <>
            {calendar}
            {upcomingList ? <Columns left={dayList} right={upcomingList} /> : dayList}
        </>
    );
}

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
        .slice(0, MAX_UPCOMING_COUNT);
    const selectDay = useCallback(
        (nextDay: Day) => dispatch(daySelected(nextDay === today ? undefined : nextDay)),
        [dispatch, today]
    );

    const calendar = <ScheduleCalendar agenda={agenda} day={day} today={today} onSelect={selectDay} />;
    const dayList = (
        <Card
            rows
            testID="day-list"
            title={day === today ? `${t('schedule.today')} · ${formatDate(day, 'medium')}` : formatDate(day, 'long')}
        >
            {entries.map((entry) => (
                <EntryRow key={entry.event.id} entry={entry} />
            ))}
            {entries.length === 0 && (
                <AppText color="muted" style={styles.emptyMessage}>
                    {t('schedule.nothingThatDay')}
                </AppText>
            )}
        </Card>
    );
    const upcomingList = next.length > 0 && (
        <Card rows testID="up-next" title={t('schedule.upNext')}>
            {next.map((entry) => (
                <EntryRow key={entry.event.id} entry={entry} withDate />
            ))}
        </Card>
    );

    return (
        <Screen>
            <AppBar
                title={t('common.tabs.schedule')}
                subtitle={name}
                actions={<BarButton label={t('schedule.today')} onPress={() => selectDay(today)} />}
            />
            <ScrollBody underFab>
                <ScheduleLayout
                    calendar={calendar}
                    dayList={agenda.length > 0 ? dayList : <EmptySchedule />}
                    upcomingList={upcomingList}
                />
            </ScrollBody>
            <Fab label={t('schedule.addEvent')} onPress={() => router.navigate('/event/new')} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    landscape: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
    calendarColumn: { flex: 2 },
    listColumn: { flex: 1, gap: space.md },
    emptyMessage: { padding: space.md, paddingTop: space.xs },
});

import type { Translate } from '@rosinbook/shared/i18n';
import {
    EVENT_KINDS,
    firstOfMonth,
    groupMonthByDay,
    monthsAfter,
    type AgendaEntry,
    type ScheduleEvent,
} from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import type { Day } from '@rosinbook/shared/time';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useWideLayout } from '../../hooks/useWideLayout';
import { AppText, Card } from '../common';
import type { DayMarks } from '../dates/DayCell';
import { MonthCalendar } from '../dates/MonthCalendar';
import { DayEventDots, DayEventLabels } from './DayEvents';
import { KindDot } from './KindDot';

const SWIPE_DISTANCE = 24;

function createDayMarks(events: ScheduleEvent[], isWide: boolean, t: Translate): DayMarks {
    const kinds = EVENT_KINDS.filter((kind) => events.some((event) => event.kind === kind));
    return {
        content: isWide ? <DayEventLabels events={events} /> : <DayEventDots kinds={kinds} />,
        label: kinds.map((kind) => t(`schedule.kinds.${kind}`)).join(', '),
    };
}

function KindLegend(): ReactElement {
    const { t } = useTranslation();
    return (
        <View aria-hidden style={styles.legend}>
            {EVENT_KINDS.map((kind) => (
                <View key={kind} style={styles.legendEntry}>
                    <KindDot kind={kind} />
                    <AppText variant="caption" color="muted">
                        {t(`schedule.kinds.${kind}`)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

interface Props {
    agenda: AgendaEntry[];
    day: Day;
    today: Day;
    onSelect: (day: Day) => void;
}

export function ScheduleCalendar({ agenda, day, today, onSelect }: Props): ReactElement {
    const { t } = useTranslation();
    const isWide = useWideLayout();
    const month = firstOfMonth(day);
    const marksByDay = useMemo(
        () => new Map([...groupMonthByDay(agenda, month)].map(([key, events]) => [key, createDayMarks(events, isWide, t)])),
        [agenda, month, isWide, t]
    );

    const openMonth = (nextMonth: Day): void => onSelect(nextMonth === firstOfMonth(today) ? today : nextMonth);
    const swipe = Gesture.Pan()
        .withTestId('month-swipe')
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onEnd(({ translationX }, isFinished) => {
            if (isFinished && Math.abs(translationX) > SWIPE_DISTANCE) openMonth(monthsAfter(month, -Math.sign(translationX)));
        });

    return (
        <Card rows>
            <GestureDetector gesture={swipe} touchAction="pan-y">
                <View collapsable={false}>
                    <MonthCalendar
                        month={month}
                        selected={day}
                        marksByDay={marksByDay}
                        hasTallCells={isWide}
                        onSelect={onSelect}
                        onMonthChange={openMonth}
                    />
                </View>
            </GestureDetector>
            {!isWide && <KindLegend />}
        </Card>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingVertical: 6 },
    legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

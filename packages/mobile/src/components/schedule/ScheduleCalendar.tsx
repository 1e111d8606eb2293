import { entriesOn, EVENT_KINDS, firstOfMonth, monthsAfter, type AgendaEntry } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import type { Day } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText, Card } from '../common';
import type { DayMarks } from '../dates/DayCell';
import { MonthCalendar } from '../dates/MonthCalendar';
import { KindDot } from './KindDot';

const SWIPE_DISTANCE = 24;

interface Props {
    agenda: AgendaEntry[];
    day: Day;
    today: Day;
    onSelect: (day: Day) => void;
}

export function ScheduleCalendar({ agenda, day, today, onSelect }: Props): ReactElement {
    const { t } = useTranslation();
    const marksOf = (marked: Day): DayMarks => {
        const entries = entriesOn(agenda, marked);
        const kinds = EVENT_KINDS.filter((kind) => entries.some(({ event }) => event.kind === kind));
        return {
            picture: kinds.map((kind) => <KindDot key={kind} kind={kind} />),
            label: kinds.map((kind) => t(`schedule.kinds.${kind}`)).join(', '),
        };
    };
    const openMonth = (month: Day): void => onSelect(month === firstOfMonth(today) ? today : month);
    const swipe = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
        .onEnd(({ translationX }, finished) => {
            if (finished && Math.abs(translationX) > SWIPE_DISTANCE)
                openMonth(monthsAfter(firstOfMonth(day), -Math.sign(translationX)));
        });

    return (
        <Card rows>
            <GestureDetector gesture={swipe} touchAction="pan-y">
                <View collapsable={false}>
                    <MonthCalendar
                        month={firstOfMonth(day)}
                        selected={day}
                        marksOf={marksOf}
                        onSelect={onSelect}
                        onMonthChange={openMonth}
                    />
                </View>
            </GestureDetector>
            <View aria-hidden style={styles.legend}>
                {EVENT_KINDS.map((kind) => (
                    <View key={kind} style={styles.entry}>
                        <KindDot kind={kind} />
                        <AppText variant="caption" color="muted">
                            {t(`schedule.kinds.${kind}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, paddingVertical: 6 },
    entry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});

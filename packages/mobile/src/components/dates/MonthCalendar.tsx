import { firstOfMonth, monthsAfter, weeksOfMonth } from '@rosinbook/shared/schedule';
import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import { seasonOf, type Day } from '@rosinbook/shared/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../i18n/useDateFormat';
import { useLanguage } from '../../i18n/useLanguage';
import { makeStyles } from '../../styles/theme';
import { AppText, Icon, IconButton, Touchable } from '../common';
import { DayCell, type DayMarks } from './DayCell';
import { MonthGrid } from './MonthGrid';
import { useToday } from './useToday';

interface Props {
    /** The first day of the month on show. */
    month: Day;
    selected: Day;
    marksByDay?: ReadonlyMap<Day, DayMarks>;
    /** Leaves room for two lines of text under each day number. */
    hasTallCells?: boolean;
    onMonthChange: (month: Day) => void;
    onSelect: (day: Day) => void;
}

// Spanish month names are lower case.
const capitalizeFirstLetter = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function Weeks({ month, selected, marksByDay, hasTallCells, onSelect }: Props): ReactElement {
    const styles = useStyles();
    const formatDate = useDateFormat();
    const today = useToday();
    const weeks = weeksOfMonth(month, useLanguage() === 'es' ? 1 : 0);
    return (
        <View role="radiogroup" aria-label={formatDate(month, 'monthAndYear')} style={styles.weeks}>
            <View aria-hidden style={styles.row}>
                {weeks[0]?.map((day) => (
                    <AppText
                        key={day}
                        variant="small"
                        color="muted"
                        align="center"
                        maxFontSizeMultiplier={1.2}
                        style={styles.weekday}
                    >
                        {formatDate(day, 'weekdayShort')}
                    </AppText>
                ))}
            </View>
            {weeks.map((week) => (
                <View key={week[0]} style={[styles.row, styles.grow, hasTallCells && styles.tallWeek]}>
                    {week.map((day) =>
                        firstOfMonth(day) === month ? (
                            <DayCell
                                key={day}
                                day={day}
                                isSelected={day === selected}
                                isToday={day === today}
                                isCentered={!marksByDay}
                                marks={marksByDay?.get(day)}
                                onPress={onSelect}
                            />
                        ) : (
                            <View key={day} style={styles.fill} />
                        )
                    )}
                </View>
            ))}
        </View>
    );
}

/** A month of days. Its title opens the year, for a longer jump. */
export function MonthCalendar(props: Props): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatDate = useDateFormat();
    const [unit, setUnit] = useState<'month' | 'year'>('month');
    const { month, onMonthChange } = props;
    const showsYear = unit === 'year';
    const step = showsYear ? 12 : 1;

    const openMonth = (chosen: Day): void => {
        onMonthChange(chosen);
        setUnit('month');
    };

    return (
        <View style={styles.grow}>
            <View style={styles.row}>
                <Touchable aria-expanded={showsYear} onPress={() => setUnit(showsYear ? 'month' : 'year')} style={styles.title}>
                    <AppText variant="heading" aria-live="polite" maxFontSizeMultiplier={1.2}>
                        {showsYear ? seasonOf(month) : capitalizeFirstLetter(formatDate(month, 'monthAndYear'))}
                    </AppText>
                    <Icon name={showsYear ? 'menu-up' : 'menu-down'} color="muted" />
                </Touchable>
                <IconButton
                    icon="chevron-left"
                    label={t(`schedule.picker.previous.${unit}`)}
                    onPress={() => onMonthChange(monthsAfter(month, -step))}
                />
                <IconButton
                    icon="chevron-right"
                    label={t(`schedule.picker.next.${unit}`)}
                    onPress={() => onMonthChange(monthsAfter(month, step))}
                />
            </View>
            {showsYear ? (
                <View style={styles.months}>
                    <MonthGrid month={month} onChange={openMonth} />
                </View>
            ) : (
                <Weeks {...props} />
            )}
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    row: { flexDirection: 'row' },
    tallWeek: { minHeight: 88, borderTopWidth: 1, borderTopColor: palette.hairline },
    fill: { flex: 1 },
    title: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
    grow: { flexGrow: 1 },
    weeks: { flexGrow: 1, paddingBottom: space.xs },
    weekday: { flex: 1, paddingVertical: space.xs },
    months: { flexGrow: 1, padding: space.md, paddingTop: space.xs },
}));

import { firstOfMonth, onDay } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import { dayOf, type Day, type WallClock } from '@rosinbook/shared/time';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../i18n/useDateFormat';
import { Card, Labelled, Sheet } from '../common';
import { MonthCalendar } from './MonthCalendar';
import { PickerBox } from './PickerBox';
import { TimeSheet } from './TimeSheet';

interface Props<Value> {
    label: string;
    value: Value;
    hint?: string;
    error?: string;
    onChange: (value: Value) => void;
}

// The pickers are the app's own: Android's speak the phone's language, not the one chosen here.
function DaySheet({ label, value, onChange, onClose }: Props<Day> & { onClose: () => void }): ReactElement {
    const [month, setMonth] = useState(firstOfMonth(value));
    const choose = (day: Day): void => {
        onChange(day);
        onClose();
    };
    return (
        <Sheet title={label} onClose={onClose}>
            <Card rows style={styles.calendar}>
                <MonthCalendar month={month} selected={value} onMonthChange={setMonth} onSelect={choose} />
            </Card>
        </Sheet>
    );
}

export function DateField({ label, value, hint, error, onChange, children }: PropsWithChildren<Props<Day>>): ReactElement {
    const formatDate = useDateFormat();
    return (
        <Labelled label={label} hint={hint} error={error}>
            <View style={styles.boxes}>
                <PickerBox
                    label={label}
                    text={formatDate(value, 'long')}
                    icon="calendar-outline"
                    invalid={Boolean(error)}
                    renderPicker={(close) => <DaySheet label={label} value={value} onChange={onChange} onClose={close} />}
                />
                {children}
            </View>
        </Labelled>
    );
}

export function DateTimeField({ value, onChange, ...field }: Props<WallClock>): ReactElement {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    return (
        <DateField {...field} value={dayOf(value)} onChange={(day) => onChange(onDay(value, day))}>
            <PickerBox
                label={field.label}
                text={formatDate(value, 'time')}
                icon="clock-outline"
                invalid={Boolean(field.error)}
                renderPicker={(close) => (
                    <TimeSheet title={t('schedule.picker.time')} value={value} onChange={onChange} onClose={close} />
                )}
            />
        </DateField>
    );
}

const styles = StyleSheet.create({
    boxes: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
    // Room for six weeks, so that the arrows stay under the thumb from month to month.
    calendar: { minHeight: 340 },
});

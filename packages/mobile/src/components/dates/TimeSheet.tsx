import { minutesAfter, onDay } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import { dayOf, type WallClock } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../i18n/useDateFormat';
import { AppText, Button, IconButton, Labelled, Segmented, Sheet } from '../common';
import { ChoiceGrid } from './ChoiceGrid';

const NOON = 12;
const MINUTES = Array.from({ length: 12 }, (_, index) => ({ value: index * 5, label: `:${String(index * 5).padStart(2, '0')}` }));

interface Props {
    title: string;
    value: WallClock;
    onChange: (value: WallClock) => void;
    onClose: () => void;
}

/** Picks the hour and minute, on the clock that the language uses. The day stays as it is. */
export function TimeSheet({ title, value, onChange, onClose }: Props): ReactElement {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const [hour, minute] = [Number(value.slice(11, 13)), Number(value.slice(14))];
    const has24Hours = formatDate('2000-01-01T23:00', 'time').includes('23');
    const firstHour = has24Hours || hour < NOON ? 0 : NOON;
    const hours = Array.from({ length: has24Hours ? 24 : NOON }, (_, index) => ({
        value: firstHour + index,
        label: String(has24Hours ? index : index || NOON),
    }));
    const halves = [
        { value: 0, label: t('schedule.picker.am') },
        { value: NOON, label: t('schedule.picker.pm') },
    ];
    const move = (minutes: number): void => onChange(onDay(minutesAfter(value, minutes), dayOf(value)));

    return (
        <Sheet title={title} onClose={onClose}>
            <View style={styles.clock}>
                <IconButton icon="minus" label={t('schedule.picker.earlier')} onPress={() => move(-1)} />
                <AppText
                    variant="score"
                    color="primary"
                    align="center"
                    aria-live="polite"
                    maxFontSizeMultiplier={1.1}
                    style={styles.time}
                >
                    {formatDate(value, 'time')}
                </AppText>
                <IconButton icon="plus" label={t('schedule.picker.later')} onPress={() => move(1)} />
            </View>
            {!has24Hours && (
                <Segmented
                    label={t('schedule.picker.halfOfDay')}
                    options={halves}
                    value={firstHour}
                    onChange={(first) => move((first - firstHour) * 60)}
                />
            )}
            <Labelled label={t('schedule.picker.hour')}>
                <ChoiceGrid
                    label={t('schedule.picker.hour')}
                    columns={6}
                    options={hours}
                    value={hour}
                    onChange={(chosen) => move((chosen - hour) * 60)}
                />
            </Labelled>
            <Labelled label={t('schedule.picker.minute')}>
                <ChoiceGrid
                    label={t('schedule.picker.minute')}
                    columns={6}
                    options={MINUTES}
                    value={minute}
                    onChange={(chosen) => move(chosen - minute)}
                />
            </Labelled>
            <Button label={t('common.done')} onPress={onClose} />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    clock: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
    time: { minWidth: 176 },
});

import { minutesAfter, minutesBetween } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import type { WallClock } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card } from '../common';
import { DateTimeField } from '../dates/DateFields';
import type { EventControl } from './eventControl';

const USUAL_MINUTES = 120;

export function WhenFields({ control }: { control: EventControl }): ReactElement {
    const { t } = useTranslation();
    const { field: start } = useController({ control, name: 'start', rules: { deps: ['end', 'repeatUntil'] } });
    const { field: end, fieldState } = useController({ control, name: 'end' });

    const moveStart = (moved: WallClock): void => {
        const length = end.value ? minutesBetween(start.value, end.value) : 0;
        start.onChange(moved);
        if (length > 0) end.onChange(minutesAfter(moved, length));
    };

    return (
        <Card>
            <DateTimeField label={t('schedule.form.start')} value={start.value} onChange={moveStart} />
            {end.value !== null && (
                <DateTimeField
                    label={t('schedule.form.end')}
                    value={end.value}
                    error={fieldState.error && t('schedule.errors.endBeforeStart')}
                    onChange={end.onChange}
                />
            )}
            <Button
                kind="text"
                compact
                icon={end.value ? 'minus' : 'plus'}
                label={t(end.value ? 'schedule.form.removeEnd' : 'schedule.form.addEnd')}
                onPress={() => end.onChange(end.value ? null : minutesAfter(start.value, USUAL_MINUTES))}
                style={styles.toggle}
            />
        </Card>
    );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', margin: -space.sm } });

import { daysAfter, weeklyDays } from '@rosinbook/shared/schedule';
import { space } from '@rosinbook/shared/theme';
import { dayOf } from '@rosinbook/shared/time';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../i18n/useDateFormat';
import { Card, SwitchRow } from '../common';
import { DateField } from '../dates/DateFields';
import type { EventControl } from './eventControl';

const USUAL_SESSIONS = 8;

export function RepeatFields({ control }: { control: EventControl }): ReactElement {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const first = dayOf(useWatch({ control, name: 'start' }));
    const { field: until, fieldState } = useController({ control, name: 'repeatUntil' });

    return (
        <Card rows>
            <SwitchRow
                icon="repeat"
                title={t('schedule.form.repeat')}
                detail={t('schedule.form.every', { weekday: formatDate(first, 'weekday') })}
                value={until.value !== null}
                onChange={(repeats) => until.onChange(repeats ? daysAfter(first, 7 * (USUAL_SESSIONS - 1)) : null)}
            />
            {until.value !== null && (
                <View style={styles.until}>
                    <DateField
                        label={t('schedule.form.until')}
                        value={until.value}
                        hint={t('schedule.form.sessions', { count: weeklyDays(first, until.value).length })}
                        error={fieldState.error && t(fieldState.error.message ?? '', { defaultValue: t('common.errors.invalid') })}
                        onChange={until.onChange}
                    />
                </View>
            )}
        </Card>
    );
}

/** For a session that has `count` more after it in its series. */
export function ChangeLaterField({ control, count }: { control: EventControl; count: number }): ReactElement {
    const { t } = useTranslation();
    const { value, onChange } = useController({ control, name: 'changeLater' }).field;
    return (
        <Card rows>
            <SwitchRow icon="repeat" title={t('schedule.form.changeLater', { count })} value={value} onChange={onChange} />
        </Card>
    );
}

const styles = StyleSheet.create({ until: { padding: space.md } });

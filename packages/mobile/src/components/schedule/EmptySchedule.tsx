import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../common';
import { Field } from '../field/Field';

const PICTURE_SIZE = 88;

/** A compact empty state that fits under the calendar. The screen's floating button is its action. */
export function EmptySchedule(): ReactElement {
    const { t } = useTranslation();
    return (
        <Card style={styles.card}>
            <View style={styles.picture}>
                <Field view="infield" width={PICTURE_SIZE} height={PICTURE_SIZE} />
            </View>
            <View style={styles.texts}>
                <AppText variant="heading" role="heading" aria-level={2}>
                    {t('schedule.emptyTitle')}
                </AppText>
                <AppText color="muted">{t('schedule.emptyMessage')}</AppText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    picture: { borderRadius: PICTURE_SIZE / 2, overflow: 'hidden' },
    texts: { flex: 1, gap: space.xs },
});

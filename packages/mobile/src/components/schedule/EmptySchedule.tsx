import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShortWindow } from '../../hooks/useShortWindow';
import { AppText, Card } from '../common';
import { Field } from '../field/Field';

const PICTURE_SIZE = 88;
const FAB_INSET = 64;

/** A compact empty state that fits under the calendar. The screen's floating button is its action. */
export function EmptySchedule(): ReactElement {
    const { t } = useTranslation();
    // In a short window the floating button overlaps the card, so the text takes the picture's space.
    const isShortWindow = useShortWindow();
    return (
        <Card style={[styles.card, isShortWindow && styles.besideFab]}>
            {!isShortWindow && (
                <View style={styles.picture}>
                    <Field view="infield" width={PICTURE_SIZE} height={PICTURE_SIZE} />
                </View>
            )}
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
    besideFab: { paddingRight: FAB_INSET },
    picture: { borderRadius: PICTURE_SIZE / 2, overflow: 'hidden' },
    texts: { flex: 1, gap: space.xs },
});

import type { StatColumn } from '@rosinbook/shared/stats';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Sheet } from '../common';

export function GlossarySheet({ columns, onClose }: { columns: readonly StatColumn<never>[]; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <Sheet title={t('stats.glossary')} onClose={onClose}>
            <Card rows>
                {columns.map(({ key, head, meaning }) => (
                    <View key={key} accessible style={styles.row}>
                        <AppText variant="bodyStrong" color="primary" style={styles.head}>
                            {head(t)}
                        </AppText>
                        <AppText style={styles.meaning}>{meaning(t)}</AppText>
                    </View>
                ))}
            </Card>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md, paddingVertical: space.sm },
    head: { minWidth: 56 },
    meaning: { flex: 1 },
});

import { BACKUP_KINDS, type Backup } from '@rosinbook/shared/backup';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card } from '../common';

export function BackupContents({ backup: { records, photos } }: { backup: Backup }): ReactElement {
    const { t } = useTranslation();
    const itemCounts = [
        ...BACKUP_KINDS.filter((kind) => kind !== 'team').map((kind) => ({ kind, count: records[kind].length })),
        { kind: 'photo' as const, count: Object.keys(photos).length },
    ];
    return (
        <Card>
            <AppText variant="heading">{records.team.map((team) => team.name).join(' · ')}</AppText>
            <View style={styles.grid}>
                {itemCounts.map(({ kind, count }) => (
                    <View key={kind} accessible style={styles.cell}>
                        <AppText variant="figureLarge">{count}</AppText>
                        <AppText variant="caption" color="muted">
                            {t(`data.restore.kinds.${kind}`)}
                        </AppText>
                    </View>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
    cell: { width: '33.3%', alignItems: 'center' },
});

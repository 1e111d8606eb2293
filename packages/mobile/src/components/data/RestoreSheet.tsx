import { BACKUP_KINDS, countRecords, type Backup, type BackupRecords, type RestorePlan } from '@rosinbook/shared/backup';
import { space } from '@rosinbook/shared/theme';
import { toDay } from '@rosinbook/shared/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSnackbar } from '../../hooks/useMessages';
import { useDateFormat } from '../../i18n/useDateFormat';
import { restoreBackup } from '../../state/backup/thunks';
import { useAppDispatch } from '../../state/hooks';
import { AppText, Button, Card, Notice, RadioRow, Sheet } from '../common';

function Contents({ backup: { records, photos } }: { backup: Backup }): ReactElement {
    const { t } = useTranslation();
    const counts = [
        ...BACKUP_KINDS.slice(1).map((kind) => [kind, records[kind].length] as const),
        ['photo', Object.keys(photos).length] as const,
    ];
    return (
        <Card>
            <AppText variant="heading">{records.team.map(({ name }) => name).join(' · ')}</AppText>
            <View style={styles.counts}>
                {counts.map(([kind, count]) => (
                    <View key={kind} accessible style={styles.count}>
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

export function RestoreSheet({ backup, plan, onClose }: { backup: Backup; plan: RestorePlan; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatDate = useDateFormat();
    const showSnack = useSnackbar();
    const [replace, setReplace] = useState(false);
    const [status, setStatus] = useState<'busy' | 'failed'>();
    const [missing, differing] = [countRecords(plan.missing), countRecords(plan.differing)];
    const listed = (records: BackupRecords): string =>
        BACKUP_KINDS.flatMap((kind) =>
            records[kind].length > 0 ? `${t(`data.restore.kinds.${kind}`)} ${records[kind].length}` : []
        ).join(' · ');

    const restore = async (): Promise<void> => {
        setStatus('busy');
        await dispatch(restoreBackup(backup, plan, replace));
        onClose();
        showSnack({ message: t('data.restore.done') });
    };

    return (
        <Sheet
            title={t('data.restore.title')}
            subtitle={t('data.restore.savedOn', { date: formatDate(toDay(new Date(backup.savedAt)), 'long') })}
            locked={status === 'busy'}
            onClose={onClose}
        >
            <Contents backup={backup} />
            {missing > 0 && <Notice message={t('data.restore.adds', { items: listed(plan.missing) })} />}
            {missing + differing === 0 && <Notice tone="hit" message={t('data.restore.nothingNew')} />}
            {differing > 0 && (
                <>
                    <Notice tone="warning" message={t('data.restore.differs', { items: listed(plan.differing) })} />
                    <Card rows>
                        <RadioRow title={t('data.restore.keep')} selected={!replace} onPress={() => setReplace(false)} />
                        <RadioRow
                            title={t('data.restore.replace')}
                            detail={t('data.restore.replaceHint')}
                            selected={replace}
                            onPress={() => setReplace(true)}
                        />
                    </Card>
                </>
            )}
            {status === 'failed' && <Notice tone="out" message={t('data.restore.noRoom')} />}
            <Button
                label={t(replace ? 'data.restore.confirmReplace' : 'data.restore.confirm')}
                destructive={replace}
                disabled={missing === 0 && !replace}
                busy={status === 'busy'}
                onPress={() => restore().catch(() => setStatus('failed'))}
            />
        </Sheet>
    );
}

const styles = StyleSheet.create({
    counts: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm },
    count: { width: '33.3%', alignItems: 'center' },
});

import { BACKUP_KINDS, countRecords, type Backup, type BackupRecords, type RestorePlan } from '@rosinbook/shared/backup';
import type { Translate } from '@rosinbook/shared/i18n';
import { toDay } from '@rosinbook/shared/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useDateFormat } from '../../i18n/useDateFormat';
import { restoreBackup } from '../../state/backup/thunks';
import { useAppDispatch } from '../../state/hooks';
import { Button, Card, Notice, RadioRow, Sheet } from '../common';
import { BackupContents } from './BackupContents';

function formatRecordCounts(records: BackupRecords, t: Translate): string {
    return BACKUP_KINDS.filter((kind) => records[kind].length > 0)
        .map((kind) => `${t(`data.restore.kinds.${kind}`)} ${records[kind].length}`)
        .join(' · ');
}

export function RestoreSheet({ backup, plan, onClose }: { backup: Backup; plan: RestorePlan; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatDate = useDateFormat();
    const showSnackbar = useSnackbar();
    const [shouldOverwrite, setShouldOverwrite] = useState(false);
    const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
    const hasMissingRecords = countRecords(plan.missing) > 0;
    const hasConflicts = countRecords(plan.conflicting) > 0;

    const confirmRestore = async (): Promise<void> => {
        setStatus('pending');
        try {
            await dispatch(restoreBackup(backup, plan, shouldOverwrite));
            onClose();
            showSnackbar({ message: t('data.restore.done') });
        } catch {
            setStatus('failed');
        }
    };

    return (
        <Sheet
            title={t('data.restore.title')}
            subtitle={t('data.restore.savedOn', { date: formatDate(toDay(new Date(backup.savedAt)), 'long') })}
            dismissible={status !== 'pending'}
            onClose={onClose}
        >
            <BackupContents backup={backup} />
            {hasMissingRecords && <Notice message={t('data.restore.adds', { items: formatRecordCounts(plan.missing, t) })} />}
            {!hasMissingRecords && !hasConflicts && <Notice tone="hit" message={t('data.restore.nothingNew')} />}
            {hasConflicts && (
                <>
                    <Notice
                        tone="warning"
                        message={t('data.restore.conflicts', { items: formatRecordCounts(plan.conflicting, t) })}
                    />
                    <Card rows>
                        <RadioRow
                            title={t('data.restore.keep')}
                            selected={!shouldOverwrite}
                            onPress={() => setShouldOverwrite(false)}
                        />
                        <RadioRow
                            title={t('data.restore.overwrite')}
                            detail={t('data.restore.overwriteHint')}
                            selected={shouldOverwrite}
                            onPress={() => setShouldOverwrite(true)}
                        />
                    </Card>
                </>
            )}
            {status === 'failed' && <Notice tone="out" message={t('data.restore.storageFull')} />}
            <Button
                label={t(shouldOverwrite ? 'data.restore.confirmOverwrite' : 'data.restore.confirm')}
                destructive={shouldOverwrite}
                disabled={!hasMissingRecords && !shouldOverwrite}
                busy={status === 'pending'}
                onPress={confirmRestore}
            />
        </Sheet>
    );
}

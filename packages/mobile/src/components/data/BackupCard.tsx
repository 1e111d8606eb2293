import { toDay } from '@rosinbook/shared/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useDateFormat } from '../../i18n/useDateFormat';
import { estimateStorageBytes, saveBackup } from '../../state/backup/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppText, Card, ListRow } from '../common';
import { RestoreFlow } from './RestoreFlow';

const formatByteCount = (byteCount: number): string =>
    byteCount < 1e6 ? `${Math.ceil(byteCount / 1e3)} kB` : `${(byteCount / 1e6).toFixed(1)} MB`;

function StorageRow(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    // A restore replaces `teams`, which triggers a new estimate.
    const teams = useAppSelector((state) => state.teams);
    const [byteCount, setByteCount] = useState<number>();

    useEffect(() => {
        dispatch(estimateStorageBytes()).then(setByteCount, () => setByteCount(undefined));
    }, [dispatch, teams]);

    return (
        <ListRow
            icon="database-outline"
            title={t('data.backup.storage')}
            trailing={byteCount !== undefined && <AppText color="muted">{formatByteCount(byteCount)}</AppText>}
        />
    );
}

export function BackupCard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatDate = useDateFormat();
    const showSnackbar = useSnackbar();
    const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
    const [isSaving, setSaving] = useState(false);

    const handleSave = (): void => {
        setSaving(true);
        dispatch(saveBackup())
            .catch(() => showSnackbar({ message: t('data.backup.failed') }))
            .finally(() => setSaving(false));
    };

    return (
        <RestoreFlow>
            {(pickBackup) => (
                <Card title={t('data.backup.title')} rows>
                    <ListRow
                        icon="content-save-outline"
                        title={t('data.backup.save')}
                        detail={
                            lastBackupAt
                                ? t('data.backup.last', { date: formatDate(toDay(new Date(lastBackupAt)), 'long') })
                                : t('data.backup.never')
                        }
                        disabled={isSaving}
                        onPress={handleSave}
                    />
                    <ListRow
                        icon="backup-restore"
                        title={t('data.restore.title')}
                        detail={t('data.restore.hint')}
                        onPress={pickBackup}
                    />
                    <StorageRow />
                </Card>
            )}
        </RestoreFlow>
    );
}

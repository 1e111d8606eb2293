import { toDay } from '@rosinbook/shared/time';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useDateFormat } from '../../i18n/useDateFormat';
import { measureStorage, saveBackup } from '../../state/backup/thunks';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { AppText, Card, ListRow } from '../common';
import { RestoreFlow } from './RestoreFlow';

const sizeText = (bytes: number): string => (bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} kB` : `${(bytes / 1e6).toFixed(1)} MB`);

function StorageRow(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    // A restore, the only change that can happen under this screen, reloads the teams.
    const teams = useAppSelector((state) => state.teams);
    const [bytes, setBytes] = useState<number>();

    useEffect(() => {
        dispatch(measureStorage()).then(setBytes, () => setBytes(undefined));
    }, [dispatch, teams]);

    return (
        <ListRow
            icon="database-outline"
            title={t('data.backup.storage')}
            trailing={bytes !== undefined && <AppText color="muted">{sizeText(bytes)}</AppText>}
        />
    );
}

export function BackupCard(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatDate = useDateFormat();
    const showSnack = useSnackbar();
    const lastBackupAt = useAppSelector((state) => state.settings.lastBackupAt);
    const [isSaving, setSaving] = useState(false);

    const save = (): void => {
        setSaving(true);
        dispatch(saveBackup())
            .catch(() => showSnack({ message: t('data.backup.failed') }))
            .finally(() => setSaving(false));
    };

    return (
        <RestoreFlow>
            {(pick) => (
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
                        onPress={save}
                    />
                    <ListRow icon="backup-restore" title={t('data.restore.title')} detail={t('data.restore.hint')} onPress={pick} />
                    <StorageRow />
                </Card>
            )}
        </RestoreFlow>
    );
}

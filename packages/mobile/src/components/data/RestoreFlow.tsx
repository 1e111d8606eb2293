import { MAX_BACKUP_BYTES, parseBackup, type Backup, type BackupErrorCode, type RestorePlan } from '@rosinbook/shared/backup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { createRestorePlan } from '../../state/backup/thunks';
import { useAppDispatch } from '../../state/hooks';
import { Button, Notice, Sheet } from '../common';
import { pickAndParseFile, type FileErrorCode } from './pickAndParseFile';
import { RestoreSheet } from './RestoreSheet';

interface Props {
    /** Renders the control that calls `pickBackup`. */
    children: (pickBackup: () => void) => ReactNode;
}

/** Picks and validates a backup file, then shows its preview or its error. */
export function RestoreFlow({ children }: Props): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { files } = useServices();
    const [preview, setPreview] = useState<{ backup: Backup; plan: RestorePlan }>();
    const [errorCode, setErrorCode] = useState<BackupErrorCode | FileErrorCode>();

    const pickBackup = async (): Promise<void> => {
        const result = await pickAndParseFile(files, MAX_BACKUP_BYTES, parseBackup);
        setErrorCode(result?.error);
        if (result?.value) setPreview({ backup: result.value, plan: await dispatch(createRestorePlan(result.value)) });
    };

    return (
        <>
            {children(pickBackup)}
            {preview && <RestoreSheet backup={preview.backup} plan={preview.plan} onClose={() => setPreview(undefined)} />}
            {errorCode && (
                <Sheet title={t('data.restore.errorTitle')} onClose={() => setErrorCode(undefined)}>
                    <Notice tone="out" message={t(`data.restore.errors.${errorCode}`)} />
                    <Button kind="tonal" label={t('data.import.chooseFile')} onPress={pickBackup} />
                </Sheet>
            )}
        </>
    );
}

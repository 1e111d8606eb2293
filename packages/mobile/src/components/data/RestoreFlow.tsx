import { MAX_BACKUP_BYTES, readBackup, type Backup, type BackupRefusal, type RestorePlan } from '@rosinbook/shared/backup';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { compareWithDevice } from '../../state/backup/thunks';
import { useAppDispatch } from '../../state/hooks';
import { Button, Notice, Sheet } from '../common';
import { readPickedFile } from './readPickedFile';
import { RestoreSheet } from './RestoreSheet';

/** Picks and checks a backup file, then shows what it holds or why it is refused. Its child draws the control that starts this. */
export function RestoreFlow({ children }: { children: (pick: () => void) => ReactNode }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const { files } = useServices();
    const [picked, setPicked] = useState<{ backup: Backup; plan: RestorePlan } | BackupRefusal | 'unreadable'>();
    const close = (): void => setPicked(undefined);

    const pick = async (): Promise<void> => {
        close();
        const backup = await readPickedFile(files, MAX_BACKUP_BYTES, readBackup);
        setPicked(typeof backup === 'object' ? { backup, plan: await dispatch(compareWithDevice(backup)) } : backup);
    };

    return (
        <>
            {children(pick)}
            {typeof picked === 'object' && <RestoreSheet {...picked} onClose={close} />}
            {typeof picked === 'string' && (
                <Sheet title={t('data.restore.refused')} onClose={close}>
                    <Notice tone="out" message={t(`data.restore.refusals.${picked}`)} />
                    <Button kind="tonal" label={t('data.import.chooseFile')} onPress={pick} />
                </Sheet>
            )}
        </>
    );
}

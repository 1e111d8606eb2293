import { recordKey } from '@rosinbook/shared/storage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { fileName } from '../../services/files/files';
import { useAppSelector } from '../../state/hooks';
import { Card, IconButton, ListRow } from '../common';

/** Values that could not be read, each of which can be taken off the phone as it is. */
export function UnreadableCard(): ReactElement | null {
    const { t } = useTranslation();
    const { storage, files } = useServices();
    const showSnack = useSnackbar();
    const unreadable = useAppSelector((state) => state.storage.unreadable);
    if (unreadable.length === 0) return null;

    const share = (key: string): Promise<void> =>
        storage
            .get(key)
            .then((text) => files.shareText({ name: fileName(key, 'txt'), mimeType: 'text/plain', text: text ?? '' }))
            .catch(() => showSnack({ message: t('share.failed') }));

    return (
        <Card title={t('settings.unreadable.title')} rows>
            {unreadable.map(({ kind, id, problem }) => (
                <ListRow
                    key={recordKey(kind, id)}
                    icon="file-alert-outline"
                    title={t(`settings.unreadable.kind.${kind}`)}
                    detail={t(`settings.unreadable.${problem}`)}
                    action={
                        <IconButton
                            icon="export-variant"
                            label={t('settings.unreadable.export')}
                            onPress={() => share(recordKey(kind, id))}
                        />
                    }
                />
            ))}
        </Card>
    );
}

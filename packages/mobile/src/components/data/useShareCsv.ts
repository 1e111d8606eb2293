import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { fileName } from '../../services/files/files';

export function useShareCsv(): (baseName: string, text: string) => void {
    const { t } = useTranslation();
    const { files } = useServices();
    const showSnackbar = useSnackbar();
    return (baseName, text) =>
        void files
            .shareText({ name: fileName(baseName, 'csv'), mimeType: 'text/csv', text })
            .catch(() => showSnackbar({ message: t('share.failed') }));
}

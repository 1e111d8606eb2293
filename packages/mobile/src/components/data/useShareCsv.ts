import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../hooks/useMessages';
import { useServices } from '../../hooks/useServices';
import { fileName } from '../../services/files/files';

export function useShareCsv(): (title: string, text: string) => void {
    const { t } = useTranslation();
    const { files } = useServices();
    const showSnack = useSnackbar();
    return (title, text) =>
        void files
            .shareText({ name: fileName(title, 'csv'), mimeType: 'text/csv', text })
            .catch(() => showSnack({ message: t('share.failed') }));
}

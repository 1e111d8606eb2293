import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemScreen } from './ProblemScreen';

export function LaunchFailedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
    const { t } = useTranslation();
    return (
        <ProblemScreen
            title={t('common.launchFailed.title')}
            message={t('common.launchFailed.message')}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
        />
    );
}

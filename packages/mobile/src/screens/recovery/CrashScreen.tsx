import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { goBack } from '../../hooks/goBack';
import { ProblemScreen } from './ProblemScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
    const { t } = useTranslation();
    return (
        <ProblemScreen
            title={t('common.crash.title')}
            message={t('common.crash.message')}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: retry }}
        >
            <Button kind="text" label={t('common.back')} onPress={goBack} />
        </ProblemScreen>
    );
}

import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemScreen } from './ProblemScreen';

export function OtherTabScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <ProblemScreen
            title={t('common.otherTab.title')}
            message={t('common.otherTab.message')}
            action={{ label: t('common.otherTab.action'), onPress: () => void reloadAppAsync() }}
        />
    );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { goBack } from '../../hooks/goBack';
import { ProblemScreen } from './ProblemScreen';

/** For an address that leads nowhere, or to something since deleted. */
export function MissingScreen(): ReactElement {
    const { t } = useTranslation();
    return (
        <ProblemScreen
            title={t('common.missing.title')}
            message={t('common.missing.message')}
            action={{ label: t('common.back'), icon: 'arrow-left', onPress: goBack }}
        />
    );
}

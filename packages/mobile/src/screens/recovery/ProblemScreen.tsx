import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, EmptyView, Screen } from '../../components/common';

export function ProblemScreen(props: ComponentProps<typeof EmptyView>): ReactElement {
    const { t } = useTranslation();
    return (
        <Screen>
            <AppBar title={t('common.appName')} />
            <EmptyView {...props} />
        </Screen>
    );
}

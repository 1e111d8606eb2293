import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyView } from '../common';

export function NoPlayers(): ReactElement {
    const { t } = useTranslation();
    return (
        <EmptyView
            title={t('team.emptyTitle')}
            message={t('team.emptyMessage')}
            action={{ label: t('team.addPlayers'), icon: 'plus', onPress: () => router.navigate('/player/new') }}
        >
            <Button kind="text" label={t('team.importRoster')} onPress={() => router.navigate('/import')} />
        </EmptyView>
    );
}

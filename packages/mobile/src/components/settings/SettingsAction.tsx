import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBarAction } from '../common';

export function SettingsAction(): ReactElement {
    const { t } = useTranslation();
    return <AppBarAction icon="cog-outline" label={t('settings.title')} onPress={() => router.navigate('/settings')} />;
}

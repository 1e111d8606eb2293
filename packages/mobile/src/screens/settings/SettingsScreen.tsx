import { LANGUAGE_NAMES, LANGUAGES } from '@rosinbook/shared/i18n';
import { THEME_CHOICES } from '@rosinbook/shared/storage';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountCard } from '../../components/broadcast/AccountCard';
import { AppBar, Card, Columns, ListRow, Logo, RadioRow, Screen, ScrollBody, Segmented } from '../../components/common';
import { BackupCard } from '../../components/data/BackupCard';
import { UnreadableCard } from '../../components/settings/UnreadableCard';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { settingsChanged } from '../../state/settings/settingsSlice';

export function SettingsScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const spoken = useLanguage();
    const chosenTheme = useAppSelector((state) => state.settings.theme);

    const preferences = (
        <>
            <Card title={t('settings.appearance')}>
                <Segmented
                    label={t('settings.appearance')}
                    options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
                    value={chosenTheme}
                    onChange={(theme) => dispatch(settingsChanged({ theme }))}
                />
            </Card>
            <Card title={t('settings.language')} rows>
                {LANGUAGES.map((language) => (
                    <RadioRow
                        key={language}
                        title={LANGUAGE_NAMES[language]}
                        selected={language === spoken}
                        onPress={() => dispatch(settingsChanged({ language }))}
                    />
                ))}
            </Card>
        </>
    );
    const data = (
        <>
            <BackupCard />
            <AccountCard />
            <UnreadableCard />
            <Card rows>
                <ListRow
                    leading={<Logo size={32} />}
                    title={t('common.appName')}
                    detail={t('settings.version', { version: Constants.expoConfig?.version })}
                />
            </Card>
        </>
    );

    return (
        <Screen>
            <AppBar back title={t('settings.title')} />
            <ScrollBody>
                <Columns left={preferences} right={data} />
            </ScrollBody>
        </Screen>
    );
}

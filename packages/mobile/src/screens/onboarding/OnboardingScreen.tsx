import { LANGUAGE_NAMES, LANGUAGES } from '@rosinbook/shared/i18n';
import { brand, space } from '@rosinbook/shared/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, Button, ChoiceChips, FormTextField, Labelled, Logo, Screen } from '../../components/common';
import { RestoreFlow } from '../../components/data/RestoreFlow';
import { useNameForm } from '../../hooks/useNameForm';
import { useWideLayout } from '../../hooks/useWideLayout';
import { useLanguage } from '../../i18n/useLanguage';
import { useAppDispatch } from '../../state/hooks';
import { settingsChanged } from '../../state/settings/settingsSlice';
import { addTeam } from '../../state/teams/thunks';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
const SHORT_WINDOW = 700;

export function OnboardingScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const language = useLanguage();
    const isWide = useWideLayout();
    const isShort = useWindowDimensions().height < SHORT_WINDOW;
    const { top, bottom } = useSafeAreaInsets();
    const { control, handleSubmit } = useNameForm();
    const submit = handleSubmit(({ name }) => dispatch(addTeam(name)));

    return (
        <Screen>
            <View style={[styles.statusBar, { height: top }]} />
            <ScrollView
                keyboardShouldPersistTaps="handled"
                bounces={false}
                contentContainerStyle={[styles.page, isWide && styles.widePage]}
            >
                <LinearGradient colors={[brand.navy, brand.navyGlow]} style={[styles.hero, isWide && styles.half]}>
                    <Logo size={isShort ? 56 : 120} />
                    <AppText variant={isShort ? 'figureLarge' : 'score'} color="chalk" role="heading" style={styles.wordmark}>
                        {t('common.appName')}
                    </AppText>
                    <AppText color="onNavyMuted" align="center">
                        {t('onboarding.tagline')}
                    </AppText>
                </LinearGradient>
                <View style={[isWide && styles.half, { paddingBottom: bottom }]}>
                    <View style={styles.form}>
                        <Labelled label={t('settings.language')}>
                            <ChoiceChips
                                label={t('settings.language')}
                                options={LANGUAGE_OPTIONS}
                                value={language}
                                onChange={(chosen) => dispatch(settingsChanged({ language: chosen }))}
                                chipStyle={styles.languageChip}
                            />
                        </Labelled>
                        <FormTextField
                            control={control}
                            name="name"
                            label={t('onboarding.teamName')}
                            placeholder={t('onboarding.teamExample')}
                            autoCapitalize="words"
                            autoCorrect={false}
                            returnKeyType="done"
                            onSubmitEditing={() => void submit()}
                        />
                        <Button label={t('onboarding.start')} onPress={submit} />
                        <RestoreFlow>
                            {(pickBackup) => (
                                <Button kind="text" label={t('data.restore.title')} onPress={pickBackup} style={styles.restore} />
                            )}
                        </RestoreFlow>
                        <AppText variant="caption" color="muted" align="center">
                            {t('onboarding.privacy')}
                        </AppText>
                    </View>
                </View>
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    statusBar: { backgroundColor: brand.navy },
    page: { flexGrow: 1 },
    widePage: { flexDirection: 'row' },
    half: { width: '50%', justifyContent: 'center' },
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
    languageChip: { flexGrow: 1, flexBasis: '30%' },
    restore: { marginVertical: -space.md },
    wordmark: { textTransform: 'uppercase', letterSpacing: 1.5 },
    form: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.lg, paddingVertical: space.xl, gap: space.lg },
});

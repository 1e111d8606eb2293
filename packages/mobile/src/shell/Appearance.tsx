import { createI18n, matchLanguage } from '@rosinbook/shared/i18n';
import { APP_TEXTS } from '@rosinbook/shared/locales';
import type { Settings } from '@rosinbook/shared/storage';
import { palettes } from '@rosinbook/shared/theme';
import { useLocales } from 'expo-localization';
import { ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import 'intl-pluralrules';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Glyph } from '../components/common';
import { navigationTheme, paperTheme } from '../styles/libraryThemes';
import { PaletteContext } from '../styles/theme';

const PAPER_THEMES = { light: paperTheme('light'), dark: paperTheme('dark') };
const NAVIGATION_THEMES = { light: navigationTheme('light'), dark: navigationTheme('dark') };
const PAPER_SETTINGS = { icon: Glyph };

/** Provides the language and theme chosen, or else the device's. */
export function Appearance({
    language,
    theme = 'system',
    children,
}: PropsWithChildren<Partial<Pick<Settings, 'language' | 'theme'>>>): ReactElement {
    const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
    const deviceLanguage = matchLanguage(useLocales().map(({ languageTag }) => languageTag));
    const scheme = theme === 'system' ? deviceScheme : theme;
    const spoken = language ?? deviceLanguage;
    const [i18n] = useState(() => createI18n(spoken, APP_TEXTS));

    useLayoutEffect(() => {
        if (i18n.language !== spoken) void i18n.changeLanguage(spoken);
        if (Platform.OS !== 'web') return;
        // A browser picks Japanese or Chinese glyph shapes by this.
        document.documentElement.lang = spoken;
        // By default a browser breaks a Korean word between any two syllables.
        document.documentElement.style.wordBreak = spoken === 'ko' ? 'keep-all' : 'normal';
    }, [i18n, spoken]);

    return (
        <I18nextProvider i18n={i18n}>
            <PaletteContext value={palettes[scheme]}>
                <PaperProvider theme={PAPER_THEMES[scheme]} settings={PAPER_SETTINGS}>
                    <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
                        <StatusBar style="light" />
                        {children}
                    </ThemeProvider>
                </PaperProvider>
            </PaletteContext>
        </I18nextProvider>
    );
}

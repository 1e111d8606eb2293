import { brand, palettes, withAlpha, type ColorScheme } from '@rosinbook/shared/theme';
import { DefaultTheme, type Theme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { fonts } from './fonts';

const regular = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } });
const paperFonts: MD3Theme['fonts'] = {
    ...regular,
    labelLarge: { ...regular.labelLarge, fontFamily: fonts.strong, fontSize: 16 },
    titleMedium: { ...regular.titleMedium, fontFamily: fonts.strong },
    bodyMedium: { ...regular.bodyMedium, fontSize: 15 },
};

/** Every colour is named, since any left out would show Paper's lilac. */
export function paperTheme(scheme: ColorScheme): MD3Theme {
    const palette = palettes[scheme];
    const raised = palette.surfaceRaised;
    return {
        ...(scheme === 'dark' ? MD3DarkTheme : MD3LightTheme),
        fonts: paperFonts,
        colors: {
            primary: palette.primary,
            onPrimary: palette.onPrimary,
            primaryContainer: palette.primaryTint,
            onPrimaryContainer: palette.primary,
            secondary: palette.primary,
            onSecondary: palette.onPrimary,
            secondaryContainer: palette.primaryTint,
            onSecondaryContainer: palette.primary,
            tertiary: palette.warning,
            onTertiary: palette.onPrimary,
            tertiaryContainer: palette.warningTint,
            onTertiaryContainer: palette.warning,
            error: palette.out,
            onError: palette.onPrimary,
            errorContainer: palette.outTint,
            onErrorContainer: palette.out,
            background: palette.background,
            onBackground: palette.text,
            surface: palette.surface,
            onSurface: palette.text,
            surfaceVariant: palette.primaryTint,
            onSurfaceVariant: palette.muted,
            surfaceDisabled: withAlpha(palette.text, 0.12),
            onSurfaceDisabled: withAlpha(palette.text, 0.38),
            outline: palette.outline,
            outlineVariant: palette.hairline,
            inverseSurface: scheme === 'dark' ? brand.navyGlow : brand.navy,
            inverseOnSurface: brand.onNavy,
            inversePrimary: brand.accent,
            shadow: brand.black,
            scrim: brand.black,
            backdrop: palette.scrim,
            elevation: {
                level0: 'transparent',
                level1: palette.surface,
                level2: raised,
                level3: raised,
                level4: raised,
                level5: raised,
            },
        },
    };
}

export function navigationTheme(scheme: ColorScheme): Theme {
    const { primary, background, surface, text, hairline, out } = palettes[scheme];
    return {
        ...DefaultTheme,
        dark: scheme === 'dark',
        colors: { primary, background, card: surface, text, border: hairline, notification: out },
    };
}

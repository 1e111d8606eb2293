import { BarlowCondensed_600SemiBold } from '@expo-google-fonts/barlow-condensed/600SemiBold';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Platform } from 'react-native';

const TEXT_FONTS = { Barlow_500Medium, Barlow_600SemiBold, BarlowCondensed_600SemiBold, BarlowCondensed_700Bold };

export const FONT_FILES = { ...TEXT_FONTS, ...MaterialCommunityIcons.font };

// Phones fall back to the system font for CJK by themselves; a browser would pick a serif.
const family = (name: keyof typeof TEXT_FONTS): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** Each weight is a family of its own, so never set `fontWeight`. */
export const fonts = {
    regular: family('Barlow_500Medium'),
    strong: family('Barlow_600SemiBold'),
    condensed: family('BarlowCondensed_600SemiBold'),
    figure: family('BarlowCondensed_700Bold'),
};

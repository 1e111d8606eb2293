import { StyleSheet } from 'react-native';
import { fonts } from './fonts';

export const typography = StyleSheet.create({
    display: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 34 },
    title: { fontFamily: fonts.strong, fontSize: 21, lineHeight: 26 },
    heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
    bodyStrong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: fonts.strong, fontSize: 14, lineHeight: 18 },
    caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 17 },
    small: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16 },
    overline: { fontFamily: fonts.strong, fontSize: 12, lineHeight: 16, letterSpacing: 0.8, textTransform: 'uppercase' },
    figure: { fontFamily: fonts.figure, fontSize: 20, lineHeight: 24, fontVariant: ['tabular-nums'] },
    figureLarge: { fontFamily: fonts.figure, fontSize: 30, lineHeight: 36 },
    score: { fontFamily: fonts.figure, fontSize: 42, lineHeight: 48 },
});

export type TextVariant = keyof typeof typography;

import { brand, type Palette } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { usePalette } from '../../styles/theme';
import { typography, type TextVariant } from '../../styles/typography';

export type ColorName = keyof Palette | keyof typeof brand;

const isBrandColor = (name: ColorName): name is keyof typeof brand => name in brand;

export function useColor(name: ColorName): string {
    const palette = usePalette();
    return isBrandColor(name) ? brand[name] : palette[name];
}

export const MAX_TEXT_SCALE = 1.6;

interface Props extends TextProps {
    variant?: TextVariant;
    color?: ColorName;
    align?: 'center' | 'right';
}

export function AppText({ variant = 'body', color = 'text', align, style, ...props }: Props): ReactElement {
    return (
        <Text
            maxFontSizeMultiplier={MAX_TEXT_SCALE}
            lineBreakStrategyIOS="hangul-word"
            style={[typography[variant], { color: useColor(color), textAlign: align }, style]}
            {...props}
        />
    );
}

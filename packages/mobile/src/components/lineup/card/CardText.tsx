import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { fonts } from '../../../styles/fonts';

interface Props extends TextProps {
    size: number;
    font?: keyof typeof fonts;
    color?: keyof typeof brand;
}

/** Text on an image, which follows neither the theme nor the phone's text size. */
export function CardText({ size, font = 'condensed', color = 'onNavy', style, ...props }: Props): ReactElement {
    const look = {
        fontFamily: fonts[font],
        fontSize: size,
        lineHeight: size * 1.25,
        color: brand[color],
        includeFontPadding: false,
    };
    return <Text allowFontScaling={false} numberOfLines={1} style={[look, style]} {...props} />;
}

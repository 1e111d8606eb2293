import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo, type ReactElement } from 'react';
import { useColor, type ColorName } from './AppText';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface GlyphProps {
    name: string;
    size: number;
    color?: string;
}

/** Hidden from screen readers, which would spell the glyph out. Paper draws its icons with this too. */
export function Glyph({ name, size, color }: GlyphProps): ReactElement {
    return <MaterialCommunityIcons name={name as IconName} size={size} color={color} aria-hidden />;
}

interface IconProps {
    name: IconName;
    size?: number;
    color?: ColorName;
}

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }: IconProps): ReactElement {
    return <Glyph name={name} size={size} color={useColor(color)} />;
});

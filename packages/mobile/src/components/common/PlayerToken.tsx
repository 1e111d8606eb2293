import { brand } from '@rosinbook/shared/theme';
import { tokenColors, type Uniform } from '@rosinbook/shared/uniform';
import { Image } from 'expo-image';
import { memo, type ReactElement } from 'react';
import { Image as PlainImage, StyleSheet, Text, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { fonts } from '../../styles/fonts';
import { Glyph } from './Icon';

interface Props {
    /** The jersey number, or initials. An empty label shows a silhouette. */
    label: string | number;
    /** A name in the photo store. */
    photo?: string;
    uniform: Uniform;
    size?: number;
    /** A white ring, to stand out on grass. */
    onField?: boolean;
    /** Inside an exported card, where expo-image would be captured squashed. */
    forExport?: boolean;
}

/** A player's disc: the photo, or the number in the team's colours. The row or slot around it carries the label. */
export const PlayerToken = memo(function PlayerToken({
    label,
    photo,
    uniform,
    size = 40,
    onField,
    forExport,
}: Props): ReactElement {
    const { photos } = useServices();
    const uri = photo && photos.uri(photo);
    const { fill, text } = tokenColors(uniform);
    const borderWidth = onField ? size * 0.055 : 1;
    const inner = size - 2 * borderWidth;
    const Photo = forExport ? PlainImage : Image;

    return (
        <View
            aria-hidden
            style={[
                styles.disc,
                onField && styles.onField,
                { width: size, height: size, borderRadius: size / 2, borderWidth, backgroundColor: fill },
            ]}
        >
            {label === '' ? (
                <Glyph name="account" size={size * 0.64} color={text} />
            ) : (
                <Text
                    allowFontScaling={false}
                    selectable={false}
                    style={[styles.label, { color: text, fontSize: size * 0.5, lineHeight: size * 0.64, marginTop: -size * 0.03 }]}
                >
                    {label}
                </Text>
            )}
            {uri ? (
                <Photo
                    source={{ uri }}
                    alt=""
                    style={{ position: 'absolute', width: inner, height: inner, borderRadius: inner / 2 }}
                />
            ) : null}
        </View>
    );
});

const styles = StyleSheet.create({
    disc: { alignItems: 'center', justifyContent: 'center', borderColor: brand.tokenEdge, pointerEvents: 'none' },
    onField: { borderColor: brand.white },
    label: { fontFamily: fonts.figure, includeFontPadding: false },
});

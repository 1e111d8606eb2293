import { brand } from '@rosinbook/shared/theme';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardCanvas, ImageFormat } from './imageFormats';

interface Props {
    format: ImageFormat;
    width: number;
    renderCard: (canvas: CardCanvas) => ReactNode;
    ref?: Ref<View>;
}

/** Lays a card out at any width, so that a preview and the captured image are the same drawing. */
export function CardFrame({ format, width, renderCard, ref }: Props): ReactElement {
    const px = (pixels: number): number => (pixels * width) / format.width;
    return (
        <View ref={ref} aria-hidden collapsable={false} style={[styles.frame, { width, height: px(format.height) }]}>
            {renderCard({ format, px })}
        </View>
    );
}

const styles = StyleSheet.create({ frame: { backgroundColor: brand.white, overflow: 'hidden', pointerEvents: 'none' } });

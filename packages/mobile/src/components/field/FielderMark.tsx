import { FIELDER_MARK, type Point } from '@rosinbook/shared/field';
import type { Position } from '@rosinbook/shared/roster';
import { brand, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, Text, View, type ViewStyle } from 'react-native';
import { fonts } from '../../styles/fonts';
import { fitText } from './fitText';

const { diameter, labelTop, labelHeight, labelWidth } = FIELDER_MARK;

// In field units.
const MARK_WIDTH = 15;
const TEXT_SIZE = 3.5;
const LABEL_PADDING = 1.1;
const LABEL_GAP = 0.7;

const SMALLEST_ON_SCREEN = 10;

/** What can be touched. The label may stick out of it. */
export const markWidth = (scale: number): number => Math.max(TOUCH_TARGET, MARK_WIDTH * scale);

/** The box of a mark whose disc is centred on a pixel. */
export function markBox(scale: number, { x, y }: Point = { x: 0, y: 0 }): ViewStyle {
    return {
        position: 'absolute',
        left: x - markWidth(scale) / 2,
        top: y - (diameter / 2) * scale,
        width: markWidth(scale),
        height: Math.max(TOUCH_TARGET, (diameter / 2 + labelTop + labelHeight) * scale),
    };
}

interface Props extends PropsWithChildren {
    position: Position;
    name?: string;
    /** Pixels to a field unit. */
    scale: number;
    smallestText?: number;
}

/** A disc, given as its child, over a label with the position and name. */
export function FielderMark({ position, name, scale, smallestText = SMALLEST_ON_SCREEN, children }: Props): ReactElement {
    const lineHeight = labelHeight * scale;
    const fontSize = Math.max(smallestText, TEXT_SIZE * scale);
    // A position's two letters are about one em wide.
    const nameWidth = (labelWidth - 2 * LABEL_PADDING - LABEL_GAP) * scale - fontSize;
    return (
        <View aria-hidden style={styles.mark}>
            <View testID="fielder-disc">{children}</View>
            <View style={[styles.lane, { top: (diameter / 2 + labelTop) * scale, width: labelWidth * scale }]}>
                <View
                    testID="fielder-label"
                    style={[
                        styles.label,
                        {
                            height: lineHeight,
                            gap: LABEL_GAP * scale,
                            paddingHorizontal: LABEL_PADDING * scale,
                            borderRadius: 1.3 * scale,
                        },
                    ]}
                >
                    <Text allowFontScaling={false} style={[styles.position, { fontSize, lineHeight }]}>
                        {position}
                    </Text>
                    {name !== undefined && (
                        <Text
                            allowFontScaling={false}
                            numberOfLines={1}
                            style={[styles.name, { fontSize: fitText(name, nameWidth, smallestText, fontSize), lineHeight }]}
                        >
                            {name}
                        </Text>
                    )}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
    lane: { position: 'absolute', alignItems: 'center' },
    label: { maxWidth: '100%', flexDirection: 'row', backgroundColor: brand.navy },
    position: { fontFamily: fonts.figure, color: brand.accent, includeFontPadding: false },
    name: { flexShrink: 1, fontFamily: fonts.condensed, color: brand.onNavy, includeFontPadding: false },
});

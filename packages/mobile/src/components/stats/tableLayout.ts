import { isCjkName } from '@rosinbook/shared/roster';
import type { StatColumn } from '@rosinbook/shared/stats';
import { space, TOUCH_TARGET, withAlpha } from '@rosinbook/shared/theme';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Platform, useWindowDimensions, type ViewStyle } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { typography } from '../../styles/typography';
import { MAX_TEXT_SCALE } from '../common';
import type { StatRow } from './StatTableRow';

/** Shared by the header and every row of one table. */
export interface TableLayout<Line> {
    columns: (StatColumn<Line> & { label: string; width: number })[];
    nameWidth: number;
    /** Compact columns may be narrower than a touch target. */
    isCompact: boolean;
    scrollX: Animated.Value;
    /** The style that holds the first cell of a row still while the table scrolls. */
    pin: Animated.WithAnimatedObject<ViewStyle>;
}

const LATIN_CHARACTER_WIDTH = 8;
const CJK_CHARACTER_WIDTH = 13;
const NAME_WIDTH = { min: 84, max: 200, windowFraction: 0.34 };
const COMPACT_ROW_HEIGHT = 38;
// React Native's types omit the browser's `sticky`.
const STICKY_STYLE = { position: 'sticky' as ViewStyle['position'], left: 0 };

/** Rows are laid out independently, so column widths are estimated from text lengths instead of measured. */
function estimateMaxWidth(texts: readonly string[]): number {
    return Math.max(0, ...texts.map((text) => text.length * (isCjkName(text) ? CJK_CHARACTER_WIDTH : LATIN_CHARACTER_WIDTH)));
}

export function useTableLayout<Line>(
    columns: readonly StatColumn<Line>[],
    rows: readonly StatRow<Line>[],
    { isCompact }: { isCompact: boolean }
): TableLayout<Line> {
    const { t } = useTranslation();
    const window = useWindowDimensions();
    const [scrollX] = useState(() => new Animated.Value(0));
    const fontScale = Math.min(window.fontScale, MAX_TEXT_SCALE);

    const getColumnWidth = ({ head, text }: StatColumn<Line>): number => {
        const textWidth = estimateMaxWidth([head(t), ...rows.map(({ line }) => text(line))]) * fontScale;
        return isCompact ? Math.max(space.xl, textWidth + space.sm) : Math.max(TOUCH_TARGET, textWidth + space.lg);
    };
    const fullNameWidth = estimateMaxWidth(rows.map(({ name, detail = '' }) => name + detail)) * fontScale + space.xl;

    return {
        columns: columns.map((column) => ({ ...column, label: column.head(t), width: getColumnWidth(column) })),
        nameWidth: Math.max(NAME_WIDTH.min, Math.min(fullNameWidth, NAME_WIDTH.max, window.width * NAME_WIDTH.windowFraction)),
        isCompact,
        scrollX,
        pin: Platform.OS === 'web' ? STICKY_STYLE : { transform: [{ translateX: scrollX }] },
    };
}

export const useTableStyles = makeStyles((palette) => ({
    row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.hairline },
    name: { zIndex: 1, backgroundColor: palette.surface, borderRightWidth: 1, borderRightColor: palette.hairline },
    nameContent: {
        flexGrow: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingLeft: space.md,
        paddingRight: space.xs,
    },
    tappable: { minHeight: TOUCH_TARGET },
    indented: { paddingLeft: space.xl },
    shrinking: { flexShrink: 1 },
    // A cell is a single Text, centred by padding: a wrapper View would double the element count of the table.
    cell: {
        flexGrow: 1,
        paddingVertical: (TOUCH_TARGET - typography.body.lineHeight) / 2,
        paddingRight: space.md,
        textAlign: 'right',
        fontVariant: ['tabular-nums'],
    },
    compactCell: { paddingVertical: (COMPACT_ROW_HEIGHT - typography.body.lineHeight) / 2, paddingRight: 6 },
    sorted: { backgroundColor: withAlpha(palette.primaryTint, 0.5) },
    shaded: { backgroundColor: palette.background },
}));

import { isCjkName } from '@rosinbook/shared/roster';
import type { StatColumn } from '@rosinbook/shared/stats';
import { space, TOUCH_TARGET, withAlpha } from '@rosinbook/shared/theme';
import { makeStyles } from '../../styles/theme';
import type { PinStyle } from './useSidewaysScroll';

/** What the head and every row of one table share. */
export interface TableLayout<Line> {
    columns: (StatColumn<Line> & { width: number })[];
    nameWidth: number;
    pin: PinStyle;
    /** Absent in a table that cannot be sorted, whose columns stand closer. */
    sortedKey?: string;
}

const LETTER_WIDTH = 8;
const CJK_WIDTH = 13;

/** Rows are laid out one by one, so a column's width is reckoned from its longest text. */
export function widthOfLongest(texts: readonly string[]): number {
    return Math.max(0, ...texts.map((text) => text.length * (isCjkName(text) ? CJK_WIDTH : LETTER_WIDTH)));
}

export const useTableStyles = makeStyles((palette) => ({
    row: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.hairline },
    name: { zIndex: 1, backgroundColor: palette.surface, borderRightWidth: 1, borderRightColor: palette.hairline },
    nameContent: {
        flexGrow: 1,
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        paddingLeft: space.md,
        paddingRight: space.xs,
    },
    tappable: { minHeight: TOUCH_TARGET },
    indented: { paddingLeft: space.xl },
    shrinking: { flexShrink: 1 },
    cell: { flexGrow: 1, justifyContent: 'center', alignItems: 'flex-end', paddingRight: space.md },
    tight: { paddingRight: space.sm },
    figure: { fontVariant: ['tabular-nums'] },
    sorted: { backgroundColor: withAlpha(palette.primaryTint, 0.5) },
    shaded: { backgroundColor: palette.background },
}));

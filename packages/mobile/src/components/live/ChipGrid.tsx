import { TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { twoLineEms } from '../../styles/textWidth';
import { PANEL_EDGE, type LiveLayout } from './liveLayout';
import { CHIP_FONT_SIZE, CHIP_TEXT_SCALE, PanelChip, type ChipSpec } from './PanelChip';
import { useResettingState } from './useResettingState';

const CHIP_PADDING = 16;
const FEWEST_COLUMNS = 3;

function chipsAcross(chips: readonly ChipSpec[], width: number): number {
    const fontSize = CHIP_FONT_SIZE * Math.min(PixelRatio.getFontScale(), CHIP_TEXT_SCALE);
    const widest = Math.max(
        ...chips.map(({ label, onPress }) => twoLineEms(label) * fontSize + (onPress ? CHIP_PADDING : 0)),
        TOUCH_TARGET
    );
    return Math.max(1, Math.floor((width - 2 * PANEL_EDGE) / widest));
}

/** The rows that it takes to show every chip at once. */
export const rowsToShow = (chips: readonly ChipSpec[], { width }: LiveLayout): number =>
    Math.ceil(chips.length / chipsAcross(chips, width));

interface Props {
    label: string;
    chips: readonly ChipSpec[];
    rows: number;
    layout: LiveLayout;
    /** A change returns to the first page. Unlike `key`, it keeps the chips mounted. */
    resetKey: number;
}

/** Chips in a fixed number of rows. When they do not all fit, the last one turns to the rest. */
export function ChipGrid({ label, chips, rows, layout, resetKey }: Props): ReactElement {
    const { t } = useTranslation();
    const [pageIndex = 0, setPageIndex] = useResettingState<number>(resetKey);
    const paged = rowsToShow(chips, layout) > rows;
    const most = chipsAcross(chips, layout.width);
    const columns = paged ? most : Math.min(most, Math.max(FEWEST_COLUMNS, Math.ceil(chips.length / rows)));
    const lastColumns = paged ? chipsAcross(chips, layout.width - TOUCH_TARGET) : columns;
    const perPage = (rows - 1) * columns + lastColumns;
    const first = (pageIndex % Math.ceil(chips.length / perPage)) * perPage;
    const page = chips.slice(first, first + perPage);
    const more: ChipSpec = {
        id: 'more-choices',
        label: t('live.panel.moreChoices'),
        icon: 'chevron-double-right',
        role: 'button',
        onPress: () => setPageIndex((index = 0) => index + 1),
    };

    return (
        <View role="group" aria-label={label}>
            {Array.from({ length: rows }, (_, row) => {
                const isLast = row === rows - 1;
                const width = `${100 / (isLast ? lastColumns : columns)}%` as const;
                return (
                    <View key={row} style={[styles.row, { height: layout.rowHeight }]}>
                        <View style={styles.chips}>
                            {page.slice(row * columns, (row + 1) * columns).map((chip, column) => (
                                <PanelChip key={column} chip={chip} width={width} />
                            ))}
                        </View>
                        {paged && isLast && <PanelChip chip={more} width={TOUCH_TARGET} />}
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row' },
    chips: { flex: 1, flexDirection: 'row' },
});

import type { StatColumn } from '@rosinbook/shared/stats';
import { space, withAlpha } from '@rosinbook/shared/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, Card, IconButton } from '../common';
import { GlossarySheet } from './GlossarySheet';
import { SortableHead, StaticHead } from './StatTableHead';
import { StatTableRow, type StatRow } from './StatTableRow';
import { useTableLayout, type TableLayout } from './tableLayout';
import { useHorizontalScroll } from './useHorizontalScroll';
import { useTableSort } from './useTableSort';

const HEADER_REPEAT_INTERVAL = 15;
const MIN_ROWS_AFTER_HEADER = 4;

interface ScrollerProps<Line> extends PropsWithChildren {
    layout: TableLayout<Line>;
    /** Rendered above the table, followed by the paging button. */
    caption?: ReactNode;
}

/** Owns the scroll state, so that measuring and scrolling do not re-render the rows in `children`. */
function TableScroller<Line>({ layout, caption, children }: ScrollerProps<Line>): ReactElement {
    const { t } = useTranslation();
    const { shadow } = usePalette();
    const { scrollProps, isOverflowing, isAtEnd, scrollToNextPage } = useHorizontalScroll(layout);

    return (
        <View>
            {caption ? (
                <View style={styles.caption}>
                    {caption}
                    {isOverflowing && (
                        <IconButton
                            icon={isAtEnd ? 'page-first' : 'chevron-right'}
                            label={t(isAtEnd ? 'stats.firstColumns' : 'stats.moreColumns')}
                            onPress={scrollToNextPage}
                        />
                    )}
                </View>
            ) : null}
            <View>
                <Animated.ScrollView
                    horizontal
                    bounces={false}
                    overScrollMode="never"
                    persistentScrollbar
                    {...scrollProps}
                    style={!caption && styles.withoutCaption}
                    contentContainerStyle={styles.grow}
                >
                    {children}
                </Animated.ScrollView>
                {isOverflowing && !isAtEnd && (
                    <LinearGradient colors={[withAlpha(shadow, 0), shadow]} start={[0, 0]} end={[1, 0]} style={styles.edge} />
                )}
            </View>
        </View>
    );
}

interface Props<Line> {
    /** The accessible name of the table. */
    label: string;
    nameHead?: string;
    columns: readonly StatColumn<Line>[];
    rows: readonly StatRow<Line>[];
    total?: Line;
    sortable?: boolean;
}

/** A table that scrolls horizontally under a pinned name column. */
export function StatTable<Line>({ label, nameHead, columns, rows, total, sortable }: Props<Line>): ReactElement {
    const { t } = useTranslation();
    const [isGlossaryOpen, setGlossaryOpen] = useState(false);
    const totalRow = total && { key: 'total', name: t('baseball.totals'), line: total };
    const layout = useTableLayout(columns, totalRow ? [...rows, totalRow] : rows, { isCompact: !sortable });
    const sort = useTableSort(columns, rows);
    const sortedKey = sortable ? sort.columnKey : undefined;
    const sortedColumn = columns.find(({ key }) => key === sortedKey);

    const openGlossary = (): void => setGlossaryOpen(true);
    const headProps = { nameHead: nameHead ?? t('baseball.player'), layout };
    const head = sortable ? <SortableHead {...headProps} sort={sort} /> : <StaticHead {...headProps} onExplain={openGlossary} />;
    const isHeaderRepeated = (rowIndex: number): boolean =>
        rowIndex > 0 && rowIndex % HEADER_REPEAT_INTERVAL === 0 && rows.length - rowIndex >= MIN_ROWS_AFTER_HEADER;

    const caption = sortable && (
        <>
            <AppText variant="caption" color="muted" aria-live="polite" style={styles.meaning}>
                {sortedColumn && <AppText variant="label" color="primary">{`${sortedColumn.head(t)}  `}</AppText>}
                {sortedColumn ? sortedColumn.meaning(t) : t('stats.sortedByName')}
            </AppText>
            <IconButton icon="help-circle-outline" label={t('stats.glossary')} onPress={openGlossary} />
        </>
    );

    return (
        <>
            <Card rows>
                <TableScroller layout={layout} caption={caption}>
                    <View role="table" aria-label={label} style={styles.grow}>
                        {head}
                        {(sortable ? sort.rows : rows).map((row, index) => (
                            <Fragment key={row.key}>
                                {isHeaderRepeated(index) && head}
                                <StatTableRow row={row} layout={layout} sortedKey={sortedKey} />
                            </Fragment>
                        ))}
                        {totalRow ? <StatTableRow isTotal row={totalRow} layout={layout} sortedKey={sortedKey} /> : null}
                    </View>
                </TableScroller>
            </Card>
            {isGlossaryOpen && <GlossarySheet columns={columns} onClose={() => setGlossaryOpen(false)} />}
        </>
    );
}

const styles = StyleSheet.create({
    caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
    meaning: { flex: 1, paddingVertical: space.xs },
    // Hides the top border of the header row, which would double the border of the card.
    withoutCaption: { marginTop: -1 },
    edge: { position: 'absolute', top: 0, bottom: 0, right: 0, width: space.md, opacity: 0.6, pointerEvents: 'none' },
    grow: { flexGrow: 1 },
});

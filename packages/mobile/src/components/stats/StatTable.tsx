import { bestFirst, sortRows, type SortDirection, type StatColumn } from '@rosinbook/shared/stats';
import { space, TOUCH_TARGET, withAlpha } from '@rosinbook/shared/theme';
import { LinearGradient } from 'expo-linear-gradient';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../styles/theme';
import { AppText, Card, IconButton, MAX_TEXT_SCALE } from '../common';
import { GlossarySheet } from './GlossarySheet';
import { StatTableHead } from './StatTableHead';
import { StatTableRow, type StatRow } from './StatTableRow';
import { widthOfLongest, type TableLayout } from './tableLayout';
import { useSidewaysScroll } from './useSidewaysScroll';

const ROWS_BETWEEN_HEADS = 15;
const NAME_WIDTH = { min: 84, max: 200, shareOfWindow: 0.34 };

interface Props<Line> {
    /** Names the table for a screen reader. */
    label: string;
    nameHead?: string;
    columns: readonly StatColumn<Line>[];
    rows: readonly StatRow<Line>[];
    total?: Line;
    /** Opens with the best of the first column on top. */
    sortable?: boolean;
}

/** A card of figures that scroll sideways past the names. */
export function StatTable<Line>({ label, nameHead, columns, rows, total, sortable }: Props<Line>): ReactElement {
    const { t } = useTranslation();
    const window = useWindowDimensions();
    const { shadow } = usePalette();
    const { pin, scrollProps, overflows, atEnd, turnPage } = useSidewaysScroll();
    const [chosen, setChosen] = useState<{ key: string; direction: SortDirection }>();
    const [isExplaining, setExplaining] = useState(false);
    const sorted = sortable ? (columns.find(({ key }) => key === chosen?.key) ?? columns[0]) : undefined;
    const direction = chosen?.direction ?? bestFirst(sorted ?? {});

    const scale = Math.min(window.fontScale, MAX_TEXT_SCALE);
    const lines = [...rows.map(({ line }) => line), ...(total ? [total] : [])];
    const names = widthOfLongest(rows.map(({ name, detail = '' }) => name + detail)) * scale + space.xl;
    const layout: TableLayout<Line> = {
        columns: columns.map((column) => {
            const longest = widthOfLongest([column.head(t), ...lines.map(column.text)]) * scale;
            return {
                ...column,
                width: sortable ? Math.max(TOUCH_TARGET, longest + space.lg) : Math.max(space.xl, longest + space.sm),
            };
        }),
        nameWidth: Math.max(NAME_WIDTH.min, Math.min(names, NAME_WIDTH.max, window.width * NAME_WIDTH.shareOfWindow)),
        pin,
        sortedKey: sorted?.key,
    };

    const sortBy = (column: StatColumn<Line>): void => {
        const reversed = direction === 'ascending' ? 'descending' : 'ascending';
        setChosen({ key: column.key, direction: column.key === sorted?.key ? reversed : bestFirst(column) });
    };
    const explain = (): void => setExplaining(true);
    const head = (
        <StatTableHead
            nameHead={nameHead ?? t('baseball.player')}
            layout={layout}
            direction={direction}
            onSort={sortable ? sortBy : undefined}
            onExplain={explain}
        />
    );
    const repeatsHead = (index: number): boolean => index > 0 && index % ROWS_BETWEEN_HEADS === 0 && rows.length - index > 3;

    return (
        <Card rows>
            <View>
                {sorted && (
                    <View style={styles.caption}>
                        <AppText variant="caption" color="muted" aria-live="polite" style={styles.meaning}>
                            <AppText variant="label" color="primary">
                                {sorted.head(t)}
                            </AppText>
                            {`  ${sorted.meaning(t)}`}
                        </AppText>
                        <IconButton icon="help-circle-outline" label={t('stats.glossary')} onPress={explain} />
                        {overflows && (
                            <IconButton
                                icon={atEnd ? 'page-first' : 'chevron-right'}
                                label={t(atEnd ? 'stats.firstColumns' : 'stats.moreColumns')}
                                onPress={() => turnPage(layout.nameWidth, layout.columns)}
                            />
                        )}
                    </View>
                )}
                <View>
                    <Animated.ScrollView
                        horizontal
                        bounces={false}
                        overScrollMode="never"
                        persistentScrollbar
                        {...scrollProps}
                        style={!sorted && styles.flush}
                        contentContainerStyle={styles.grow}
                    >
                        <View role="table" aria-label={label} style={styles.grow}>
                            {head}
                            {(sorted ? sortRows(rows, sorted, direction) : rows).map((row, index) => (
                                <Fragment key={row.key}>
                                    {repeatsHead(index) && head}
                                    <StatTableRow row={row} layout={layout} />
                                </Fragment>
                            ))}
                            {total && (
                                <StatTableRow
                                    isTotal
                                    row={{ key: 'total', name: t('baseball.totals'), line: total }}
                                    layout={layout}
                                />
                            )}
                        </View>
                    </Animated.ScrollView>
                    {overflows && !atEnd && (
                        <LinearGradient colors={[withAlpha(shadow, 0), shadow]} start={[0, 0]} end={[1, 0]} style={styles.edge} />
                    )}
                </View>
                {isExplaining && <GlossarySheet columns={columns} onClose={() => setExplaining(false)} />}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    caption: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
    meaning: { flex: 1, paddingVertical: space.xs },
    // The head's own line would double the card's edge.
    flush: { marginTop: -1 },
    edge: { position: 'absolute', top: 0, bottom: 0, right: 0, width: space.md, opacity: 0.6, pointerEvents: 'none' },
    grow: { flexGrow: 1 },
});

import type { SortDirection, StatColumn } from '@rosinbook/shared/stats';
import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable } from '../common';
import { useTableStyles, type TableLayout } from './tableLayout';

interface Props<Line> {
    nameHead: string;
    layout: TableLayout<Line>;
    direction?: SortDirection;
    onSort?: (column: StatColumn<Line>) => void;
    /** What the first head opens in a table that cannot be sorted. */
    onExplain: () => void;
}

export function StatTableHead<Line>({ nameHead, layout, direction, onSort, onExplain }: Props<Line>): ReactElement {
    const { t } = useTranslation();
    const table = useTableStyles();
    const name = (
        <AppText variant="small" color="muted" numberOfLines={2} style={table.shrinking}>
            {nameHead}
        </AppText>
    );
    return (
        <View role="row" style={table.row}>
            <Animated.View role="columnheader" style={[table.name, { width: layout.nameWidth }, layout.pin]}>
                {onSort ? (
                    <View style={table.nameContent}>{name}</View>
                ) : (
                    <Touchable
                        aria-label={`${nameHead}: ${t('stats.glossary')}`}
                        onPress={() => onExplain()}
                        style={[table.nameContent, table.tappable]}
                    >
                        {name}
                        <Icon name="help-circle-outline" size={16} color="muted" />
                    </Touchable>
                )}
            </Animated.View>
            {layout.columns.map((column) => {
                if (!onSort) {
                    return (
                        <View key={column.key} role="columnheader" style={[table.cell, table.tight, { width: column.width }]}>
                            <AppText variant="small" color="muted" numberOfLines={1}>
                                {column.head(t)}
                            </AppText>
                        </View>
                    );
                }
                const isSorted = column.key === layout.sortedKey;
                return (
                    <View
                        key={column.key}
                        role="columnheader"
                        aria-sort={isSorted ? direction : undefined}
                        style={[styles.head, isSorted && table.sorted, { width: column.width }]}
                    >
                        <Touchable accessibilityHint={column.meaning(t)} onPress={() => onSort(column)} style={styles.button}>
                            <AppText variant="small" color={isSorted ? 'primary' : 'muted'} numberOfLines={1}>
                                {column.head(t)}
                            </AppText>
                            <View style={styles.arrow}>
                                {isSorted && (
                                    <Icon
                                        name={direction === 'ascending' ? 'arrow-up' : 'arrow-down'}
                                        size={space.md}
                                        color="primary"
                                    />
                                )}
                            </View>
                        </Touchable>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    head: { flexGrow: 1 },
    button: { flexGrow: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    arrow: { width: space.md },
});

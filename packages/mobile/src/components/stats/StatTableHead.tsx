import { space, TOUCH_TARGET } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText, Icon, Touchable } from '../common';
import { useTableStyles, type TableLayout } from './tableLayout';
import { NAME_COLUMN_KEY, type TableSort } from './useTableSort';

interface HeadProps<Line> {
    nameHead: string;
    layout: TableLayout<Line>;
}

/** The header row of a table with a fixed row order. Its first cell opens the glossary. */
export function StaticHead<Line>({ nameHead, layout, onExplain }: HeadProps<Line> & { onExplain: () => void }): ReactElement {
    const { t } = useTranslation();
    const table = useTableStyles();
    return (
        <View role="row" style={table.row}>
            <Animated.View role="columnheader" style={[table.name, { width: layout.nameWidth }, layout.pin]}>
                <Touchable
                    aria-label={`${nameHead}: ${t('stats.glossary')}`}
                    onPress={() => onExplain()}
                    style={[table.nameContent, table.tappable]}
                >
                    <AppText variant="small" color="muted" numberOfLines={2} style={table.shrinking}>
                        {nameHead}
                    </AppText>
                    <Icon name="help-circle-outline" size={16} color="muted" />
                </Touchable>
            </Animated.View>
            {layout.columns.map(({ key, label, width }) => (
                <AppText
                    key={key}
                    role="columnheader"
                    variant="small"
                    color="muted"
                    numberOfLines={1}
                    style={[table.cell, table.compactCell, styles.staticCell, { width }]}
                >
                    {label}
                </AppText>
            ))}
        </View>
    );
}

interface SortButtonProps<Line> {
    columnKey: string;
    label: string;
    hint?: string;
    sort: TableSort<Line>;
    style: StyleProp<ViewStyle>;
}

function SortButton<Line>({ columnKey, label, hint, sort, style }: SortButtonProps<Line>): ReactElement {
    const isSorted = columnKey === sort.columnKey;
    return (
        <Touchable aria-label={label} accessibilityHint={hint} onPress={() => sort.toggleColumn(columnKey)} style={style}>
            <AppText variant="small" color={isSorted ? 'primary' : 'muted'} numberOfLines={1}>
                {label}
            </AppText>
            <View style={styles.arrow}>
                {isSorted && (
                    <Icon name={sort.direction === 'ascending' ? 'arrow-up' : 'arrow-down'} size={space.md} color="primary" />
                )}
            </View>
        </Touchable>
    );
}

export function SortableHead<Line>({ nameHead, layout, sort }: HeadProps<Line> & { sort: TableSort<Line> }): ReactElement {
    const { t } = useTranslation();
    const table = useTableStyles();
    return (
        <View role="row" style={table.row}>
            <Animated.View
                role="columnheader"
                aria-sort={sort.columnKey === NAME_COLUMN_KEY ? sort.direction : undefined}
                style={[table.name, { width: layout.nameWidth }, layout.pin]}
            >
                <SortButton columnKey={NAME_COLUMN_KEY} label={nameHead} sort={sort} style={[table.nameContent, table.tappable]} />
            </Animated.View>
            {layout.columns.map(({ key, label, meaning, width }) => (
                <View
                    key={key}
                    role="columnheader"
                    aria-sort={key === sort.columnKey ? sort.direction : undefined}
                    style={[styles.sortableCell, key === sort.columnKey && table.sorted, { width }]}
                >
                    <SortButton columnKey={key} label={label} hint={meaning(t)} sort={sort} style={styles.button} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    staticCell: { alignSelf: 'center' },
    sortableCell: { flexGrow: 1 },
    button: { flexGrow: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
    arrow: { width: space.md },
});

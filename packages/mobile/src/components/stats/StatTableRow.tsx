import { memo, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { AppText, Touchable } from '../common';
import { useTableStyles, type TableLayout } from './tableLayout';

export interface StatRow<Line> {
    key: string;
    name: string;
    /** Follows the name, muted: a position. */
    detail?: string;
    /** A substitute, under the player replaced. */
    indented?: boolean;
    line: Line;
    onPress?: () => void;
}

interface CellProps {
    columnLabel: string;
    text: string;
    width: number;
    isCompact: boolean;
    isSorted: boolean;
    isTotal?: boolean;
}

// Memoised, so that a change of sort column re-renders two cells per row.
const StatCell = memo(function StatCell({ columnLabel, text, width, isCompact, isSorted, isTotal }: CellProps): ReactElement {
    const styles = useTableStyles();
    return (
        <AppText
            role="cell"
            variant={isTotal || isSorted ? 'bodyStrong' : 'body'}
            // Native screen readers have no table semantics, so each cell names its column.
            aria-label={Platform.OS === 'web' ? undefined : `${columnLabel} ${text}`}
            style={[styles.cell, isCompact && styles.compactCell, isSorted && styles.sorted, { width }]}
        >
            {text}
        </AppText>
    );
});

interface Props<Line> {
    row: StatRow<Line>;
    layout: TableLayout<Line>;
    sortedKey?: string;
    isTotal?: boolean;
}

export function StatTableRow<Line>({ row, layout, sortedKey, isTotal }: Props<Line>): ReactElement {
    const styles = useTableStyles();
    const { name, detail, indented, line, onPress } = row;
    const nameStyle = [styles.nameContent, indented && styles.indented];
    const nameTexts = (
        <>
            <AppText variant="bodyStrong" numberOfLines={detail ? 1 : 2} style={styles.shrinking}>
                {name}
            </AppText>
            {detail ? (
                <AppText variant="caption" color="muted" numberOfLines={1} style={styles.shrinking}>
                    {detail}
                </AppText>
            ) : null}
        </>
    );

    return (
        <View role="row" style={[styles.row, isTotal && styles.shaded]}>
            <Animated.View
                role="rowheader"
                style={[styles.name, isTotal && styles.shaded, { width: layout.nameWidth }, layout.pin]}
            >
                {onPress ? (
                    <Touchable onPress={() => onPress()} style={[nameStyle, styles.tappable]}>
                        {nameTexts}
                    </Touchable>
                ) : (
                    <View style={nameStyle}>{nameTexts}</View>
                )}
            </Animated.View>
            {layout.columns.map(({ key, width, label, text }) => (
                <StatCell
                    key={key}
                    columnLabel={label}
                    text={text(line)}
                    width={width}
                    isCompact={layout.isCompact}
                    isSorted={key === sortedKey}
                    isTotal={isTotal}
                />
            ))}
        </View>
    );
}

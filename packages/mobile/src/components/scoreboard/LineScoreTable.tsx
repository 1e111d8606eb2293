import type { LineCell, LineScore, Side } from '@rosinbook/shared/game';
import { shortTeamNames, type TeamNames } from '@rosinbook/shared/scoreboard';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { fonts } from '../../styles/fonts';

type TableSize = 'compact' | 'regular' | 'large';

const TOTALS = ['r', 'h', 'e'] as const;
const TEXT = { maxFontSizeMultiplier: 1.1, numberOfLines: 1 };

interface Props {
    /** From `lineScore(game)` or `summaryLineScore(summary)`. */
    score: LineScore;
    names: TeamNames;
    size?: TableSize;
}

/** `score` is rebuilt for every journal entry, though few entries change it. The props are a few dozen plain values. */
const arePropsEqual = (previous: Props, next: Props): boolean => JSON.stringify(previous) === JSON.stringify(next);

/** Runs by inning, for a navy ground. Extra innings scroll between the names and R H E, which stay put. */
export const LineScoreTable = memo(function LineScoreTable({
    score: { rows, current },
    names,
    size = 'regular',
}: Props): ReactElement {
    const { t } = useTranslation();
    const innings = useRef<ScrollView>(null);
    const [away, home] = rows;
    const short = shortTeamNames(names);
    const sized = SIZES[size];

    return (
        <View role="group" aria-label={t('live.lineScore.title')} style={styles.table}>
            <View aria-hidden style={[styles.names, sized.names]}>
                {rows.map(({ side }) => (
                    <Text key={side} {...TEXT} style={[styles.name, sized.cell]}>
                        {short[side]}
                    </Text>
                ))}
            </View>
            <ScrollView
                ref={innings}
                horizontal
                tabIndex={0}
                bounces={false}
                showsHorizontalScrollIndicator={false}
                onContentSizeChange={() => innings.current?.scrollToEnd({ animated: false })}
                contentContainerStyle={styles.innings}
            >
                {away.cells.map((top, index) => (
                    <InningColumn
                        key={index}
                        inning={index + 1}
                        top={top}
                        bottom={home.cells[index] ?? null}
                        awayName={names[away.side]}
                        homeName={names[home.side]}
                        playing={current?.inning === index + 1 ? Number(current.side === home.side) : undefined}
                        size={size}
                    />
                ))}
            </ScrollView>
            <View style={styles.totals}>
                <TotalsHead size={size} />
                {rows.map(({ side, runs, hits, errors }) => (
                    <TotalsRow key={side} side={side} name={names[side]} runs={runs} hits={hits} errors={errors} size={size} />
                ))}
            </View>
        </View>
    );
}, arePropsEqual);

interface ColumnProps {
    inning: number;
    top: LineCell;
    bottom: LineCell;
    awayName: string;
    homeName: string;
    /** The row of the half being played. */
    playing?: number;
    size: TableSize;
}

const InningColumn = memo(function InningColumn({ inning, top, bottom, awayName, homeName, playing, size }: ColumnProps) {
    const { t } = useTranslation();
    const sized = SIZES[size];
    const label = t('live.lineScore.inning', { inning, awayName, homeName, top: top ?? '–', bottom: bottom ?? '–' });
    return (
        <View accessible role="img" aria-label={label} style={[styles.column, sized.column]}>
            <Text {...TEXT} style={[styles.head, sized.head]}>
                {inning}
            </Text>
            {[top, bottom].map((cell, row) => (
                <View key={row} style={row === playing && styles.playing}>
                    <Text
                        {...TEXT}
                        testID={row === 0 ? 'line-away' : 'line-home'}
                        style={[styles.figure, sized.cell, row === playing && styles.playingFigure]}
                    >
                        {cell ?? ' '}
                    </Text>
                </View>
            ))}
        </View>
    );
});

const TotalsHead = memo(function TotalsHead({ size }: { size: TableSize }) {
    const { t } = useTranslation();
    return (
        <View aria-hidden style={styles.row}>
            {TOTALS.map((total) => (
                <Text key={total} {...TEXT} style={[styles.head, SIZES[size].head, SIZES[size].total]}>
                    {t(`baseball.lineScore.${total}`)}
                </Text>
            ))}
        </View>
    );
});

interface TotalsProps {
    side: Side;
    name: string;
    runs: number;
    hits: number;
    errors: number;
    size: TableSize;
}

const TotalsRow = memo(function TotalsRow({ side, name, runs, hits, errors, size }: TotalsProps) {
    const { t } = useTranslation();
    return (
        <View accessible role="img" aria-label={t('live.lineScore.totals', { name, runs, hits, errors })} style={styles.row}>
            {[runs, hits, errors].map((total, column) => (
                <Text key={column} {...TEXT} testID={`totals-${side}`} style={[styles.figure, SIZES[size].cell, SIZES[size].total]}>
                    {total}
                </Text>
            ))}
        </View>
    );
});

const SIZES = {
    compact: StyleSheet.create({
        names: { width: '21%' },
        column: { minWidth: 18 },
        head: { fontSize: 12, lineHeight: 14 },
        cell: { fontSize: 16, lineHeight: 20 },
        total: { width: 22 },
    }),
    regular: StyleSheet.create({
        names: { width: '21%' },
        column: { minWidth: 17 },
        head: { fontSize: 12, lineHeight: 18 },
        cell: { fontSize: 17, lineHeight: 23 },
        total: { width: 24 },
    }),
    large: StyleSheet.create({
        names: { width: '21%' },
        column: { minWidth: 20 },
        head: { fontSize: 14, lineHeight: 22 },
        cell: { fontSize: 20, lineHeight: 28 },
        total: { width: 28 },
    }),
};

const styles = StyleSheet.create({
    table: { flexDirection: 'row', borderRadius: radius.sm, backgroundColor: brand.navyDeep, overflow: 'hidden' },
    names: { justifyContent: 'flex-end', paddingLeft: space.sm, paddingVertical: 2 },
    name: { fontFamily: fonts.condensed, color: brand.onNavy },
    innings: { flexGrow: 1, justifyContent: 'flex-end', paddingRight: 2 },
    column: { flexGrow: 1, flexBasis: 0, maxWidth: 40, paddingVertical: 2 },
    totals: { padding: 2, backgroundColor: brand.navyRaised },
    row: { flexDirection: 'row' },
    head: { fontFamily: fonts.condensed, color: brand.onNavyMuted, textAlign: 'center' },
    figure: { fontFamily: fonts.figure, color: brand.onNavy, textAlign: 'center' },
    playing: { borderRadius: 5, backgroundColor: brand.accent },
    playingFigure: { color: brand.navy },
});

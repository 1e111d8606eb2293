import type { LineCell, LineScore } from '@rosinbook/shared/game';
import { shortTeamNames, type TeamNames } from '@rosinbook/shared/scoreboard';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CardText } from '../../lineup/card/CardText';
import type { CardCanvas } from '../../share';

const INNINGS_WIDTH = 560;
const LARGEST_FIGURE = 42;
const TOTALS = [
    ['r', 'runs'],
    ['h', 'hits'],
    ['e', 'errors'],
] as const;

/** An image cannot scroll, so the figures of a long game shrink to fit. */
export function CardLineScore({ score, names, px }: { score: LineScore; names: TeamNames; px: CardCanvas['px'] }): ReactElement {
    const { t } = useTranslation();
    const [away, home] = score.rows;
    const short = shortTeamNames(names);
    const figureSize = Math.min(LARGEST_FIGURE, (0.85 * INNINGS_WIDTH) / away.cells.length);
    const row = { lineHeight: px(56) };

    const column = (head: string | number, cells: (LineCell | undefined)[], size: number): ReactElement => (
        <View key={head} style={[styles.column, { paddingVertical: px(12) }]}>
            <CardText size={px(size * 0.66)} color="onNavyMuted" style={{ lineHeight: px(40) }}>
                {head}
            </CardText>
            {cells.map((cell, index) => (
                <CardText key={index} size={px(size)} font="figure" style={row}>
                    {cell ?? '\u00a0'}
                </CardText>
            ))}
        </View>
    );

    return (
        <View style={[styles.table, { borderRadius: px(24) }]}>
            <View style={[styles.names, { paddingLeft: px(28), paddingBottom: px(12) }]}>
                {score.rows.map(({ side }) => (
                    <CardText key={side} size={px(38)} style={row}>
                        {short[side]}
                    </CardText>
                ))}
            </View>
            <View style={[styles.columns, { width: px(INNINGS_WIDTH), marginRight: px(8) }]}>
                {away.cells.map((top, index) => column(index + 1, [top, home.cells[index]], figureSize))}
            </View>
            <View style={[styles.columns, styles.totals, { width: px(192), paddingHorizontal: px(8) }]}>
                {TOTALS.map(([head, total]) => column(t(`baseball.lineScore.${head}`), [away[total], home[total]], LARGEST_FIGURE))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    table: { flexDirection: 'row', overflow: 'hidden', backgroundColor: brand.navyDeep },
    names: { flex: 1, justifyContent: 'flex-end' },
    columns: { flexDirection: 'row' },
    column: { flex: 1, alignItems: 'center' },
    totals: { backgroundColor: brand.navyRaised },
});

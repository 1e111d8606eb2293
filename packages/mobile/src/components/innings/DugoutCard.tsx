import { getAllInnings, type Rotation } from '@rosinbook/shared/innings';
import { brand, withAlpha } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { fitText } from '../field/fitText';
import { CardText } from '../lineup/card/CardText';
import type { CardCanvas } from '../share';
import { getAssignmentSymbol } from './PlanCell';

// In pixels of the exported image.
const MARGIN = 56;
const HEADING_HEIGHT = 150;
const HEADER_ROW_HEIGHT = 64;
const FOOTER_HEIGHT = 56;
const MAX_ROW_HEIGHT = 106;
const SPOT_WIDTH = 60;
const NUMBER_WIDTH = 68;
const INNINGS_WIDTH = 540;
const RULE_WIDTH = 2;

export interface DugoutCardContent {
    teamName: string;
    subtitle: string;
    rotation: Rotation;
    /** Short names by player id, used where a full name does not fit. */
    names: Record<string, string>;
}

/** The batting order with each inning's positions. It uses only black, white and gray, so that it prints on any printer. */
export function DugoutCard({ teamName, subtitle, rotation, names, format, px }: DugoutCardContent & CardCanvas): ReactElement {
    const { t } = useTranslation();
    const innings = getAllInnings(rotation);
    const contentWidth = format.width - 2 * MARGIN;
    const rowsHeight = format.height - 2 * MARGIN - HEADING_HEIGHT - HEADER_ROW_HEIGHT - FOOTER_HEIGHT;
    const rowHeight = Math.min(MAX_ROW_HEIGHT, Math.floor(rowsHeight / rotation.players.length));
    const textSize = Math.min(42, rowHeight * 0.6);
    const nameWidth = contentWidth - SPOT_WIDTH - NUMBER_WIDTH - INNINGS_WIDTH - 16;
    const ruleWidth = Math.max(px(RULE_WIDTH), StyleSheet.hairlineWidth);
    const inningCell: ViewStyle = { width: px(INNINGS_WIDTH / innings.length), borderLeftWidth: ruleWidth };

    return (
        <View style={[styles.card, { padding: px(MARGIN) }]}>
            <View style={{ height: px(HEADING_HEIGHT) }}>
                <CardText size={px(fitText(teamName, contentWidth, 28, 68))} font="figure" color="black">
                    {teamName}
                </CardText>
                <CardText size={px(fitText(subtitle, contentWidth, 22, 36))} color="black">
                    {subtitle}
                </CardText>
            </View>
            <View style={[styles.table, { borderWidth: ruleWidth }]}>
                <View style={[styles.row, styles.inverted, { height: px(HEADER_ROW_HEIGHT) }]}>
                    <CardText size={px(30)} font="figure" color="white" style={[styles.name, { paddingLeft: px(20) }]}>
                        {t('baseball.battingOrder').toUpperCase()}
                    </CardText>
                    {innings.map((_, index) => (
                        <View key={index} style={[styles.cell, inningCell]}>
                            <CardText size={px(38)} font="figure" color="white">
                                {index + 1}
                            </CardText>
                        </View>
                    ))}
                </View>
                {rotation.players.map(({ id, name, number }, spot) => {
                    const label = fitText(name, nameWidth, 0, textSize) >= textSize * 0.7 ? name : (names[id] ?? name);
                    return (
                        <View key={id} style={[styles.row, { height: px(rowHeight), borderTopWidth: ruleWidth }]}>
                            <View style={[styles.cell, { width: px(SPOT_WIDTH), borderRightWidth: ruleWidth }]}>
                                <CardText size={px(textSize)} font="figure" color="black">
                                    {spot + 1}
                                </CardText>
                            </View>
                            <View style={[styles.cell, { width: px(NUMBER_WIDTH) }]}>
                                <CardText size={px(textSize * 0.7)} color="black">{`#${number}`}</CardText>
                            </View>
                            <CardText
                                size={px(fitText(label, nameWidth, textSize * 0.6, textSize))}
                                color="black"
                                style={styles.name}
                            >
                                {label}
                            </CardText>
                            {innings.map(({ [id]: assignment }, index) => (
                                <View
                                    key={index}
                                    style={[
                                        styles.cell,
                                        inningCell,
                                        assignment === 'bench' && styles.bench,
                                        assignment === 'P' && styles.inverted,
                                    ]}
                                >
                                    <CardText size={px(textSize)} font="figure" color={assignment === 'P' ? 'white' : 'black'}>
                                        {assignment && getAssignmentSymbol(assignment)}
                                    </CardText>
                                </View>
                            ))}
                        </View>
                    );
                })}
            </View>
            <View style={[styles.footer, { height: px(FOOTER_HEIGHT) }]}>
                <CardText size={px(28)} color="black">{`${getAssignmentSymbol('bench')}  ${t('baseball.bench')}`}</CardText>
                <CardText size={px(28)} font="figure" color="black">
                    {t('common.appName').toUpperCase()}
                </CardText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, backgroundColor: brand.white },
    table: { borderColor: brand.black },
    row: { flexDirection: 'row', alignItems: 'center', borderColor: brand.black },
    cell: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', borderColor: brand.black },
    name: { flex: 1 },
    inverted: { backgroundColor: brand.black },
    bench: { backgroundColor: withAlpha(brand.black, 0.16) },
    footer: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
});

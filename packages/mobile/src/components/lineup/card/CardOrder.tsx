import type { Box } from '@rosinbook/shared/field';
import type { Batter } from '@rosinbook/shared/lineup';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayerToken } from '../../common';
import type { Defense } from '../../field/defense';
import { fitText } from '../../field/fitText';
import type { CardCanvas } from '../../share';
import { CARD_LAYOUTS, placed } from './cardLayouts';
import { CardText } from './CardText';

const TITLE_HEIGHT = 42;
const TALLEST_ROW = 88;
const COLUMN_GAP = 12;
/** What a row holds besides the name, in multiples of its text size. */
const FURNITURE = 4.9;

interface RowProps {
    batter: Batter;
    name: string;
    defense: Defense;
    box: Box;
    textSize: number;
    px: CardCanvas['px'];
}

function Row({ batter: { player, position, spot }, name, defense, box, textSize, px }: RowProps): ReactElement {
    const em = px(textSize);
    return (
        <View style={[placed(box, px), styles.row, { gap: em * 0.25, paddingHorizontal: em * 0.35, borderRadius: em * 0.4 }]}>
            <CardText size={em} font="figure" color="accent" style={[styles.spot, { width: em }]}>
                {spot + 1}
            </CardText>
            <PlayerToken label={player.number} uniform={defense.uniform} size={em * 1.45} forExport />
            <CardText size={fitText(name, px(box.width) - FURNITURE * em, em * 0.6, em)} style={styles.name}>
                {name}
            </CardText>
            <CardText size={em * 0.85} font="figure" color="onNavyMuted">
                {position}
            </CardText>
        </View>
    );
}

export function CardOrder({
    batters,
    defense,
    format,
    px,
}: CardCanvas & { batters: readonly Batter[]; defense: Defense }): ReactElement {
    const { t } = useTranslation();
    const { order, mostRows, fewestColumns } = CARD_LAYOUTS[format.name];
    const columns = Math.max(fewestColumns, Math.ceil(batters.length / mostRows));
    const rows = Math.ceil(batters.length / columns);
    const pitch = Math.min(TALLEST_ROW, (order.height - TITLE_HEIGHT) / (rows - 0.1));
    const width = (order.width + COLUMN_GAP) / columns - COLUMN_GAP;
    const textSize = Math.min(pitch * 0.52, width / 10.5, 38);
    const fullNamesFit = batters.every(
        ({ player }) => fitText(player.name, width - FURNITURE * textSize, 0, textSize) >= textSize * 0.68
    );

    return (
        <View style={placed(order, px)}>
            <CardText size={px(26)} font="figure" color="onNavyMuted">
                {t('baseball.battingOrder').toUpperCase()}
            </CardText>
            {batters.map((batter, index) => {
                const { id, name } = batter.player;
                const corner = { x: Math.floor(index / rows) * (width + COLUMN_GAP), y: TITLE_HEIGHT + (index % rows) * pitch };
                return (
                    <Row
                        key={id}
                        batter={batter}
                        name={fullNamesFit ? name : (defense.names[id] ?? name)}
                        defense={defense}
                        box={{ ...corner, width, height: pitch * 0.9 }}
                        textSize={textSize}
                        px={px}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', backgroundColor: brand.navyRaised },
    spot: { textAlign: 'center' },
    name: { flex: 1 },
});

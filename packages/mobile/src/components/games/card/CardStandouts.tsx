import { foldGame, playerOf, summarizeGame, type Game } from '@rosinbook/shared/game';
import { brand } from '@rosinbook/shared/theme';
import type { Uniform } from '@rosinbook/shared/uniform';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PlayerToken } from '../../common';
import { fitText } from '../../field/fitText';
import { CardText } from '../../lineup/card/CardText';
import type { CardCanvas } from '../../share';
import { battingText, pitchingText } from '../gameWords';
import { standouts } from './standouts';

const LINE_WIDTH = 520;

interface Props {
    game: Game;
    uniform: Uniform;
    count: number;
    px: CardCanvas['px'];
}

export function CardStandouts({ game, uniform, count, px }: Props): ReactElement {
    const { t } = useTranslation();
    const { now } = foldGame(game);
    const { batters, pitchers } = standouts(summarizeGame(game), count);
    const rows = [
        ...batters.map((figures) => ({ ...playerOf(now, figures.playerId), line: battingText(figures, t) })),
        ...pitchers.map((figures) => ({ ...playerOf(now, figures.playerId), line: pitchingText(figures, t) })),
    ];
    return (
        <View style={{ gap: px(10) }}>
            {rows.map(({ name, number, line }, index) => (
                <View
                    key={index}
                    style={[
                        styles.row,
                        { height: px(80), gap: px(18), paddingLeft: px(16), paddingRight: px(28), borderRadius: px(20) },
                    ]}
                >
                    <PlayerToken label={number ?? ''} uniform={uniform} size={px(56)} forExport />
                    <CardText size={px(38)} style={styles.name}>
                        {name}
                    </CardText>
                    <CardText size={px(fitText(line, LINE_WIDTH, 18, 34))} color="onNavyMuted">
                        {line}
                    </CardText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', backgroundColor: brand.navyRaised },
    name: { flex: 1 },
});

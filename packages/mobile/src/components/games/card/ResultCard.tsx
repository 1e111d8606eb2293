import { lineScore, otherSide, summarizeGame, type Game } from '@rosinbook/shared/game';
import { brand } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useGameTeam } from '../../../state/games/useGameTeam';
import { Logo } from '../../common';
import { Field } from '../../field/Field';
import { fitText } from '../../field/fitText';
import { CardText } from '../../lineup/card/CardText';
import type { CardCanvas } from '../../share';
import { statusText } from '../gameWords';
import { CardLineScore } from './CardLineScore';
import { CardStandouts } from './CardStandouts';

const NAME_WIDTH = 700;

/** In pixels of the finished image. A story keeps clear of the controls that apps lay over its top and bottom. */
const LAYOUTS = {
    standard: { margin: 48, runs: 176, standouts: 4, field: 560 },
    story: { margin: 190, runs: 176, standouts: 4, field: 720 },
    square: { margin: 36, runs: 140, standouts: 3, field: 420 },
};

export function ResultCard({ game, format, px }: CardCanvas & { game: Game }): ReactElement {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const { name, uniform } = useGameTeam(game);
    const names = { us: name, them: game.opponent };
    const [summary, score, layout] = [summarizeGame(game), lineScore(game), LAYOUTS[format.name]];

    const infield = (size: number): ReactElement => (
        <View style={[styles.field, { borderRadius: px(size / 2) }]}>
            <Field view="infield" width={px(size)} height={px(size)} />
        </View>
    );
    const teams = score.rows.map(({ side }) => {
        const lost = summary[side].runs < summary[otherSide(side)].runs;
        return (
            <View key={side} style={[styles.row, { gap: px(32), height: px(layout.runs * 1.15) }]}>
                <CardText
                    size={px(fitText(names[side], NAME_WIDTH, 52, layout.runs * 0.58))}
                    font="figure"
                    color={lost ? 'onNavyMuted' : 'chalk'}
                    numberOfLines={2}
                    style={styles.fill}
                >
                    {names[side]}
                </CardText>
                <CardText size={px(layout.runs)} font="figure" color={lost ? 'onNavyMuted' : 'accent'}>
                    {summary[side].runs}
                </CardText>
            </View>
        );
    });

    return (
        <View style={styles.card}>
            <View style={{ height: px(14), backgroundColor: uniform.primary }} />
            <View style={{ height: px(5), backgroundColor: uniform.secondary }} />
            <View style={[styles.body, { paddingHorizontal: px(56), paddingVertical: px(layout.margin) }]}>
                <View style={styles.row}>
                    <CardText size={px(48)} font="figure" color="accent" style={styles.fill}>
                        {statusText(game.state, score, t).toUpperCase()}
                    </CardText>
                    <CardText size={px(38)} color="onNavyMuted">
                        {formatDate(game.date, 'long')}
                    </CardText>
                </View>
                {summary.scoreOnly ? infield(layout.field) : format.name === 'story' && infield(layout.field / 2.4)}
                <View>{teams}</View>
                {!summary.scoreOnly && <CardLineScore score={score} names={names} px={px} />}
                {!summary.scoreOnly && <CardStandouts game={game} uniform={uniform} count={layout.standouts} px={px} />}
                <View style={[styles.row, styles.credit, { gap: px(8) }]}>
                    <Logo size={px(36)} />
                    <CardText size={px(28)} font="figure" color="chalk">
                        {t('common.appName').toUpperCase()}
                    </CardText>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    card: { flex: 1, backgroundColor: brand.navy },
    body: { flex: 1, justifyContent: 'space-between' },
    row: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
    field: { alignSelf: 'center', overflow: 'hidden' },
    credit: { alignSelf: 'flex-end' },
});

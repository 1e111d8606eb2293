import { foldGame, halfName, lineScore, otherSide, summarizeGame, type Game, type Side } from '@rosinbook/shared/game';
import { brand, space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useWideLayout } from '../../../hooks/useWideLayout';
import { useGameTeam } from '../../../state/games/useGameTeam';
import { AppText, NARROW_MAX_WIDTH } from '../../common';
import { LineScoreTable } from '../../scoreboard';
import { statusText } from '../gameWords';
import { ResultChip } from '../ResultChip';

export function ScoreHeader({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const isWide = useWideLayout();
    const names = { us: useGameTeam(game).name, them: game.opponent };
    const summary = summarizeGame(game);
    const score = lineScore(game);
    const isFinal = game.state === 'final';

    const teamScore = (side: Side): ReactElement => {
        const lost = isFinal && summary[side].runs < summary[otherSide(side)].runs;
        return (
            <View accessible style={styles.team}>
                <AppText variant="label" color={side === 'us' ? 'accent' : 'onNavyMuted'} align="center" numberOfLines={2}>
                    {names[side]}
                </AppText>
                <AppText
                    testID={`summary-runs-${side}`}
                    variant="score"
                    color={lost ? 'onNavyMuted' : 'chalk'}
                    maxFontSizeMultiplier={1}
                    style={styles.runs}
                >
                    {summary[side].runs}
                </AppText>
            </View>
        );
    };

    return (
        <View style={styles.ground}>
            <View style={styles.content}>
                <View style={styles.teams}>
                    {teamScore(score.rows[0].side)}
                    <View style={styles.status}>
                        {isFinal && <ResultChip result={summary.result} />}
                        <AppText variant="overline" color="chalk" align="center">
                            {statusText(game.state, score, t)}
                        </AppText>
                        {!isFinal && game.state !== 'draft' && (
                            <AppText variant="caption" color="onNavyMuted" align="center">
                                {halfName(foldGame(game).now, t)}
                            </AppText>
                        )}
                    </View>
                    {teamScore(score.rows[1].side)}
                </View>
                {!summary.scoreOnly && <LineScoreTable score={score} names={names} size={isWide ? 'large' : 'regular'} />}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    ground: { backgroundColor: brand.navy },
    content: {
        width: '100%',
        maxWidth: NARROW_MAX_WIDTH,
        alignSelf: 'center',
        gap: space.xs,
        padding: space.md,
        paddingTop: space.xs,
    },
    teams: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
    team: { flex: 1, alignItems: 'center' },
    runs: { fontSize: 60, lineHeight: 68 },
    status: { maxWidth: '36%', alignItems: 'center', gap: space.xs, paddingBottom: space.sm },
});

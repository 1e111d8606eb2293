import { summaryLineScore, type GameSummary } from '@rosinbook/shared/game';
import { radius, space } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { makeStyles } from '../../../styles/theme';
import { AppText, Touchable } from '../../common';
import { dotted } from '../dotted';
import { gameTitle, statusText } from '../gameWords';
import { ResultChip } from '../ResultChip';

export const FinalGameCard = memo(function FinalGameCard({ game }: { game: GameSummary }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const formatDate = useDateFormat();
    const title = gameTitle(game, t);
    const score = `${game.us.runs}–${game.them.runs}`;
    const status = game.scoreOnly ? t('games.state.scoreOnly') : statusText(game.state, summaryLineScore(game), t);
    const detail = dotted(formatDate(game.date, 'medium'), status);

    return (
        <Touchable
            testID="game-card"
            aria-label={dotted(title, t(`baseball.result.${game.result}`), score, detail)}
            onPress={() => router.navigate(`/game/${game.id}/summary`)}
            style={styles.card}
        >
            <View style={styles.texts}>
                <AppText variant="heading" numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="caption" color="muted">
                    {detail}
                </AppText>
            </View>
            <AppText variant="figureLarge">{score}</AppText>
            <ResultChip result={game.result} />
        </Touchable>
    );
});

const useStyles = makeStyles((palette) => ({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        margin: space.xs,
        padding: space.md,
        borderRadius: radius.md,
        borderWidth: 1,
        borderColor: palette.hairline,
        backgroundColor: palette.surface,
    },
    texts: { flex: 1, gap: 2 },
}));

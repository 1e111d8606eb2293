import { foldGame, halfName } from '@rosinbook/shared/game';
import { brand, radius, space } from '@rosinbook/shared/theme';
import { router, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../../i18n/useDateFormat';
import { useAppSelector } from '../../../state/hooks';
import { AppText, Icon, Touchable } from '../../common';
import { dotted } from '../dotted';
import { gameTitle } from '../gameWords';

export function UnfinishedGameCard({ id }: { id: string }): ReactElement | null {
    const { t } = useTranslation();
    const formatDate = useDateFormat();
    const isFocused = useIsFocused();
    // Under the live screen the card keeps its last score, and catches up when the list shows again.
    const game = useAppSelector(
        (state) => state.games.records[id],
        (shown, latest) => !isFocused || shown === latest
    );
    if (!game) return null;

    const { now } = foldGame(game);
    const isRunning = game.state === 'inProgress';
    const [title, status] = [gameTitle(game, t), t(`games.state.${game.state}`)];
    const score = `${now.us.runs}–${now.them.runs}`;
    const detail = dotted(formatDate(game.date, 'medium'), game.state !== 'draft' && halfName(now, t));

    return (
        <Touchable
            aria-label={dotted(title, status, score, detail)}
            onPress={() => router.navigate(`/game/${id}/${isRunning ? 'live' : 'summary'}`)}
            style={styles.card}
        >
            <View style={styles.texts}>
                <View style={[styles.status, isRunning && styles.running]}>
                    <AppText variant="overline" color={isRunning ? 'navy' : 'onNavy'}>
                        {status}
                    </AppText>
                </View>
                <AppText variant="heading" color="onNavy" numberOfLines={1}>
                    {title}
                </AppText>
                <AppText variant="caption" color="onNavyMuted">
                    {detail}
                </AppText>
            </View>
            <AppText variant="score" color="chalk" maxFontSizeMultiplier={1.2}>
                {score}
            </AppText>
            <Icon name="chevron-right" color="onNavyMuted" />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    card: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        margin: space.xs,
        padding: space.md,
        paddingRight: space.sm,
        borderRadius: radius.md,
        backgroundColor: brand.navyGlow,
    },
    texts: { flex: 1, gap: 2 },
    status: {
        alignSelf: 'flex-start',
        marginBottom: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: 2,
        borderRadius: radius.pill,
        backgroundColor: brand.navyOutline,
    },
    running: { backgroundColor: brand.accent },
});

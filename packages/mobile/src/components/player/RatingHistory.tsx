import { MAX_GAME_RATING } from '@rosinbook/shared/game';
import type { GameLogEntry } from '@rosinbook/shared/stats';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../styles/theme';
import { ChartCard } from '../charts/ChartCard';
import { AppText, Card } from '../common';
import { useGameAxis } from '../stats/useGameAxis';
import { useLatest } from './useLatest';

const TICKS = [1, MAX_GAME_RATING / 2, MAX_GAME_RATING];

function Notes({ log }: { log: GameLogEntry[] }): ReactElement {
    const styles = useStyles();
    const [noted, showMore] = useLatest(
        log.filter(({ note }) => note),
        3
    );
    const { titleAt } = useGameAxis(log.map(({ game }) => game));
    return (
        <>
            {noted.map((entry) => (
                <View key={entry.game.id} accessible style={styles.note}>
                    <AppText>{entry.note}</AppText>
                    <AppText variant="caption" color="muted">
                        {titleAt(log.indexOf(entry))}
                        {entry.rating !== undefined && ` · ${entry.rating}/${MAX_GAME_RATING}`}
                    </AppText>
                </View>
            ))}
            {showMore}
        </>
    );
}

export function RatingHistory({ log }: { log: GameLogEntry[] }): ReactElement {
    const { t } = useTranslation();
    const rated = log.filter(({ rating }) => rating !== undefined);
    const axis = useGameAxis(rated.map(({ game }) => game));
    const title = t('player.gameRatings');

    if (rated.length === 0) {
        return (
            <Card title={title}>
                <AppText color="muted">{t('player.noRatings')}</AppText>
                <Notes log={log} />
            </Card>
        );
    }
    const ratings = { name: t('player.rating'), values: rated.map(({ rating }) => rating) };
    return (
        <ChartCard title={title} marks="lines" ticks={TICKS} data={{ ...axis, series: [ratings], format: String }}>
            <Notes log={log} />
        </ChartCard>
    );
}

const useStyles = makeStyles((palette) => ({
    note: { paddingLeft: space.md, borderLeftWidth: 3, borderLeftColor: palette.hairline },
}));

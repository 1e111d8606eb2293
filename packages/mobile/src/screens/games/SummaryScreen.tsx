import { countMisfits, type Game } from '@rosinbook/shared/game';
import { brand, space } from '@rosinbook/shared/theme';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppBar, Button, CONTENT_MAX_WIDTH, Footer, NARROW_MAX_WIDTH, Notice, Screen, TopTabs } from '../../components/common';
import { dotted } from '../../components/games/dotted';
import { gameTitle } from '../../components/games/gameWords';
import { BoxScorePane } from '../../components/games/summary/BoxScorePane';
import { PlaysPane } from '../../components/games/summary/PlaysPane';
import { RatingsPane } from '../../components/games/summary/RatingsPane';
import { ScoreHeader } from '../../components/games/summary/ScoreHeader';
import { SummaryActions } from '../../components/games/summary/SummaryActions';
import { useDateFormat } from '../../i18n/useDateFormat';
import { continueGame } from '../../state/games/thunks';
import { useAppDispatch } from '../../state/hooks';
import { GameRoute } from './GameRoute';

const TABS = ['box', 'plays', 'ratings'] as const;
const PANES = { box: BoxScorePane, plays: PlaysPane, ratings: RatingsPane };

function Summary({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const formatDate = useDateFormat();
    const { bottom } = useSafeAreaInsets();
    const [chosenTab, setTab] = useState<(typeof TABS)[number]>('box');
    const scoreOnly = game.finalScore !== undefined;
    const tab = scoreOnly ? 'ratings' : chosenTab;
    const Pane = PANES[tab];
    const misfits = countMisfits(game);

    const scoreOn = (): void => {
        dispatch(continueGame(game.id));
        router.dismissTo(`/game/${game.id}/live`);
    };

    return (
        <Screen>
            <AppBar
                back
                title={gameTitle(game, t)}
                subtitle={dotted(formatDate(game.date, 'long'), formatDate(game.date, 'time'))}
                actions={<SummaryActions game={game} onReopen={scoreOn} />}
            />
            <ScrollView bounces={false} stickyHeaderIndices={[1]}>
                <ScoreHeader game={game} />
                <View style={styles.tabs}>
                    {!scoreOnly && (
                        <TopTabs
                            label={t('games.summary.title')}
                            options={TABS.map((value) => ({ value, label: t(`games.summary.tabs.${value}`) }))}
                            value={tab}
                            onChange={setTab}
                        />
                    )}
                </View>
                <View
                    style={[
                        styles.pane,
                        { maxWidth: tab === 'box' ? CONTENT_MAX_WIDTH : NARROW_MAX_WIDTH, paddingBottom: bottom + space.lg },
                    ]}
                >
                    {scoreOnly && (
                        <Notice
                            message={t('games.summary.scoreOnly')}
                            action={{ label: t('common.edit'), onPress: () => router.navigate(`/game/${game.id}/edit`) }}
                        />
                    )}
                    {misfits > 0 && (
                        <Notice
                            tone="warning"
                            message={t('corrections.misfitCount', { count: misfits })}
                            action={{ label: t('corrections.review'), onPress: () => router.navigate(`/game/${game.id}/log`) }}
                        />
                    )}
                    <Pane game={game} />
                </View>
            </ScrollView>
            {game.state !== 'final' && (
                <Footer>
                    <Button icon="play" label={t(`games.continue.${game.state}`)} onPress={scoreOn} />
                </Footer>
            )}
        </Screen>
    );
}

export function SummaryScreen(): ReactElement {
    return <GameRoute>{(game) => <Summary game={game} />}</GameRoute>;
}

const styles = StyleSheet.create({
    tabs: { backgroundColor: brand.navy },
    pane: { width: '100%', alignSelf: 'center', padding: space.md, gap: space.md },
});

import { foldGame, lineScore, REDO, UNDO, type Game } from '@rosinbook/shared/game';
import { space } from '@rosinbook/shared/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppBar, AppBarAction, CONTENT_MAX_WIDTH, EmptyView, NARROW_MAX_WIDTH, Screen } from '../../components/common';
import { PlayLog } from '../../components/corrections';
import { useRecord } from '../../components/corrections/useRecord';
import { LineScoreTable } from '../../components/scoreboard';
import { goBack } from '../../hooks/goBack';
import { useWideLayout } from '../../hooks/useWideLayout';
import { useGameTeam } from '../../state/games/useGameTeam';
import { GameRoute } from '../games/GameRoute';

export function PlayLogScreen(): ReactElement {
    return <GameRoute>{(game) => <GameLog game={game} />}</GameRoute>;
}

function GameLog({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const team = useGameTeam(game);
    const isWide = useWideLayout();
    const record = useRecord(game);
    const { steps, canUndo, canRedo } = foldGame(game);

    return (
        <Screen>
            <AppBar
                back
                title={t('corrections.title')}
                subtitle={t(`baseball.versus.${game.homeAway}`, { opponent: game.opponent })}
                actions={
                    <>
                        <AppBarAction icon="undo" label={t('common.undo')} disabled={!canUndo} onPress={() => record(UNDO)} />
                        <AppBarAction icon="redo" label={t('common.redo')} disabled={!canRedo} onPress={() => record(REDO)} />
                    </>
                }
            >
                <View style={[styles.column, styles.score]}>
                    <LineScoreTable
                        score={lineScore(game)}
                        names={{ us: team.name, them: game.opponent }}
                        size={isWide ? 'large' : 'compact'}
                    />
                </View>
            </AppBar>
            {steps.length === 0 ? (
                <EmptyView
                    title={t('corrections.emptyTitle')}
                    message={t('corrections.emptyMessage')}
                    action={{ label: t('corrections.backToGame'), icon: 'arrow-left', onPress: goBack }}
                />
            ) : (
                <View style={[styles.column, styles.log]}>
                    <PlayLog game={game} editorBeside={isWide} />
                </View>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    column: { width: '100%', maxWidth: CONTENT_MAX_WIDTH, alignSelf: 'center', paddingHorizontal: space.md },
    score: { maxWidth: NARROW_MAX_WIDTH, paddingBottom: space.md },
    log: { flex: 1, paddingTop: space.md },
});

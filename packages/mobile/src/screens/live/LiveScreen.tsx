import { foldGame, lastPlayPanel, type Game } from '@rosinbook/shared/game';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Cheers } from '../../components/broadcast/Cheers';
import { Bases } from '../../components/live/Bases';
import { Keypad } from '../../components/live/Keypad';
import { LastPlayPanel } from '../../components/live/LastPlayPanel';
import { LiveHeader, Scoreboard } from '../../components/live/LiveHeader';
import { LEAST_HEIGHT, liveLayout } from '../../components/live/liveLayout';
import { LiveSheet } from '../../components/live/LiveSheet';
import { Matchup } from '../../components/live/Matchup';
import { TrailingLog } from '../../components/live/TrailingLog';
import { useScorer } from '../../components/live/useScorer';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { useWideLayout } from '../../hooks/useWideLayout';
import { useGameTeam } from '../../state/games/useGameTeam';
import { makeStyles } from '../../styles/theme';
import { GameRoute } from '../games/GameRoute';

export function LiveScreen(): ReactElement {
    return <GameRoute>{(game) => <LiveScoring key={game.id} game={game} />}</GameRoute>;
}

function LiveScoring({ game }: { game: Game }): ReactElement {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const styles = useStyles();
    const team = useGameTeam(game);
    const scorer = useScorer(game);
    const insets = useSafeAreaInsets();
    const window = useWindowDimensions();
    // A storage warning takes some of the window.
    const [size = window, onLayout] = useMeasuredSize();
    const height = size.height - insets.top - insets.bottom;
    const layout = liveLayout({ width: size.width, height: Math.max(height, LEAST_HEIGHT) }, useWideLayout());
    const { kind, gap } = layout;
    const { actions, tappedRunner, chosenFrom } = scorer;
    const names = { us: team.name, them: game.opponent };
    const marked = tappedRunner ?? lastPlayPanel(game)?.runners.find(({ from }) => from === chosenFrom);

    const bases = (
        <Bases
            now={foldGame(game).now}
            uniform={team.uniform}
            markedId={marked?.playerId}
            onTapRunner={actions.tapRunner}
            style={styles.fill}
        >
            <Cheers gameId={game.id} />
        </Bases>
    );
    const pair = [styles.fill, layout.landscape && styles.row, { gap }];
    const matchup = (
        <View style={pair}>
            <Matchup game={game} names={names} cardHeight={layout.cardHeight} openSheet={actions.openSheet} />
        </View>
    );
    const controls = (
        <>
            <LastPlayPanel game={game} scorer={scorer} layout={layout} />
            <Keypad width={layout.width} keyHeight={layout.keyHeight} onKey={actions.pressKey} />
        </>
    );
    const spacing = { gap, padding: gap, paddingBottom: gap + insets.bottom };
    const body =
        kind === 'wide' ? (
            <View style={[styles.fill, styles.row, spacing]}>
                <View style={[styles.fill, { gap }]}>
                    <Scoreboard game={game} names={names} kind={kind} />
                    <View style={pair}>
                        {bases}
                        <View style={styles.log}>
                            <TrailingLog game={game} />
                        </View>
                    </View>
                </View>
                <View style={{ width: layout.width, gap }}>
                    {matchup}
                    {controls}
                </View>
            </View>
        ) : (
            <View style={[styles.fill, spacing]}>
                <View style={[styles.fill, styles.row, { gap }]}>
                    {bases}
                    {matchup}
                </View>
                {controls}
            </View>
        );
    const screen = (
        <>
            <LiveHeader game={game} names={names} kind={kind} />
            {body}
        </>
    );

    return (
        <View onLayout={onLayout} style={styles.screen}>
            {height < LEAST_HEIGHT ? (
                <ScrollView contentContainerStyle={{ height: LEAST_HEIGHT + insets.top + insets.bottom }}>{screen}</ScrollView>
            ) : (
                screen
            )}
            {scorer.sheet && <LiveSheet game={game} request={scorer.sheet} actions={actions} />}
        </View>
    );
}

const useStyles = makeStyles((palette) => ({
    screen: { flex: 1, backgroundColor: palette.background },
    fill: { flex: 1 },
    row: { flexDirection: 'row' },
    log: { flex: 1.3 },
}));

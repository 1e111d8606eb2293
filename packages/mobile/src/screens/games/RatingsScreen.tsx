import { ratePlayer, type Game, type GameRating } from '@rosinbook/shared/game';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { AppBar, AppText, Card, EmptyView, Footer, IconButton, Screen, ScrollBody } from '../../components/common';
import { gameTitle } from '../../components/games/gameWords';
import { NoteDialog } from '../../components/games/ratings/NoteDialog';
import { RatingKeys } from '../../components/games/ratings/RatingKeys';
import { RatingRow } from '../../components/games/ratings/RatingRow';
import { useRatedPlayers, type RatedPlayer } from '../../components/games/ratings/useRatedPlayers';
import { haptics } from '../../services/haptics';
import { changeGame } from '../../state/games/thunks';
import { useGameTeam } from '../../state/games/useGameTeam';
import { useAppDispatch } from '../../state/hooks';
import { makeStyles } from '../../styles/theme';
import { GameRoute } from './GameRoute';

/** Keeps the player just rated in view above the next one. */
const LOOK_BACK = 72;

function Ratings({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const styles = useStyles();
    const dispatch = useAppDispatch();
    const animated = !useReducedMotion();
    const { uniform } = useGameTeam(game);
    const players = useRatedPlayers(game);
    const [currentId, setCurrentId] = useState(useLocalSearchParams<{ playerId?: string }>().playerId);
    const [noted, setNoted] = useState<RatedPlayer>();
    const current = players.find(({ id }) => id === currentId) ?? players[0];
    const body = useRef<ScrollView>(null);
    const list = useRef<View>(null);
    const currentRow = useRef<View>(null);

    useEffect(() => {
        if (!list.current) return;
        currentRow.current?.measureLayout(list.current, (_left, top) =>
            body.current?.scrollTo({ y: Math.max(top - LOOK_BACK, 0), animated })
        );
    }, [currentId, animated]);

    const save = (playerId: string, changes: GameRating): void =>
        dispatch(changeGame(game.id, (stored) => ratePlayer(stored, playerId, changes)));
    const rate = (player: RatedPlayer, rating: number | undefined): void => {
        save(player.id, { rating });
        haptics.select();
        if (rating !== undefined) setCurrentId((players[players.indexOf(player) + 1] ?? player).id);
    };
    const finish = (): void => router.dismissTo(`/game/${game.id}/summary`);

    const rows = players.map((player) => (
        <View
            key={player.id}
            ref={player === current ? currentRow : undefined}
            collapsable={false}
            style={player === current && styles.current}
        >
            <RatingRow
                role="radio"
                aria-checked={player === current}
                player={player}
                uniform={uniform}
                onPress={() => setCurrentId(player.id)}
                action={
                    <IconButton
                        icon={player.note ? 'note-edit' : 'note-plus-outline'}
                        label={t('games.ratings.noteFor', { name: player.name })}
                        onPress={() => setNoted(player)}
                    />
                }
            />
        </View>
    ));

    return (
        <Screen>
            <AppBar back title={t('games.ratings.title')} subtitle={gameTitle(game, t)} />
            {current ? (
                <>
                    <ScrollBody ref={body} narrow>
                        <AppText variant="caption" color="muted">
                            {t('games.ratings.hint')}
                        </AppText>
                        <View ref={list} collapsable={false}>
                            <Card rows>{rows}</Card>
                        </View>
                    </ScrollBody>
                    <Footer>
                        <RatingKeys player={current} onRate={(rating) => rate(current, rating)} onDone={finish} />
                    </Footer>
                </>
            ) : (
                <EmptyView
                    title={t('games.ratings.nobody.title')}
                    message={t('games.ratings.nobody.message')}
                    action={{ label: t('common.done'), onPress: finish }}
                />
            )}
            {noted && (
                <NoteDialog player={noted} onSubmit={(note) => save(noted.id, { note })} onClose={() => setNoted(undefined)} />
            )}
        </Screen>
    );
}

export function RatingsScreen(): ReactElement {
    return <GameRoute>{(game) => <Ratings game={game} />}</GameRoute>;
}

const useStyles = makeStyles((palette) => ({ current: { backgroundColor: palette.primaryTint } }));

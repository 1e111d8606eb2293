import type { Game } from '@rosinbook/shared/game';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useGameTeam } from '../../../state/games/useGameTeam';
import { Button, Card, Notice } from '../../common';
import { RatingRow } from '../ratings/RatingRow';
import { useRatedPlayers } from '../ratings/useRatedPlayers';

export function RatingsPane({ game }: { game: Game }): ReactElement {
    const { t } = useTranslation();
    const { uniform } = useGameTeam(game);
    const players = useRatedPlayers(game);
    const hasRatings = Object.keys(game.ratings).length > 0;
    if (players.length === 0) return <Notice message={t('games.ratings.nobody.message')} />;

    return (
        <>
            <Button
                kind="tonal"
                icon="star-outline"
                label={t(hasRatings ? 'games.ratings.edit' : 'games.ratings.title')}
                onPress={() => router.navigate(`/game/${game.id}/ratings`)}
            />
            <Card rows>
                {players.map((player) => (
                    <RatingRow
                        key={player.id}
                        player={player}
                        uniform={uniform}
                        onPress={() => router.navigate(`/game/${game.id}/ratings?playerId=${player.id}`)}
                    />
                ))}
            </Card>
        </>
    );
}

import {
    boxScore,
    foldGame,
    playerGames,
    summarizeGame,
    type Game,
    type GamePlayer,
    type GameRating,
} from '@rosinbook/shared/game';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../../state/hooks';
import { selectAllPlayers } from '../../../state/players/selectors';
import { battingText, pitchingText } from '../gameWords';

export interface RatedPlayer extends GamePlayer, GameRating {
    /** The batting line, then the pitching line. */
    lines: string[];
}

/** Everyone who was at the game, in box-score order. For a game that nobody scored, the roster. */
export function useRatedPlayers(game: Game): RatedPlayer[] {
    const { t } = useTranslation();
    const everyone = useAppSelector((state) => selectAllPlayers(state, game.teamId));
    const present = game.finalScore
        ? everyone.filter(({ id, archived }) => !archived || id in game.ratings)
        : foldGame(game).now.us.players;
    const { batting, pitching } = boxScore(game).us;
    const figures = playerGames(summarizeGame(game));
    const ids = new Set([...[...batting, ...pitching].map(({ playerId }) => playerId), ...present.map(({ id }) => id)]);

    const linesOf = (id: string): string[] => {
        const own = figures.find(({ playerId }) => playerId === id);
        if (own?.played) return [battingText(own, t), pitchingText(own, t)].filter(Boolean);
        return game.finalScore ? [] : [t('games.ratings.didNotPlay')];
    };
    return [...ids].flatMap((id) => {
        const player = present.find((other) => other.id === id);
        return player ? [{ id, name: player.name, number: player.number, lines: linesOf(id), ...game.ratings[id] }] : [];
    });
}

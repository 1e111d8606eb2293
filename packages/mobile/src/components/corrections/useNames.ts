import { foldGame, playerNames, playerOf, type Game, type NameOf } from '@rosinbook/shared/game';
import { useTranslation } from 'react-i18next';

/** `numbered` puts the jersey first, "7 Okafor", for choosing a player by sight. */
export function useNames(game: Game): { nameOf: NameOf; numbered: NameOf } {
    const { t } = useTranslation();
    const { now } = foldGame(game);
    const nameOf = playerNames(now, t);
    const numbered: NameOf = (playerId) => {
        const player = playerOf(now, playerId);
        return player?.name && player.number !== undefined ? `${player.number} ${nameOf(playerId)}` : nameOf(playerId);
    };
    return { nameOf, numbered };
}

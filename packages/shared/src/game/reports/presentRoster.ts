import { createPlayer, type Player } from '../../roster';
import { foldGame } from '../fold/foldGame';
import type { Game } from '../game';
import { presentPlayers } from '../scoring/people';

/** The records of our players who are at `game`. A player who is not in `roster` gets default ratings and no positions. */
export function getPresentRoster(game: Game, roster: readonly Player[]): Player[] {
    return presentPlayers(foldGame(game).now.us).map(
        ({ id, name = '', number = 0 }) =>
            roster.find((player) => player.id === id) ?? createPlayer({ id, teamId: game.teamId, name, number })
    );
}

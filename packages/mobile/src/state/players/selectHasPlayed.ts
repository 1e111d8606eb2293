import { createSelector } from '@reduxjs/toolkit';
import { foldGame, playerGames, playerOf } from '@rosinbook/shared/game';
import type { RootState } from '../rootReducer';

/** Whether any game names this player, on the bench included. */
export const selectHasPlayed = createSelector(
    [(state: RootState) => state.games, (_state: RootState, playerId: string) => playerId],
    ({ records, summaries }, id) =>
        Object.values(summaries).some((summary) => playerGames(summary).some(({ playerId }) => playerId === id)) ||
        Object.values(records).some((game) => game.state !== 'final' && playerOf(foldGame(game).now, id) !== undefined)
);

import { createSelector } from '@reduxjs/toolkit';
import { workloadsOf } from '@rosinbook/shared/game';
import type { Player } from '@rosinbook/shared/roster';
import {
    avg,
    gamesIn,
    gamesWith,
    obp,
    seasonsOf,
    seasonTables,
    type Rate,
    type Season,
    type SeasonTables,
} from '@rosinbook/shared/stats';
import { compareCodeUnits } from '@rosinbook/shared/sorting';
import { selectFinalGames } from '../games/selectors';
import type { RootState } from '../rootReducer';

/** The years in which a team has final games, newest first. */
export const selectSeasons = createSelector([selectFinalGames], seasonsOf);

export const selectSeasonGames = createSelector(
    [
        (state: RootState, teamId: string) => selectFinalGames(state, teamId),
        (_state: RootState, _teamId: string, season: Season) => season,
    ],
    gamesIn
);

export const selectSeasonTables = createSelector([selectSeasonGames], seasonTables);

const selectLatestTables = (state: RootState, teamId: string): SeasonTables =>
    selectSeasonTables(state, teamId, selectSeasons(state, teamId)[0] ?? 'all');

/** By player id, in the latest season that has games. */
export const selectSeasonAverages = createSelector([selectLatestTables], ({ batting }): Record<string, { avg: Rate; obp: Rate }> =>
    Object.fromEntries(batting.rows.map(({ playerId, line }) => [playerId, { avg: avg(line), obp: obp(line) }]))
);

/** The final games that a player was at, oldest first. */
export const selectPlayerGames = createSelector(
    [(state: RootState, { teamId }: Player) => selectFinalGames(state, teamId), (_state: RootState, { id }: Player) => id],
    gamesWith
);

/** The workloads in which a player pitched, oldest first. Includes unfinished games, since they also count towards rest. */
export const selectPitchingOutings = createSelector(
    [selectPlayerGames, (state: RootState) => state.games.records, (_state: RootState, player: Player) => player],
    (finalGames, gamesById, player) => {
        const unfinishedGames = Object.values(gamesById).filter(
            ({ teamId, state }) => teamId === player.teamId && state !== 'final'
        );
        return [...finalGames.flatMap(({ workloads }) => workloads), ...unfinishedGames.flatMap((game) => workloadsOf(game))]
            .filter(({ playerId, total }) => playerId === player.id && total > 0)
            .sort((first, second) => compareCodeUnits(first.day, second.day));
    }
);

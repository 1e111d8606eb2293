import type { GamePlan } from '@rosinbook/shared/game';
import { getStartingPlan, hasActivePlan, replanGame } from '@rosinbook/shared/innings';
import type { Lineup } from '@rosinbook/shared/lineup';
import type { Day } from '@rosinbook/shared/time';
import { changeGame } from '../games/thunks';
import { selectRoster } from '../players/selectors';
import type { AppThunk } from '../store';
import { selectGamePlanContext, selectPlanContext } from './selectors';

/** The plan for a new game of `inningCount` innings on `day`, or undefined if `lineup` has none. */
export const createStartingPlan =
    (lineup: Lineup, inningCount: number, day: Day): AppThunk<GamePlan | undefined> =>
    (_dispatch, getState) => {
        if (!hasActivePlan(lineup)) return undefined;
        const state = getState();
        return getStartingPlan(
            lineup,
            selectRoster(state, lineup.teamId),
            inningCount,
            selectPlanContext(state, lineup.teamId, day)
        );
    };

export const replanRemainingInnings =
    (gameId: string): AppThunk =>
    (dispatch, getState) => {
        const state = getState();
        dispatch(
            changeGame(gameId, (game) => replanGame(game, selectRoster(state, game.teamId), selectGamePlanContext(state, game)))
        );
    };

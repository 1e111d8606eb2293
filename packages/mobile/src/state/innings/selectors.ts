import { createSelector } from '@reduxjs/toolkit';
import { foldGame, type Game } from '@rosinbook/shared/game';
import { getRestrictions, type PlanContext } from '@rosinbook/shared/innings';
import { seasonOf, type Day } from '@rosinbook/shared/time';
import { playingDay } from '../games/playingDay';
import { selectArms } from '../pitching/selectors';
import type { RootState } from '../rootReducer';
import { selectSeasonTables } from '../stats/selectors';

/** The pitch limits on `day` and the bench innings of that day's season. */
export const selectPlanContext = createSelector(
    [
        (state: RootState, teamId: string, day: Day) => selectArms(state, teamId, day),
        (state: RootState, teamId: string, day: Day) => selectSeasonTables(state, teamId, seasonOf(day)).innings,
        (_state: RootState, _teamId: string, _day: Day, currentPitcherId?: string) => currentPitcherId,
    ],
    (arms, { rows }, currentPitcherId): PlanContext => ({
        ...getRestrictions(arms, currentPitcherId),
        seasonBenchInnings: Object.fromEntries(rows.map(({ playerId, line }) => [playerId, line.bench ?? 0])),
    })
);

export const selectGamePlanContext = (state: RootState, game: Game): PlanContext =>
    selectPlanContext(state, game.teamId, playingDay(game), foldGame(game).now.us.field.P);

import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { workloadsOf } from '@rosinbook/shared/game';
import { armsOn, recentWorkloads, type Arm } from '@rosinbook/shared/pitching';
import type { Day } from '@rosinbook/shared/time';
import { selectFinalGames } from '../games/selectors';
import type { RootState } from '../rootReducer';

const NO_ARMS: Record<string, Arm> = {};

const teamArgument = (_state: RootState, teamId: string): string => teamId;
const dayArgument = (_state: RootState, _teamId: string, day: Day): Day => day;
const openWorkloads = weakMapMemoize(workloadsOf);

// The seasons are searched once a day, not once a pitch.
const selectFinalWorkloads = createSelector([selectFinalGames, dayArgument], (games, day) =>
    recentWorkloads(
        games.flatMap(({ workloads }) => workloads),
        day
    )
);

/** How each arm of a team stands on a day, unfinished games included. Empty while the team has no pitch limits. */
export const selectArms = createSelector(
    [
        (state: RootState, teamId: string) => state.teams.records[teamId]?.pitchLimits,
        (state: RootState) => state.games.records,
        selectFinalWorkloads,
        teamArgument,
        dayArgument,
    ],
    (limits, games, final, teamId, day) => {
        if (!limits) return NO_ARMS;
        const own = Object.values(games).filter((game) => game.teamId === teamId);
        const unfinished = (['suspended', 'inProgress'] as const).flatMap((state) => own.filter((game) => game.state === state));
        return armsOn(day, [...final, ...unfinished.flatMap((game) => openWorkloads(game))], limits);
    }
);

import { createSelector } from '@reduxjs/toolkit';
import { shortNames } from '@rosinbook/shared/roster';
import { teamRecordsSelector } from '../records';

/** A team's players by number, the archived included. */
export const selectAllPlayers = teamRecordsSelector(
    (state) => state.players.records,
    (one, other) => one.number - other.number
);

export const selectRoster = createSelector([selectAllPlayers], (players) => players.filter((player) => !player.archived));

/** Labels by player id. An archived namesake does not lengthen the label of someone still playing. */
export const selectShortNames = createSelector([selectAllPlayers, selectRoster], (everyone, roster) => ({
    ...shortNames(everyone),
    ...shortNames(roster),
}));

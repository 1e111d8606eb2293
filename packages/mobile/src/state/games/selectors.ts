import { createSelector } from '@reduxjs/toolkit';
import type { Game, GameSummary } from '@rosinbook/shared/game';
import { compareCodeUnits } from '@rosinbook/shared/sorting';
import { shallowEqual } from 'react-redux';
import { byId, teamRecordsSelector } from '../records';
import type { RootState } from '../rootReducer';

const compareDates = (first: { date: string }, second: { date: string }): number => compareCodeUnits(first.date, second.date);

/** A team's final games, oldest first. */
export const selectFinalGames = teamRecordsSelector<GameSummary>((state) => state.games.summaries, compareDates);

/** What a list says of a game, none of which a play changes. */
export type GameHeading = Pick<Game, 'id' | 'teamId' | 'opponent' | 'date' | 'homeAway' | 'state'>;

const latestHeadings = new Map<string, GameHeading>();

function headingOf({ id, teamId, opponent, date, homeAway, state }: Game): GameHeading {
    const heading = { id, teamId, opponent, date, homeAway, state };
    const latest = latestHeadings.get(id);
    if (latest && shallowEqual(latest, heading)) return latest;
    latestHeadings.set(id, heading);
    return heading;
}

const selectUnfinishedHeadings = createSelector([(state: RootState) => state.games.records], (records) =>
    byId(
        Object.values(records)
            .filter((game) => game.state !== 'final')
            .map(headingOf)
    )
);

/** A team's drafts and its suspended and running games, oldest first. The array stays the same while plays are scored. */
export const selectUnfinishedGames = teamRecordsSelector<GameHeading>(selectUnfinishedHeadings, compareDates);

/** The game that launch reopens: the one last scored or, if that is no longer in progress, the one with the latest date. */
export function selectGameInProgress(state: RootState): Game | undefined {
    const games = Object.values(state.games.records).filter(
        (game) => game.state === 'inProgress' && game.teamId in state.teams.records
    );
    return games.find(({ id }) => id === state.settings.activeGameId) ?? games.sort(compareDates).at(-1);
}

/** The teams played so far, latest first. */
export const selectOpponents = createSelector([selectFinalGames], (games) => [
    ...new Set(games.map(({ opponent }) => opponent).reverse()),
]);

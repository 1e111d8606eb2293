import type { Game, GameSummary } from '@rosinbook/shared/game';
import { teamRecordsSelector } from '../records';
import type { RootState } from '../rootReducer';

const byDate = (one: { date: string }, other: { date: string }): number =>
    Number(one.date > other.date) - Number(one.date < other.date);

/** A team's final games, oldest first. */
export const selectFinalGames = teamRecordsSelector<GameSummary>((state) => state.games.summaries, byDate);

/** The game that launch reopens. */
export function selectGameInProgress(state: RootState): Game | undefined {
    return Object.values(state.games.records)
        .filter((game) => game.state === 'inProgress' && game.teamId in state.teams.records)
        .sort(byDate)
        .at(-1);
}

import { remember, stepBack, stepForward } from '@rosinbook/shared/history';
import type { Lineup } from '@rosinbook/shared/lineup';
import type { Player } from '@rosinbook/shared/roster';
import { newId } from '../../services/ids';
import { selectRoster } from '../players/selectors';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { lineupSaved, lineupStepped } from './lineupsSlice';
import { selectLineupHistory, selectOpenLineup } from './selectors';

export type LineupChange = (lineup: Lineup, roster: readonly Player[]) => Lineup;

/** Makes a lineup its team's latest, and so the open one, even if the phone's clock has been set back. */
function touched(state: RootState, lineup: Lineup): Lineup {
    const latest = selectOpenLineup(state, lineup.teamId);
    const time = Math.max(Date.now(), latest ? Date.parse(latest.updatedAt) + 1 : 0);
    return { ...lineup, updatedAt: new Date(time).toISOString() };
}

export const openLineup =
    (lineup: Lineup): AppThunk =>
    (dispatch, getState) => {
        const state = getState();
        // Undoing a deletion can come after the team itself has gone.
        if (state.teams.records[lineup.teamId]) dispatch(lineupSaved(touched(state, lineup)));
    };

/** One undoable change to the open lineup. A team that has none starts from `blank`. */
export const editLineup =
    (blank: Lineup, change: LineupChange): AppThunk =>
    (dispatch, getState) => {
        const state = getState();
        const before = selectOpenLineup(state, blank.teamId) ?? { ...blank, id: newId() };
        const after = change(before, selectRoster(state, blank.teamId));
        if (JSON.stringify(after) === JSON.stringify(before)) return;
        dispatch(lineupStepped({ value: touched(state, after), history: remember(selectLineupHistory(state, before.id), before) }));
    };

const travel =
    (step: typeof stepBack) =>
    (teamId: string): AppThunk =>
    (dispatch, getState) => {
        const state = getState();
        const current = selectOpenLineup(state, teamId);
        const next = current && step(selectLineupHistory(state, current.id), current);
        if (!next) return;
        // Naming a lineup is not one of the steps.
        const value = touched(state, { ...next.value, name: current.name, draft: current.draft });
        dispatch(lineupStepped({ value, history: next.history }));
    };

export const undoLineup = travel(stepBack);
export const redoLineup = travel(stepForward);

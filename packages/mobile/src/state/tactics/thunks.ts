import { createTactic, saveBoard, type Backdrop, type Board, type Tactic } from '@rosinbook/shared/tactics';
import { newId } from '../../services/ids';
import type { AppThunk } from '../store';
import { selectActiveTeam } from '../teams/selectors';
import { NOT_STORED, selectBoard } from './selectors';
import { boardChanged } from './tacticsSlice';

export const putOnBoard =
    (tactic: Tactic, history?: Board['history']): AppThunk =>
    (dispatch, getState) => {
        const stamp = { id: tactic.id || newId(), teamId: selectActiveTeam(getState()).id, updatedAt: new Date().toISOString() };
        dispatch(boardChanged({ tactic: { ...tactic, ...stamp }, history }));
    };

export const changeBoard =
    (change: (board: Board) => Board): AppThunk =>
    (dispatch, getState) => {
        const board = selectBoard(getState(), selectActiveTeam(getState()).id);
        const changed = change(board);
        if (changed !== board) dispatch(putOnBoard(changed.tactic, changed.history));
    };

export const changeBackdrop = (change: Partial<Backdrop>): AppThunk =>
    changeBoard((board) => ({ ...board, tactic: { ...board.tactic, ...change } }));

export const startNewTactic = (): AppThunk => putOnBoard(createTactic(NOT_STORED));

export const duplicateTactic = (tactic: Tactic, name: string): AppThunk =>
    putOnBoard({ ...saveBoard({ tactic }, name).tactic, ...NOT_STORED });

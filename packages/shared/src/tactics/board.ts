import { emptyHistory, remember, stepBack, stepForward, type History, type HistoryStep } from '../history';
import { MAX_STROKES, type Stroke } from './strokes';
import { shownStrokes } from './tactic';
import type { Tactic } from './tacticSchema';

/** A play being edited. */
export interface Board {
    tactic: Tactic;
    history: History<Stroke[]>;
}

function take(board: Board, step: HistoryStep<Stroke[]> | undefined): Board {
    if (!step) return board;
    const { tactic } = board;
    return { history: step.history, tactic: { ...tactic, unsavedStrokes: step.value === tactic.strokes ? undefined : step.value } };
}

export const fitsBoard = (strokes: readonly Stroke[]): boolean => strokes.length <= MAX_STROKES;

/** One step of the history, whether it draws, moves, erases or clears. */
export function redrawBoard(board: Board, strokes: Stroke[]): Board {
    const shown = shownStrokes(board.tactic);
    const isSame = strokes === shown || strokes.length + shown.length === 0;
    return isSame || !fitsBoard(strokes) ? board : take(board, { value: strokes, history: remember(board.history, shown) });
}

export const clearBoard = (board: Board): Board => redrawBoard(board, []);
export const revertBoard = (board: Board): Board => redrawBoard(board, board.tactic.strokes);
export const undoOnBoard = (board: Board): Board => take(board, stepBack(board.history, shownStrokes(board.tactic)));
export const redoOnBoard = (board: Board): Board => take(board, stepForward(board.history, shownStrokes(board.tactic)));

export function saveBoard({ tactic }: Pick<Board, 'tactic'>, name: string): Board {
    return { history: emptyHistory(), tactic: { ...tactic, name, strokes: shownStrokes(tactic), unsavedStrokes: undefined } };
}

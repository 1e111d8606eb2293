import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isBlank, type Board, type Tactic } from '@rosinbook/shared/tactics';
import { addTeamRecordCases, type RecordsState } from '../records';

interface TacticsState extends RecordsState<Tactic> {
    histories: Record<string, Board['history']>;
    /** The play on each team's board. */
    openIds: Record<string, string>;
}

const initialState: TacticsState = { records: {}, histories: {}, openIds: {} };

export const tacticsSlice = createSlice({
    name: 'tactics',
    initialState,
    reducers: {
        boardChanged(state, { payload: { tactic, history } }: PayloadAction<Pick<Board, 'tactic'> & Partial<Board>>) {
            if (state.openIds[tactic.teamId] !== tactic.id) {
                const leftBlank = Object.values(state.records).filter((other) => other.teamId === tactic.teamId && isBlank(other));
                for (const { id } of leftBlank) delete state.records[id];
            }
            state.openIds[tactic.teamId] = tactic.id;
            state.records[tactic.id] = tactic;
            if (history) state.histories[tactic.id] = history;
        },
        tacticSaved(state, { payload }: PayloadAction<Tactic>) {
            state.records[payload.id] = payload;
        },
        tacticDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
        },
    },
    extraReducers: (builder) => addTeamRecordCases(builder, 'tactic', initialState),
});

export const { boardChanged, tacticSaved, tacticDeleted } = tacticsSlice.actions;

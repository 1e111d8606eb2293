import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import { summarizeGame, type Game, type GameSummary } from '@rosinbook/shared/game';
import { byId, dropTeam, recordsLoaded, teamDeleted } from '../records';

interface GamesState {
    /** Every unfinished game, and the final ones opened since launch. */
    records: Record<string, Game>;
    /** Every final game. Scoring a play leaves this alone, so season screens do no work during a game. */
    summaries: Record<string, GameSummary>;
}

const initialState: GamesState = { records: {}, summaries: {} };

export const gamesSlice = createSlice({
    name: 'games',
    initialState,
    reducers: {
        gameSaved(state, { payload: game }: PayloadAction<Game>) {
            // A shallow freeze stops Immer from walking the whole journal on every tap.
            state.records[game.id] = freeze(game);
            if (game.state === 'final') state.summaries[game.id] = summarizeGame(game);
            else if (game.id in state.summaries) delete state.summaries[game.id];
        },
        gameRead(state, { payload: game }: PayloadAction<Game>) {
            if (game.id in state.summaries) state.records[game.id] ??= freeze(game);
        },
        gameDeleted(state, { payload: id }: PayloadAction<string>) {
            delete state.records[id];
            delete state.summaries[id];
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(recordsLoaded, (_state, { payload }) => ({
                records: byId(payload.game),
                summaries: freeze(byId(payload.summary)),
            }))
            .addCase(teamDeleted, (state, { payload: teamId }) => {
                dropTeam(state.records, teamId);
                dropTeam(state.summaries, teamId);
            }),
});

export const { gameSaved, gameRead, gameDeleted } = gamesSlice.actions;

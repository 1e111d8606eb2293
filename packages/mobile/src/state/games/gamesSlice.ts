import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit';
import { foldGame, recordEvent, summarizeGame, updateOurPlayers, type Game, type GameSummary } from '@rosinbook/shared/game';
import type { Player } from '@rosinbook/shared/roster';
import { playerSaved, playersSaved } from '../players/playersSlice';
import { byId, dropTeam, recordsLoaded, teamDeleted } from '../records';

interface GamesState {
    /** Every unfinished game, and the final ones opened since launch. */
    records: Record<string, Game>;
    /** Every final game. Scoring a play leaves this alone, so season screens do no work during a game. */
    summaries: Record<string, GameSummary>;
}

const initialState: GamesState = { records: {}, summaries: {} };

/** A game holds its own copy of each name and number. An unfinished game follows the roster; a final one keeps its copy. */
function updatePlayersInGames(state: GamesState, players: Player[]): void {
    // `foldGame` memoises by identity, so it needs the games themselves instead of Immer's drafts.
    for (const game of Object.values(original(state.records) ?? {})) {
        if (game.state !== 'inProgress' && game.state !== 'suspended') continue;
        const event = updateOurPlayers(foldGame(game).now, players);
        if (event) state.records[game.id] = freeze(recordEvent(game, event));
    }
}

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
            .addCase(playerSaved, (state, { payload: player }) => updatePlayersInGames(state, [player]))
            .addCase(playersSaved, (state, { payload: players }) => updatePlayersInGames(state, players))
            .addCase(teamDeleted, (state, { payload: teamId }) => {
                dropTeam(state.records, teamId);
                dropTeam(state.summaries, teamId);
            }),
});

export const { gameSaved, gameRead, gameDeleted } = gamesSlice.actions;

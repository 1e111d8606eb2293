import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '@rosinbook/shared/storage';
import { gameSaved } from '../games/gamesSlice';
import { recordsLoaded } from '../records';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
            Object.assign(state, payload);
        },
    },
    extraReducers: (builder) =>
        builder
            .addCase(recordsLoaded, (_state, { payload }) => payload.settings[0] ?? DEFAULT_SETTINGS)
            .addCase(gameSaved, (state, { payload: game }) => {
                if (game.state === 'inProgress') state.activeGameId = game.id;
            }),
});

export const { settingsChanged } = settingsSlice.actions;

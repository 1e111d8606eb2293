import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '@rosinbook/shared/storage';
import { recordsLoaded } from '../records';

export const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged(state, { payload }: PayloadAction<Partial<Settings>>) {
            Object.assign(state, payload);
        },
    },
    extraReducers: (builder) => builder.addCase(recordsLoaded, (_state, { payload }) => payload.settings[0] ?? DEFAULT_SETTINGS),
});

export const { settingsChanged } = settingsSlice.actions;

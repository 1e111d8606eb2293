import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Unreadable } from './repository';

interface StorageStatus {
    writesFailing: boolean;
    unreadable: Unreadable[];
    /** Another browser tab has the data now. */
    takenOver: boolean;
    /** Launch found a restore that was cut short, and undid it. */
    restoreUndone: boolean;
}

const initialState: StorageStatus = { writesFailing: false, unreadable: [], takenOver: false, restoreUndone: false };

export const storageSlice = createSlice({
    name: 'storage',
    initialState,
    reducers: {
        storageStatusChanged: (state, { payload }: PayloadAction<Partial<StorageStatus>>) => ({ ...state, ...payload }),
    },
});

export const { storageStatusChanged } = storageSlice.actions;

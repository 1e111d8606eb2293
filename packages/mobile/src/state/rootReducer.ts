import { combineSlices } from '@reduxjs/toolkit';
import { broadcastsSlice } from './broadcasts/broadcastsSlice';
import { gamesSlice } from './games/gamesSlice';
import { lineupsSlice } from './lineups/lineupsSlice';
import { storageSlice } from './persistence/storageSlice';
import { playersSlice } from './players/playersSlice';
import { scheduleSlice } from './schedule/scheduleSlice';
import { settingsSlice } from './settings/settingsSlice';
import { tacticsSlice } from './tactics/tacticsSlice';
import { teamsSlice } from './teams/teamsSlice';

export const rootReducer = combineSlices(
    broadcastsSlice,
    gamesSlice,
    lineupsSlice,
    playersSlice,
    scheduleSlice,
    settingsSlice,
    storageSlice,
    tacticsSlice,
    teamsSlice
);

export type RootState = ReturnType<typeof rootReducer>;

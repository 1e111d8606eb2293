import { pressKey, type JournalEvent, type KeyPress, type ScoringKey } from '@rosinbook/shared/game';
import { continueGame, recordInGame, type BuildEvent } from '../games/thunks';
import type { AppThunk } from '../store';

/** Scoring in a suspended game resumes it, so that the pitches count on the day they are thrown. */
export const scoreInGame =
    (gameId: string, source: JournalEvent | BuildEvent): AppThunk =>
    (dispatch, getState) => {
        if (getState().games.records[gameId]?.state === 'suspended') dispatch(continueGame(gameId));
        dispatch(recordInGame(gameId, source));
    };

/** Records what a key stands for, unless it is refused or has to be asked first. */
export const pressScoringKey =
    (gameId: string, key: ScoringKey): AppThunk<KeyPress | undefined> =>
    (dispatch, getState) => {
        const game = getState().games.records[gameId];
        const press = game && pressKey(game, key);
        if (press?.event && !press.askFirst) dispatch(scoreInGame(gameId, press.event));
        return press;
    };

import { pressKey, resumeGameOn, type JournalEvent, type KeyPress, type ScoringKey } from '@rosinbook/shared/game';
import { toDay } from '@rosinbook/shared/time';
import { recordInGame, type BuildEvent } from '../games/thunks';
import type { AppThunk } from '../store';

/** Scoring in a suspended game resumes it, so that the pitches count on the day they are thrown. */
export const scoreInGame =
    (gameId: string, source: JournalEvent | BuildEvent): AppThunk =>
    (dispatch) => {
        dispatch(recordInGame(gameId, (_now, { state }) => (state === 'suspended' ? resumeGameOn(toDay(new Date())) : undefined)));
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

import { RefusedError } from '@rosinbook/shared/protocol';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../store';
import { sessionChanged, type Problem } from './broadcastsSlice';

export const SESSION_SECRET = 'session';

/** An iPhone's keychain outlives the app, so a token counts only beside the user id in the app's own storage. */
export const restoreSession =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { services }) => {
        const { settings, broadcasts } = getState();
        if (!settings.googleUserId || broadcasts.account.token) return;
        const token = await services.sharing?.secrets.get(SESSION_SECRET);
        if (token) dispatch(sessionChanged({ token }));
    };

/** Broadcasts keep their links and their queues, and carry on at the next sign-in. */
export const signOut =
    (problem?: Problem): AppThunk =>
    (dispatch, _getState, { services }) => {
        dispatch(sessionChanged({ problem }));
        dispatch(settingsChanged({ googleUserId: undefined }));
        services.sharing?.secrets.remove(SESSION_SECRET).catch(() => undefined);
    };

/** Names a failed call for the screen, and returns the coach to the prompt if the session was refused. */
export const diagnose =
    (error: unknown): AppThunk<Problem> =>
    (dispatch) => {
        if (!(error instanceof RefusedError) || error.refusal === 'gone') return 'unreachable';
        if (error.refusal === 'signedOut') dispatch(signOut(error.refusal));
        return error.refusal;
    };

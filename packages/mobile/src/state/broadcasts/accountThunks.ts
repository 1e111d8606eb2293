import type { BroadcastChoices } from '@rosinbook/shared/broadcast';
import type { Language } from '@rosinbook/shared/i18n';
import type { SignInProof } from '@rosinbook/shared/protocol';
import { settingsChanged } from '../settings/settingsSlice';
import type { AppThunk } from '../store';
import { accountChanged, broadcastsForgotten, sessionChanged } from './broadcastsSlice';
import { diagnose, SESSION_SECRET, signOut } from './session';
import { goLive } from './thunks';

export const promptSignIn =
    (toPublish?: { gameId: string; choices: BroadcastChoices }): AppThunk =>
    (dispatch, _getState, { services }) => {
        dispatch(accountChanged({ toPublish, problem: undefined }));
        services.sharing?.signIn.prompt().catch(() => dispatch(accountChanged({ problem: 'noPrompt' })));
    };

export const finishSignIn =
    (proof: SignInProof, language: Language): AppThunk<Promise<void>> =>
    async (dispatch, getState, { services: { sharing } }) => {
        if (!sharing) return;
        const { toPublish } = getState().broadcasts.account;
        dispatch(accountChanged({ busy: true }));
        try {
            const { token, userId } = await sharing.broadcast.startSession(proof);
            // A keychain that refuses costs only a prompt at the next launch.
            await sharing.secrets.set(SESSION_SECRET, token).catch(() => undefined);
            dispatch(settingsChanged({ googleUserId: userId }));
            dispatch(sessionChanged({ token }));
            if (toPublish) await dispatch(goLive(toPublish.gameId, language, toPublish.choices));
        } catch (error) {
            dispatch(accountChanged({ busy: false, problem: dispatch(diagnose(error)) }));
        }
    };

/** Resolves to whether the server has deleted the account, and with it every broadcast. */
export const deleteAccount =
    (): AppThunk<Promise<boolean>> =>
    async (dispatch, getState, { services: { sharing } }) => {
        const { broadcasts, settings } = getState();
        if (!sharing || !broadcasts.account.token) return false;
        dispatch(accountChanged({ busy: true, problem: undefined }));
        try {
            await sharing.broadcast.deleteAccount(broadcasts.account.token);
        } catch (error) {
            dispatch(accountChanged({ busy: false, problem: dispatch(diagnose(error)) }));
            return false;
        }
        const owned = Object.values(getState().broadcasts.records).filter(({ userId }) => userId === settings.googleUserId);
        dispatch(broadcastsForgotten(owned.map(({ id }) => id)));
        dispatch(signOut());
        return true;
    };

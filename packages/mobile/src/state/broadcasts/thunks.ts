import { feedOf, getDefaultChoices, type BroadcastChoices } from '@rosinbook/shared/broadcast';
import type { Language } from '@rosinbook/shared/i18n';
import { RefusedError } from '@rosinbook/shared/protocol';
import type { AppThunk } from '../store';
import { activityChanged, broadcastChanged, broadcastPublished, broadcastsForgotten } from './broadcastsSlice';
import { selectPendingDeletions } from './selectors';
import { diagnose } from './session';

/** Another account's broadcast waits until that account signs in, or the server lets it expire. */
export const sendDeletions =
    (): AppThunk<Promise<void>> =>
    async (dispatch, getState, { services: { sharing } }) => {
        const { token } = getState().broadcasts.account;
        if (!sharing || !token) return;
        for (const { id, broadcastId } of selectPendingDeletions(getState())) {
            const refusal = await sharing.broadcast.remove(token, broadcastId).catch((error: unknown) => {
                if (error instanceof RefusedError && error.refusal !== 'signedOut') return error.refusal;
                throw error;
            });
            if (refusal !== 'notOwner') dispatch(broadcastsForgotten([id]));
        }
    };

/** Gets a game its link. It does nothing for a game that has one, or while signed out. */
export const goLive =
    (id: string, language: Language, formChoices?: BroadcastChoices): AppThunk<Promise<void>> =>
    async (dispatch, getState, { services: { sharing } }) => {
        const { broadcasts, games, teams, settings } = getState();
        const { token } = broadcasts.account;
        const { googleUserId: userId = '' } = settings;
        const game = games.records[id];
        const team = game && teams.records[game.teamId];
        if (!sharing || !token || !team || broadcasts.records[id] || broadcasts.activity[id]?.publishing) return;

        const choices = formChoices ?? getDefaultChoices(team);
        dispatch(activityChanged({ id, publishing: true, problem: undefined }));
        try {
            // First, or the server would hand back this game's old link, only to have it deleted.
            await dispatch(sendDeletions());
            const { details } = feedOf(game, team, language, choices);
            const { broadcastId, link } = await sharing.broadcast.publish(token, { gameId: id, details });
            dispatch(broadcastPublished({ ...choices, id, teamId: team.id, userId, broadcastId, link }));
        } catch (error) {
            dispatch(activityChanged({ id, publishing: false, problem: dispatch(diagnose(error)) }));
        }
    };

export const stopBroadcast =
    (id: string): AppThunk =>
    (dispatch, getState) => {
        dispatch(broadcastChanged({ id, stoppedAtSeq: getState().games.records[id]?.journal.length }));
    };

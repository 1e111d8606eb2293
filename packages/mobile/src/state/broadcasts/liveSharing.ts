import { feedOf, type BroadcastRecord, type BroadcastService, type Feed, type Publisher } from '@rosinbook/shared/broadcast';
import type { Language } from '@rosinbook/shared/i18n';
import { RETENTION_DAYS, type Cancel, type Timers } from '@rosinbook/shared/protocol';
import { differenceInDays } from 'date-fns/differenceInDays';
import { gameRead } from '../games/gamesSlice';
import { readGames } from '../persistence/thunks';
import type { AppStore } from '../store';
import { broadcastChanged, broadcastDeleted, broadcastsForgotten } from './broadcastsSlice';
import { publishGame } from './gamePublisher';
import { selectPendingDeletions } from './selectors';
import { diagnose } from './session';
import { sendDeletions } from './thunks';

const DELETION_RETRY_MS = 15_000;

interface LiveSharing {
    /** Tries every connection at once, for a return to the foreground. */
    wake: () => void;
    stop: () => void;
}

/** Watches the store, and keeps the server in line with every published game. Scoring never calls it, and so never waits for it. */
export function startLiveSharing(store: AppStore, service: BroadcastService, timers: Timers, language: Language): LiveSharing {
    const { dispatch, getState } = store;
    /** By session and broadcast. */
    const publishers = new Map<string, Publisher>();
    const beingRead = new Set<string>();
    let deletionsTried = '';
    let isStopped = false;
    let cancelReview: Cancel | undefined;
    let cancelRetry: Cancel | undefined;

    async function readGame(id: string): Promise<void> {
        beingRead.add(id);
        const [game] = await dispatch(readGames([id]));
        beingRead.delete(id);
        if (game) dispatch(gameRead(game));
    }

    /** The feed, if the server lacks some of it. Tidies a record that has outlived its game or its broadcast. */
    function unsentFeed(record: BroadcastRecord): Feed | undefined {
        const { games, teams, storage } = getState();
        const { id, settled } = record;
        const game = games.records[id];
        const team = game && teams.records[record.teamId];

        if (settled && differenceInDays(Date.now(), settled.at) > RETENTION_DAYS) dispatch(broadcastsForgotten([id]));
        else if (team) {
            const feed = feedOf(game, team, language, record);
            if (feed.mark === settled?.mark) return undefined;
            if (settled) dispatch(broadcastChanged({ id, settled: undefined }));
            return feed;
        } else if (game || storage.unreadable.some((value) => value.id === id)) return undefined;
        else if (!games.summaries[id]) dispatch(broadcastDeleted(id));
        else if (!settled && !beingRead.has(id)) void readGame(id);
        return undefined;
    }

    function reviewPublishers(): void {
        const { records, activity, account } = getState().broadcasts;
        const { token } = account;
        const idle = new Map(publishers);
        for (const record of Object.values(records)) {
            const feed = !record.deleting && unsentFeed(record);
            if (!feed || !token || activity[record.id]?.problem) continue;
            const key = token + record.broadcastId;
            if (idle.delete(key)) publishers.get(key)?.update(feed);
            else publishers.set(key, publishGame(dispatch, { service, timers, token }, record, feed));
        }
        for (const [key, publisher] of idle) {
            publishers.delete(key);
            publisher.close();
        }
    }

    function reviewDeletions(): void {
        const wanted = [getState().broadcasts.account.token, ...selectPendingDeletions(getState()).map(({ id }) => id)].join();
        if (wanted === deletionsTried) return;
        deletionsTried = wanted;
        dispatch(sendDeletions()).catch((error: unknown) => {
            cancelRetry?.();
            if (!isStopped && dispatch(diagnose(error)) === 'unreachable')
                cancelRetry = timers.after(DELETION_RETRY_MS, retryDeletions);
        });
    }

    function retryDeletions(): void {
        deletionsTried = '';
        reviewDeletions();
    }

    /** A moment later, so that a tap is drawn and written first. */
    function scheduleReview(): void {
        if (publishers.size === 0 && Object.keys(getState().broadcasts.records).length === 0) return;
        cancelReview ??= timers.after(0, () => {
            cancelReview = undefined;
            reviewPublishers();
            reviewDeletions();
        });
    }

    const unsubscribe = store.subscribe(scheduleReview);
    scheduleReview();

    return {
        wake: () => {
            publishers.forEach((publisher) => publisher.wake());
            retryDeletions();
        },
        stop: () => {
            isStopped = true;
            unsubscribe();
            cancelReview?.();
            cancelRetry?.();
            publishers.forEach((publisher) => publisher.close());
        },
    };
}

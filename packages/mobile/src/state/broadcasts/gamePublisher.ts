import {
    startPublisher,
    type BroadcastRecord,
    type Feed,
    type Publisher,
    type PublisherOptions,
} from '@rosinbook/shared/broadcast';
import type { AppDispatch } from '../store';
import { activityChanged, broadcastChanged, broadcastsForgotten } from './broadcastsSlice';
import { signOut } from './session';

type Connection = Pick<PublisherOptions, 'service' | 'timers' | 'token'>;

/** One game's publisher, reporting to the store. An acknowledgement changes nothing there: only losing or finding the server does. */
export function publishGame(dispatch: AppDispatch, connection: Connection, record: BroadcastRecord, feed: Feed): Publisher {
    const { id, broadcastId } = record;
    let ackedSeq = record.ackedSeq ?? feed.entries.length;
    let isOnline = false;

    function goOffline(): void {
        isOnline = false;
        dispatch(broadcastChanged({ id, ackedSeq }));
        dispatch(activityChanged({ id, online: false }));
    }

    const publisher = startPublisher({
        ...connection,
        broadcastId,
        feed,
        onAcked: (seq) => {
            ackedSeq = seq;
            if (isOnline) return;
            isOnline = true;
            dispatch(activityChanged({ id, online: true }));
            dispatch(broadcastChanged({ id, ackedSeq: undefined }));
        },
        onCrowd: (crowd) => dispatch(activityChanged({ id, crowd })),
        onSettled: ({ mark }) => dispatch(broadcastChanged({ id, settled: { mark, at: new Date().toISOString() } })),
        onDown: (refusal) => {
            goOffline();
            if (refusal === 'gone') dispatch(broadcastsForgotten([id]));
            else if (refusal === 'signedOut') dispatch(signOut(refusal));
            else if (refusal) dispatch(activityChanged({ id, problem: refusal }));
        },
    });

    return {
        ...publisher,
        close: () => {
            publisher.close();
            if (isOnline) goOffline();
        },
    };
}

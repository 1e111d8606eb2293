import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { BroadcastChoices, BroadcastRecord } from '@rosinbook/shared/broadcast';
import type { Crowd, Refusal } from '@rosinbook/shared/protocol';
import { byId, recordsLoaded, type RecordsState } from '../records';

export type Problem = Exclude<Refusal, 'gone'> | 'unreachable' | 'noPrompt';

interface Activity {
    publishing?: boolean;
    online?: boolean;
    problem?: Problem;
    crowd?: Crowd;
}

interface Account {
    token?: string;
    busy?: boolean;
    problem?: Problem;
    /** The game that the coach is signing in to publish. */
    toPublish?: { gameId: string; choices: BroadcastChoices };
}

interface BroadcastsState extends RecordsState<BroadcastRecord> {
    /** By game id. */
    activity: Record<string, Activity>;
    account: Account;
}

const initialState: BroadcastsState = { records: {}, activity: {}, account: {} };

export const broadcastsSlice = createSlice({
    name: 'broadcasts',
    initialState,
    reducers: {
        broadcastPublished(state, { payload: record }: PayloadAction<BroadcastRecord>) {
            state.records[record.id] = record;
            delete state.activity[record.id];
        },
        broadcastChanged(state, { payload }: PayloadAction<Pick<BroadcastRecord, 'id'> & Partial<BroadcastRecord>>) {
            Object.assign(state.records[payload.id] ?? {}, payload);
        },
        /** Frees the game for a new link at once, and leaves the old one to be deleted when the server can be reached. */
        broadcastDeleted(state, { payload: gameId }: PayloadAction<string>) {
            const record = state.records[gameId];
            if (!record) return;
            const id = `deleting-${record.broadcastId}`;
            state.records[id] = { ...record, id, deleting: true };
            delete state.records[gameId];
            delete state.activity[gameId];
        },
        /** For broadcasts that the server no longer has. */
        broadcastsForgotten(state, { payload: ids }: PayloadAction<string[]>) {
            for (const id of ids) {
                delete state.records[id];
                delete state.activity[id];
            }
        },
        activityChanged(state, { payload: { id, ...change } }: PayloadAction<{ id: string } & Activity>) {
            Object.assign((state.activity[id] ??= {}), change);
        },
        accountChanged(state, { payload }: PayloadAction<Account>) {
            Object.assign(state.account, payload);
        },
        sessionChanged(state, { payload }: PayloadAction<Pick<Account, 'token' | 'problem'>>) {
            state.account = payload;
            state.activity = {};
        },
    },
    extraReducers: (builder) =>
        builder.addCase(recordsLoaded, (state, { payload }) => {
            state.records = byId(payload.broadcast);
        }),
});

export const {
    accountChanged,
    activityChanged,
    broadcastChanged,
    broadcastDeleted,
    broadcastPublished,
    broadcastsForgotten,
    sessionChanged,
} = broadcastsSlice.actions;

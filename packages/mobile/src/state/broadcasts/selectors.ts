import type { BroadcastRecord } from '@rosinbook/shared/broadcast';
import type { RootState } from '../rootReducer';

export type SharingPhase = 'off' | 'connecting' | 'live' | 'waiting' | 'signIn' | 'blocked' | 'stopped' | 'ended';

interface Sharing {
    phase: SharingPhase;
    /** Viewers while live; entries not yet acknowledged while waiting. */
    count?: number;
}

export const selectIsSignedIn = (state: RootState): boolean => state.broadcasts.account.token !== undefined;

export const selectPendingDeletions = (state: RootState): BroadcastRecord[] =>
    Object.values(state.broadcasts.records).filter(({ deleting }) => deleting);

/** Compare its results with `shallowEqual`. */
export function selectSharing(state: RootState, gameId: string): Sharing {
    const record = state.broadcasts.records[gameId];
    const game = state.games.records[gameId];
    const { publishing, online, problem, crowd } = state.broadcasts.activity[gameId] ?? {};

    if (!record || !game) return { phase: publishing ? 'connecting' : 'off' };
    if (record.stoppedAtSeq !== undefined || game.state === 'suspended') return { phase: 'stopped' };
    if (game.state === 'final' && (record.settled || online)) return { phase: 'ended' };
    if (!selectIsSignedIn(state)) return { phase: 'signIn' };
    if (problem) return { phase: 'blocked' };
    if (online) return { phase: 'live', count: crowd?.viewers ?? 0 };
    const count = game.journal.length - (record.ackedSeq ?? game.journal.length);
    return count > 0 ? { phase: 'waiting', count } : { phase: 'connecting' };
}

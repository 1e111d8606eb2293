import { COACH_HEARTBEAT_MS, DEADLINE_MS } from '@rosinbook/shared/protocol';

/** Counts by address are per process, and sized for a whole grandstand on one carrier or Wi-Fi address. */
export const DEFAULT_LIMITS = {
    coachMessageBytes: 128 * 1024,
    spectatorMessageBytes: 256,
    entriesPerGame: 5000,
    journalBytes: 1024 * 1024,
    broadcastsPerUser: 200,
    pageRequestsPerMinute: 6000,
    coachRequestsPerMinute: 600,
    handshakesPerMinute: 12_000,
    socketsPerAddress: 3000,
    socketsPerProcess: 15_000,
    /** Enough to send the longest game twice over. */
    coachMessagesPerMinute: 10_000,
    spectatorMessagesPerMinute: 600,
    /** Unsent bytes past which a socket is dropped as too slow. Above the largest snapshot. */
    backlogBytes: 1536 * 1024,
    coachSilenceMs: COACH_HEARTBEAT_MS + DEADLINE_MS,
    /** A hidden tab's timers may run only once a minute. */
    spectatorSilenceMs: 90_000,
    /** How often viewers and cheers are counted. */
    crowdIntervalMs: 500,
};

export type Limits = typeof DEFAULT_LIMITS;

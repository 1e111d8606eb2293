export const CHEER_INTERVAL_MS = 1000;
export const RETENTION_DAYS = 30;

/** How often each end says that it is still there. Spectators are told of a silent coach, so the coach's is short. */
export const COACH_HEARTBEAT_MS = 4000;
export const SPECTATOR_HEARTBEAT_MS = 10_000;

/** The longest wait for a socket to open, or for an answer on an open one. */
export const DEADLINE_MS = 6000;

/** The most entries that a coach sends before waiting for their acknowledgements. */
export const ENTRIES_IN_FLIGHT = 100;

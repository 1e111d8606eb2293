import type { GameSetup, JournalEntry } from '../game';
import type { Language } from '../i18n';
import type { Uniform } from '../uniform';
import type { Cheer, CheerCounts } from './cheers';

export type BroadcastStatus = 'live' | 'stopped' | 'ended';

/** All that spectators are told besides the journal. Any of it can change during a game. */
export interface BroadcastDetails {
    setup: GameSetup;
    teamName: string;
    opponent: string;
    uniform: Uniform;
    /** The coach's, for the link preview. */
    language: Language;
    pitchLimit?: number;
    youtubeId?: string;
}

export interface SignInProof {
    idToken: string;
    /** Its SHA-256 is the token's nonce. */
    secret: string;
}

export interface Session {
    token: string;
    userId: string;
}

export interface PublishRequest {
    gameId: string;
    details: BroadcastDetails;
}

export interface Published {
    broadcastId: string;
    link: string;
    qrPayload: string;
}

export interface EndRequest {
    status: Exclude<BroadcastStatus, 'live'>;
    /** From the latest acknowledgement, so that a request delayed past a newer socket does nothing. */
    turn?: number;
}

/** What the server has committed. The marks are the coach's own fingerprints, handed back unread. */
export interface Held {
    /** Grows each time a socket opens the broadcast; only the latest may write. */
    turn: number;
    seq: number;
    journalMark: string;
    detailsMark: string;
    status: BroadcastStatus;
}

export interface Crowd {
    viewers: number;
    coachOnline: boolean;
    cheers: CheerCounts;
}

export interface Ping {
    type: 'ping';
}

export interface Pong {
    type: 'pong';
}

/** Each is answered by one `ack`, or an entry by a `gap`. */
export type CoachMessage = { broadcastId: string } & (
    | { type: 'open' }
    | ({ type: 'entry'; mark: string } & JournalEntry)
    | { type: 'details'; details: BroadcastDetails; mark: string }
    /** Empties the journal, when the server's is not the start of the phone's. */
    | { type: 'restart' }
    /** Makes a stopped or ended broadcast live again. */
    | { type: 'resume' }
);

export type CrowdMessage = { type: 'crowd'; crowd: Crowd };

export type MessageToCoach = ({ type: 'ack' } & Held) | { type: 'gap'; wanted: number } | CrowdMessage;

export type SpectatorMessage =
    { type: 'watch'; broadcastId: string; epoch: number; seq: number } | { type?: undefined; cheer: Cheer };

/** Keep the first `after` entries already held, and add `entries`. */
export interface Snapshot {
    type: 'snapshot';
    /** Grows with each restart of the journal. */
    epoch: number;
    status: BroadcastStatus;
    details: BroadcastDetails;
    after: number;
    entries: JournalEntry[];
}

export type MessageToSpectator = Snapshot | ({ type: 'entry' } & JournalEntry) | CrowdMessage;

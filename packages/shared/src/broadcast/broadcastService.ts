import type { EndRequest, Published, PublishRequest, Session, SignInProof, Socket } from '../protocol';

/** The API as the app sees it. A call rejects with `RefusedError` when trying again cannot help. */
export interface BroadcastService {
    startSession: (proof: SignInProof) => Promise<Session>;
    deleteAccount: (token: string) => Promise<void>;
    publish: (token: string, request: PublishRequest) => Promise<Published>;
    end: (token: string, broadcastId: string, request: EndRequest) => Promise<void>;
    remove: (token: string, broadcastId: string) => Promise<void>;
    /** Opens the socket on which entries are sent and acknowledged. */
    dial: (token: string) => Socket;
}

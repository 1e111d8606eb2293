import type { Logger } from 'pino';
import type { IdTokenVerifier } from '../services/googleVerifier';
import type { Limits } from './limits';

export interface ApiOptions {
    databaseUrl: string;
    host: string;
    port: number;
    /** The origin in spectators' links. By default, the address listened on. */
    publicUrl?: string;
    sessionSecret: string;
    verifyIdToken: IdTokenVerifier;
    /** Turns on the pages that take a browser to Google and back. */
    google?: GoogleOptions;
    /** Origins from which the app's web build may call the API. */
    appOrigins?: string[];
    /** How many reverse proxies stand in front, each adding to X-Forwarded-For. */
    trustedProxies?: number;
    pageDir?: string;
    limits?: Partial<Limits>;
    log: Logger;
}

export interface GoogleOptions {
    clientId: string;
    appScheme: string;
    webAppOrigin?: string;
}

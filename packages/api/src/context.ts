import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Limits } from './config/limits';
import type { Accounts } from './services/accounts';
import type { Broadcasts } from './services/broadcasts';
import type { Rooms } from './websocket/rooms';

/** What routes and sockets share in one running API. */
export interface Context {
    pool: Pool;
    accounts: Accounts;
    broadcasts: Broadcasts;
    rooms: Rooms;
    limits: Limits;
    publicUrl: string;
    trustedProxies: number;
    log: Logger;
}

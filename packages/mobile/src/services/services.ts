import type { BroadcastService } from '@rosinbook/shared/broadcast';
import type { Files } from './files/files';
import type { Photos } from './photos/photos';
import type { Secrets, SignIn } from './signIn/signIn';
import type { KeyValueStorage } from './storage/keyValueStorage';

export interface SharingServices {
    signIn: SignIn;
    broadcast: BroadcastService;
    secrets: Secrets;
}

/** All that the app needs from outside itself. An entry point hands these to the root. */
export interface Services {
    storage: KeyValueStorage;
    files: Files;
    photos: Photos;
    /** Absent in a build that was given no server's address. */
    sharing?: SharingServices;
}

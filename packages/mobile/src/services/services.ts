import type { Files } from './files/files';
import type { Photos } from './photos/photos';
import type { KeyValueStorage } from './storage/keyValueStorage';

/** All that the app needs from outside itself. An entry point hands these to the root. */
export interface Services {
    storage: KeyValueStorage;
    files: Files;
    photos: Photos;
}

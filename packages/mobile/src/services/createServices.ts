import { deviceFiles } from './files/deviceFiles';
import { createPhotoStore } from './photos/photoStore';
import { pickPhoto } from './photos/pickPhoto';
import type { Services } from './services';
import { createDeviceStorage } from './storage/deviceStorage';

/** Each namespace is a separate set of teams, games and photos. */
export function createDeviceServices(namespace = 'rosinbook'): Pick<Services, 'storage' | 'files' | 'photos'> {
    return {
        storage: createDeviceStorage(namespace),
        files: deviceFiles,
        photos: { ...createPhotoStore(namespace), pick: pickPhoto },
    };
}

import { createApiBroadcast } from './broadcast/apiBroadcast';
import { deviceFiles } from './files/deviceFiles';
import { createPhotoStore } from './photos/photoStore';
import { pickPhoto } from './photos/pickPhoto';
import type { Services, SharingServices } from './services';
import { createDeviceSecrets } from './signIn/deviceSecrets';
import { createGoogleSignIn } from './signIn/googleSignIn';
import { createDeviceStorage } from './storage/deviceStorage';

const DEFAULT_NAMESPACE = 'rosinbook';

/** Each namespace is a separate set of teams, games and photos. */
export function createDeviceServices(namespace = DEFAULT_NAMESPACE): Pick<Services, 'storage' | 'files' | 'photos'> {
    return {
        storage: createDeviceStorage(namespace),
        files: deviceFiles,
        photos: { ...createPhotoStore(namespace), pick: pickPhoto },
    };
}

export function createSharingServices(apiUrl: string, namespace = DEFAULT_NAMESPACE): SharingServices {
    const { origin } = new URL(apiUrl);
    const secrets = createDeviceSecrets(namespace);
    return { secrets, signIn: createGoogleSignIn(origin, secrets), broadcast: createApiBroadcast(origin) };
}

import { createApiClient } from '@rosinbook/shared/broadcast';
import { timersOf } from '@rosinbook/shared/protocol';
import { openSocket } from './broadcast/openSocket';
import type { SharingServices } from './services';
import { createDeviceSecrets } from './signIn/deviceSecrets';
import { createGoogleSignIn } from './signIn/googleSignIn';

export function createSharingServices(apiUrl: string, namespace = 'rosinbook'): SharingServices {
    const { origin } = new URL(apiUrl);
    const secrets = createDeviceSecrets(namespace);
    return {
        secrets,
        signIn: createGoogleSignIn(origin, secrets),
        broadcast: createApiClient(origin, { fetch, openSocket, timers: timersOf(globalThis) }),
    };
}

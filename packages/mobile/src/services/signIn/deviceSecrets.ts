import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { Secrets } from './signIn';

export function createDeviceSecrets(namespace: string): Secrets {
    return {
        // Android's backup brings a secret to a new phone without the key that opens it.
        get: (name) => getItemAsync(`${namespace}.${name}`).catch(() => null),
        set: (name, text) => setItemAsync(`${namespace}.${name}`, text),
        remove: (name) => deleteItemAsync(`${namespace}.${name}`),
    };
}

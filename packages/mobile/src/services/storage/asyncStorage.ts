import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './keyValueStorage';

export function createAsyncStorage(namespace: string): KeyValueStorage {
    const prefix = `${namespace}/`;
    return {
        keys: async () =>
            (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length)),
        get: (key) => AsyncStorage.getItem(prefix + key),
        async getMany(keys) {
            const texts = new Map(await AsyncStorage.multiGet(keys.map((key) => prefix + key)));
            return keys.map((key) => texts.get(prefix + key) ?? null);
        },
        set: (key, text) => AsyncStorage.setItem(prefix + key, text),
        remove: (key) => AsyncStorage.removeItem(prefix + key),
    };
}

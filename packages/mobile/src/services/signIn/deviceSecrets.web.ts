import { createAsyncStorage } from '../storage/asyncStorage';
import type { Secrets } from './signIn';

/** A browser has no keychain. */
export const createDeviceSecrets = (namespace: string): Secrets => createAsyncStorage(`${namespace}-secrets`);

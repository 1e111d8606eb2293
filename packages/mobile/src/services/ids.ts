import { getRandomValues } from 'expo-crypto';

/** Twelve letters and digits. A game repeats its players' ids many times, so a UUID would triple its size. */
export function newId(): string {
    return Array.from(getRandomValues(new Uint8Array(12)), (byte) => (byte % 36).toString(36)).join('');
}

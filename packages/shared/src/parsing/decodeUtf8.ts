/** Returns undefined if `bytes` is not valid UTF-8. Removes a byte order mark. */
export function decodeUtf8(bytes: Uint8Array): string | undefined {
    try {
        return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    } catch {
        return undefined;
    }
}

import type { Files } from '../../services/files/files';

/** Lets the coach pick a file, and reads it unless it is too large. Undefined if nothing was picked. */
export async function readPickedFile<Content>(
    files: Files,
    maxBytes: number,
    read: (bytes: Uint8Array) => Content
): Promise<Content | 'tooLarge' | 'unreadable' | undefined> {
    try {
        const file = await files.pick();
        if (!file) return undefined;
        return file.size > maxBytes ? 'tooLarge' : read(await file.bytes());
    } catch {
        return 'unreadable';
    }
}

import type { ParseResult } from '@rosinbook/shared/parsing';
import type { Files } from '../../services/files/files';

export type FileErrorCode = 'tooLarge' | 'readFailed';

/** Resolves to undefined if the user cancels the picker. A file larger than `maxBytes` is not read. */
export async function pickAndParseFile<Value, ErrorCode extends string>(
    files: Files,
    maxBytes: number,
    parseBytes: (bytes: Uint8Array) => ParseResult<Value, ErrorCode>
): Promise<ParseResult<Value, ErrorCode | FileErrorCode> | undefined> {
    try {
        const file = await files.pick();
        if (!file) return undefined;
        return file.size > maxBytes ? { error: 'tooLarge' } : parseBytes(await file.bytes());
    } catch {
        return { error: 'readFailed' };
    }
}

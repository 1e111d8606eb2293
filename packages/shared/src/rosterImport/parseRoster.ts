import { decodeUtf8, type ParseResult } from '../parsing';
import { parseDelimitedText } from './delimitedText';
import { parseFreeformText } from './freeformText';
import { MAX_IMPORT_BYTES, MAX_ROW_COUNT } from './limits';
import { hasNameColumn, type RosterTable } from './rosterTable';

export type RosterErrorCode = 'tooLarge' | 'tooManyRows' | 'invalidEncoding' | 'empty' | 'unmatchedQuote' | 'noNameColumn';

type RosterResult = ParseResult<RosterTable, RosterErrorCode>;

/** NUL occurs in UTF-16 and binary files, and U+FFFD in text that was decoded with the wrong encoding. */
const ENCODING_ARTIFACT = /[\0\ufffd]/;
const EMPTY_ROW = /^[\s,;|]*$/;
const EXCEL_DELIMITER_DIRECTIVE = /^\s*"?sep=/i;

function validateTable(table: RosterTable | undefined): RosterResult {
    if (!table || !hasNameColumn(table.columnMap)) return { error: 'noNameColumn' };
    if (table.rows.length > MAX_ROW_COUNT) return { error: 'tooManyRows' };
    if (table.rows.length === 0) return { error: 'empty' };
    return { value: table };
}

export function parseRosterText(text: string): RosterResult {
    if (text.length > MAX_IMPORT_BYTES) return { error: 'tooLarge' };
    if (ENCODING_ARTIFACT.test(text)) return { error: 'invalidEncoding' };

    const lines = text.split(/\r\n?|\n/).filter((line) => !EMPTY_ROW.test(line) && !EXCEL_DELIMITER_DIRECTIVE.test(line));
    if (lines.length === 0) return { error: 'empty' };

    const content = lines.join('\n');
    const delimited = parseDelimitedText(content);
    if (delimited?.hasUnmatchedQuote) return { error: 'unmatchedQuote' };
    return validateTable(delimited?.table ?? parseFreeformText(content));
}

export function parseRosterFile(bytes: Uint8Array): RosterResult {
    if (bytes.length > MAX_IMPORT_BYTES) return { error: 'tooLarge' };
    const text = decodeUtf8(bytes);
    return text === undefined ? { error: 'invalidEncoding' } : parseRosterText(text);
}

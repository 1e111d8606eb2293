/** The part of an error that is safe to log: a database error's other fields quote the row, and so players' names. */
export function describeError(error: unknown): { error: string; code?: unknown } {
    if (!(error instanceof Error)) return { error: 'Unknown error' };
    return { error: error.message || error.name, code: 'code' in error ? error.code : undefined };
}

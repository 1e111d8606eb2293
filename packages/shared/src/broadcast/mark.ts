const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** An event read back from storage has its keys in another order, and must keep its mark. */
function inKeyOrder(_key: string, value: unknown): unknown {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
    return Object.fromEntries(Object.entries(value).sort(([one], [other]) => (one < other ? -1 : 1)));
}

/** A fingerprint (FNV-1a) by which the phone tells whether the server holds what it does. It guards against accident only. */
export function markOf(value: object): string {
    const text = JSON.stringify(value, inKeyOrder);
    let hash = FNV_OFFSET;
    for (let index = 0; index < text.length; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
    return (hash >>> 0).toString(36);
}

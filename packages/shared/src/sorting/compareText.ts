// `localeCompare` constructs a collator on every call, which is slow in Hermes.
const nameCollator = new Intl.Collator(undefined, { numeric: true });

/** Alphabetical order, with digits compared by value: "Play 2" precedes "Play 10". */
export const compareNames = (first: string, second: string): number => nameCollator.compare(first, second);

/** Code-unit order, for ids and ISO 8601 timestamps. */
export const compareCodeUnits = (first: string, second: string): number => Number(first > second) - Number(first < second);

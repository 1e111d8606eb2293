/** Separate facts on one line, less those that do not apply. */
export const dotted = (...facts: (string | false | undefined)[]): string => facts.filter(Boolean).join(' · ');

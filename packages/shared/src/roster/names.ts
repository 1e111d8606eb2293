interface Named {
    id: string;
    name: string;
    number?: number;
}

const CJK = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const SUFFIX = /^(jr|sr|ii|iii|iv|\S)\.?$/i;

const wordsOf = (name: string): string[] => name.trim().split(/\s+/);
const firstLetter = (word = ''): string => Array.from(word)[0] ?? '';

export const isCjkName = (name: string): boolean => CJK.test(name);

/** All but the given name, so "de la Cruz" and "Ortiz Vega" stay whole. CJK names and "Eli B." are never split. */
export function surnameOf(name: string): string {
    const rest = wordsOf(name).slice(1);
    if (isCjkName(name) || rest.every((word) => SUFFIX.test(word))) return name.trim();
    return rest.slice(rest.findIndex((word) => !SUFFIX.test(word))).join(' ');
}

export function initialsOf(name: string): string {
    const [first, ...rest] = wordsOf(name);
    return isCjkName(name) ? firstLetter(first) : (firstLetter(first) + firstLetter(rest.at(-1))).toUpperCase();
}

const LABELS_SHORTEST_FIRST: ((player: Named) => string)[] = [
    ({ name }) => surnameOf(name),
    ({ name }) => (surnameOf(name) === name ? name : `${firstLetter(name)}. ${surnameOf(name)}`),
    ({ name }) => name,
];

/** The shortest label, by player id, that tells each player from the others: "Kim", "J. Kim", "Jun Kim", "Jun Kim 4". */
export function shortNames(players: readonly Named[]): Record<string, string> {
    const labelOf = (player: Named): string => {
        const label = LABELS_SHORTEST_FIRST.find((of) => players.every((other) => other === player || of(other) !== of(player)));
        return label ? label(player) : `${player.name} ${player.number ?? ''}`.trim();
    };
    return Object.fromEntries(players.map((player) => [player.id, labelOf(player)]));
}

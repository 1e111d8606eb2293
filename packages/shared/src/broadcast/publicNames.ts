import { isCjkName } from '../roster';
import { MAX_NAME_LENGTH } from '../schema';

export const NAME_STYLES = ['short', 'full', 'numbers'] as const;

export type NameStyle = (typeof NAME_STYLES)[number];

const MASK = '○';
const SURNAME_FIRST = /^([^,]+),\s*(?!\s|(?:jr|sr|ii|iii|iv)\.?$)(.+)$/i;

function masked(name: string): string {
    const letters = Array.from(name.replace(/\s/g, ''));
    const isShown = (index: number): boolean => index === 0 || (index > 1 && index === letters.length - 1);
    return letters.map((letter, index) => (isShown(index) ? letter : MASK)).join('');
}

function firstNameAndInitial(name: string): string {
    const [first = '', ...rest] = name.replace(SURNAME_FIRST, '$2 $1').split(/\s+/);
    const initials = rest.flatMap((word) => Array.from(word).slice(0, 1));
    // Passes over the "de la" of "de la Cruz", and a nickname in quotes.
    const initial = initials.find((letter) => letter !== letter.toLowerCase()) ?? initials[0]?.toUpperCase();
    const shortened = initial ? `${first} ${initial}.` : first;
    return shortened.length > MAX_NAME_LENGTH ? first : shortened;
}

/** A player's name as spectators see it: "Mateo O." or "김○준", in full, or not at all. */
export function publicName(name: string, style: NameStyle): string | undefined {
    if (style !== 'short') return style === 'full' ? name : undefined;
    const composed = name.normalize().trim();
    // NFKC maps half-width katakana into the range that isCjkName checks.
    return isCjkName(composed.normalize('NFKC')) ? masked(composed) : firstNameAndInitial(composed);
}

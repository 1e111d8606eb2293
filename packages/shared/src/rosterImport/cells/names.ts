import { isCjkName } from '../../roster';

const HANGUL = /[\uac00-\ud7af]/;

export const isNameSuffix = (text: string): boolean => /^(?:[JS]r\.?|III?|IV)$/i.test(text);

/** True if `text` has letters, and none of the digits or symbols of a title, date or e-mail address. */
export function isNameLike(text: string): boolean {
    return /\p{L}/u.test(text) && !/[\d@:#=!?/]/.test(text.normalize('NFKC'));
}

/** True if `name` is a full name, as when a table has both a "Name" and a "Last name" column. */
function includesLastName(name: string, lastName: string): boolean {
    if (name === lastName) return false;
    return isCjkName(lastName) ? name.length > 2 && name.startsWith(lastName) : name.endsWith(` ${lastName}`);
}

/** Converts "Ortiz, Mateo" to "Mateo Ortiz", the order that labels and shortened public names require. */
export function normalizeNameOrder(name: string): string {
    const [lastName = '', firstName, ...suffixes] = name.split(/, ?/);
    if (!firstName || isNameSuffix(firstName) || !suffixes.every(isNameSuffix)) return name;
    return [joinNameCells(firstName, lastName), ...suffixes].join(', ');
}

export function joinNameCells(name: string, lastName: string): string {
    if (!name) return lastName;
    if (!lastName || includesLastName(name, lastName)) return name;
    if (HANGUL.test(lastName)) return lastName + name;
    return isCjkName(lastName) ? `${lastName} ${name}` : `${name} ${lastName}`;
}

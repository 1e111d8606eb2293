import { isCjkName, RATING_KEYS, type Player, type Ratings } from '../roster';
import { MAX_NAME_LENGTH } from '../schema';
import { readHand, readNumber, readPositions, splitHands } from './cells';
import type { Columns } from './headings';
import type { RosterSheet } from './readSheet';
import { looksLikeName, wordKey, wordKeys } from './words';

/** Only what the row says: a missing field leaves a player's own value alone. */
export type ListedFields = Pick<Player, 'name' | 'positions'> &
    Partial<Ratings & Pick<Player, 'number' | 'bats' | 'throws' | 'barredPositions'>>;

export interface ListedPlayer {
    /** The index of its row in the sheet. */
    row: number;
    fields: ListedFields;
    numberAsWritten: string;
    /** Positions and hands that were not understood. */
    unknown: string[];
}

export type SkipReason = 'heading' | 'staff' | 'totals' | 'noName' | 'longName' | 'repeated';

export interface RosterListing {
    players: ListedPlayer[];
    skipped: { text: string; reason: SkipReason }[];
}

type CellOf = (field: keyof Columns) => string;

const PLAYER_ROLES = wordKeys('p,player,athlete,participant,j,jugador,jugadora,선수,選手,球員');
const CAPTAIN = /captain|capit[aá]n|주장|主将|キャプテン|隊長|player|jugador/i;
const STAFF =
    /\b(?:coach(?:es)?|manager|staff|parent|guardian|volunteer|scorekeeper|entrenadora?|delegad[oa])\b|감독|코치|학부모|監督|コーチ|保護者|教練|領隊|家長/i;
const TOTALS = wordKeys(
    'total,totals,team total,team totals,grand total,subtotal,sum,average,glossary,totales,합계,총계,合計,総計,總計'
);

function fullName(given: string, family: string): string {
    const isWhole =
        given !== family && (isCjkName(family) ? given.length > 2 && given.startsWith(family) : given.endsWith(` ${family}`));
    if (!given || !family || isWhole) return given || family;
    if (!isCjkName(family)) return `${given} ${family}`;
    return /[\uac00-\ud7af]/.test(family) ? family + given : `${family} ${given}`;
}

function listedPlayer(row: number, cell: CellOf, columns: Columns): ListedPlayer {
    const { positions, unknown } = readPositions(`${cell('positions')},${cell('morePositions')}`);
    const hands = columns.bats === columns.throws ? splitHands(cell('bats')) : [cell('bats'), cell('throws')];
    const [bats, throws] = hands.map(readHand);
    const barred = readPositions(cell('barred')).positions.filter((position) => position !== 'DH');
    const optional = {
        number: readNumber(cell('number')),
        bats,
        throws: throws === 'S' ? undefined : throws,
        barredPositions: barred.length > 0 ? barred : undefined,
        ...Object.fromEntries(RATING_KEYS.map((key) => [key, readNumber(cell(key))])),
    };
    const stated = Object.fromEntries(Object.entries(optional).filter(([, value]) => value !== undefined));
    return {
        row,
        fields: { name: fullName(cell('name'), cell('lastName')), positions, ...stated },
        numberAsWritten: cell('number'),
        unknown: [...unknown, ...hands.filter((hand) => /\p{L}/u.test(hand) && !readHand(hand))],
    };
}

/** The players in a sheet's rows, and why each other row is none. */
export function listPlayers({ headings, titles, rows, columns }: RosterSheet): RosterListing {
    const textOf = (cells: string[]): string =>
        cells
            .filter(Boolean)
            .join(' · ')
            .slice(0, 2 * MAX_NAME_LENGTH);
    const listing: RosterListing = { players: [], skipped: titles.map((cells) => ({ text: textOf(cells), reason: 'heading' })) };
    const isPlayerRole = (role = ''): boolean => PLAYER_ROLES.includes(wordKey(role)) || CAPTAIN.test(role);
    const marksPlayers = rows.some((cells) => isPlayerRole(cells[columns.role ?? -1]));

    function reasonToSkip(cells: string[], cell: CellOf, { name, number, positions }: ListedFields): SkipReason | undefined {
        const role = cell('role');
        if (wordKey(cells.join()) === wordKey(headings.join())) return 'heading';
        if ([name, cells.find(Boolean) ?? ''].some((text) => TOTALS.includes(wordKey(text)))) return 'totals';
        if (!name || (number === undefined && !looksLikeName(name))) return 'noName';
        if (name.length > MAX_NAME_LENGTH) return 'longName';
        const titled = STAFF.test(`${role} ${positions.length === 0 ? cell('positions') : ''} ${number === undefined ? name : ''}`);
        if (!isPlayerRole(role) && (titled || (marksPlayers && role))) return 'staff';
        const isRepeat = listing.players.some(
            ({ fields }) => fields.number === number && fields.name.toLowerCase() === name.toLowerCase()
        );
        return isRepeat ? 'repeated' : undefined;
    }

    rows.forEach((cells, row) => {
        const cell: CellOf = (field) => cells[columns[field] ?? -1] ?? '';
        const player = listedPlayer(row, cell, columns);
        const reason = reasonToSkip(cells, cell, player.fields);
        if (reason) listing.skipped.push({ text: reason === 'staff' ? player.fields.name : textOf(cells), reason });
        else listing.players.push(player);
    });
    return listing;
}

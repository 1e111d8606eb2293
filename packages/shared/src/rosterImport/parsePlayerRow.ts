import { RATING_KEYS, type Player, type Ratings } from '../roster';
import { parseHand, splitHands } from './cells/hands';
import { isNameLike, joinNameCells, normalizeNameOrder } from './cells/names';
import { splitNumberFromName } from './cells/nameWithNumber';
import { parseNumberCell } from './cells/numbers';
import { parsePositions } from './cells/positions';
import { getCell, type ColumnMap } from './rosterTable';

/** A field that the row does not specify is absent, so that it cannot overwrite an existing player's value. */
export type PlayerFields = Pick<Player, 'name' | 'positions'> &
    Partial<Ratings & Pick<Player, 'number' | 'bats' | 'throws' | 'barredPositions'>>;

export interface PlayerRow {
    /** The index in `RosterTable.rows`. */
    rowIndex: number;
    fields: PlayerFields;
    rawNumber: string;
    /** The positions and hands that failed to parse. */
    unrecognizedTokens: string[];
}

function getHandCells(row: string[], columnMap: ColumnMap): { bats: string; throws: string } {
    const bats = getCell(row, columnMap.bats);
    return columnMap.bats === columnMap.throws ? splitHands(bats) : { bats, throws: getCell(row, columnMap.throws) };
}

/** If the number cell is empty, the name cell can include the number. */
function getNameAndNumber(row: string[], columnMap: ColumnMap): { name: string; rawNumber: string } {
    const name = joinNameCells(getCell(row, columnMap.name), getCell(row, columnMap.lastName));
    const rawNumber = getCell(row, columnMap.number);
    const { number = '', remainder } = splitNumberFromName(name);
    return rawNumber === '' && isNameLike(remainder) ? { name: remainder, rawNumber: number } : { name, rawNumber };
}

export function parsePlayerRow(row: string[], rowIndex: number, columnMap: ColumnMap): PlayerRow {
    const getField = (field: keyof ColumnMap): string => getCell(row, columnMap[field]);
    const { positions, unrecognizedTokens } = parsePositions(`${getField('positions')},${getField('secondaryPositions')}`);
    const { name, rawNumber } = getNameAndNumber(row, columnMap);
    const isAppExport = columnMap.con !== undefined;
    const fields: PlayerFields = { name: isAppExport ? name : normalizeNameOrder(name), positions };

    const number = parseNumberCell(rawNumber);
    if (number !== undefined) fields.number = number;
    for (const ratingKey of RATING_KEYS) {
        const rating = parseNumberCell(getField(ratingKey));
        if (rating !== undefined) fields[ratingKey] = rating;
    }

    const handCells = getHandCells(row, columnMap);
    const bats = parseHand(handCells.bats);
    const throws = parseHand(handCells.throws);
    if (bats) fields.bats = bats;
    if (throws && throws !== 'S') fields.throws = throws;
    const unrecognizedHands = Object.values(handCells).filter((cell) => /\p{L}/u.test(cell) && !parseHand(cell));

    const barredPositions = parsePositions(getField('barredPositions')).positions.filter((position) => position !== 'DH');
    if (barredPositions.length > 0) fields.barredPositions = barredPositions;

    return { rowIndex, fields, rawNumber, unrecognizedTokens: [...unrecognizedTokens, ...unrecognizedHands] };
}

import { isCjkName } from '../../roster';
import { parseHand } from '../cells/hands';
import { isNameLike } from '../cells/names';
import { parseNumberCell } from '../cells/numbers';
import { isPositionList } from '../cells/positions';
import { countColumns, getColumnValues, type ColumnMap } from '../rosterTable';

const TIME_OF_DAY = /\d:\d\d/;

/** Returns the indexes of the columns in which more than half of the non-empty cells satisfy `predicate`. */
export function findColumns(rows: string[][], predicate: (cell: string) => boolean): number[] {
    const columnIndexes = Array.from({ length: countColumns(rows) }, (_, index) => index);
    return columnIndexes.filter((columnIndex) => {
        const values = getColumnValues(rows, columnIndex);
        return values.filter(predicate).length > values.length / 2;
    });
}

/** For a table with no recognized headers. Returns an empty map if `rows` is a schedule, or has no numbers and no positions. */
export function mapColumnsByContent(rows: string[][]): ColumnMap {
    const [number] = findColumns(rows, (cell) => parseNumberCell(cell) !== undefined);
    const [positions, secondaryPositions] = findColumns(rows, isPositionList);
    const [bats, throws] = findColumns(rows, (cell) => parseHand(cell) !== undefined);
    const isSchedule = findColumns(rows, (cell) => TIME_OF_DAY.test(cell)).length > 0;
    if (isSchedule || (number === undefined && positions === undefined)) return {};

    const mappedIndexes = [positions, secondaryPositions, bats, throws];
    const [name, secondName] = findColumns(rows, isNameLike).filter((columnIndex) => !mappedIndexes.includes(columnIndex));
    if (name === undefined) return {};

    // The column after full names holds the names of parents or teams.
    const hasFullNames = findColumns(rows, (cell) => cell.includes(' ') || isCjkName(cell)).includes(name);
    const lastName = !hasFullNames && secondName === name + 1 ? secondName : undefined;
    return { number, name, lastName, positions, secondaryPositions, bats, throws };
}

import { isCjkName } from '../roster';
import { isPositionList, readHand, readNumber } from './cells';
import type { Columns } from './headings';
import { looksLikeName } from './words';

/** The columns in which most rows pass the test. */
export function columnsWhere(rows: string[][], test: (cell: string) => unknown): number[] {
    const width = Math.max(0, ...rows.map((row) => row.length));
    return Array.from({ length: width }, (_, index) => index).filter((index) => {
        const cells = rows.flatMap((row) => row[index] || []);
        return cells.filter(test).length > cells.length / 2;
    });
}

/** For a table whose headings are missing or say nothing: tells the columns by what they hold. */
export function columnsByContent(rows: string[][]): Columns {
    const [number] = columnsWhere(rows, (cell) => readNumber(cell) !== undefined);
    const [positions, morePositions] = columnsWhere(rows, isPositionList);
    const [bats, throws] = columnsWhere(rows, readHand);
    const isTimetable = columnsWhere(rows, (cell) => /\d:\d\d/.test(cell)).length > 0;
    if (isTimetable || (number ?? positions) === undefined) return {};

    const [name, next] = columnsWhere(rows, looksLikeName).filter(
        (index) => ![positions, morePositions, bats, throws].includes(index)
    );
    if (name === undefined) return {};
    // After a whole name comes a parent's or a team's, not a surname.
    const isWhole = columnsWhere(rows, (cell) => cell.includes(' ') || isCjkName(cell)).includes(name);
    return { number, name, lastName: !isWhole && next === name + 1 ? next : undefined, positions, morePositions, bats, throws };
}

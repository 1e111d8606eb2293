import { bestFirst, sortRows, type SortDirection, type StatColumn } from '@rosinbook/shared/stats';
import { compareNames } from '@rosinbook/shared/sorting';
import { useMemo, useState } from 'react';
import type { StatRow } from './StatTableRow';

export const NAME_COLUMN_KEY = 'name';

export interface TableSort<Line> {
    columnKey: string;
    direction: SortDirection;
    rows: StatRow<Line>[];
    /** Sorts by `columnKey`, or reverses the direction if the table is already sorted by it. */
    toggleColumn: (columnKey: string) => void;
}

function sortRowsByName<Line>(rows: readonly StatRow<Line>[], direction: SortDirection): StatRow<Line>[] {
    const ascendingRows = [...rows].sort((first, second) => compareNames(first.name, second.name));
    return direction === 'ascending' ? ascendingRows : ascendingRows.reverse();
}

/** Initially sorts by the first of `columns`, best value first. */
export function useTableSort<Line>(columns: readonly StatColumn<Line>[], rows: readonly StatRow<Line>[]): TableSort<Line> {
    const [{ columnKey, isReversed }, setOrder] = useState({ columnKey: columns[0]?.key ?? NAME_COLUMN_KEY, isReversed: false });

    return useMemo(() => {
        const column = columns.find(({ key }) => key === columnKey);
        const defaultDirection = column ? bestFirst(column) : 'ascending';
        const reversedDirection = defaultDirection === 'ascending' ? 'descending' : 'ascending';
        const direction = isReversed ? reversedDirection : defaultDirection;
        return {
            columnKey,
            direction,
            rows: column ? sortRows(rows, column, direction) : sortRowsByName(rows, direction),
            toggleColumn: (key) => setOrder({ columnKey: key, isReversed: key === columnKey && !isReversed }),
        };
    }, [columns, rows, columnKey, isReversed]);
}

import type { Player } from '@rosinbook/shared/roster';
import {
    buildImportedPlayers,
    extractPlayers,
    planImport,
    shouldSaveRow,
    type ColumnMap,
    type RosterTable,
    type RowEdit,
} from '@rosinbook/shared/rosterImport';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useActiveTeam, useTeamSelector } from '../../hooks/useActiveTeam';
import { haptics } from '../../services/haptics';
import { newId } from '../../services/ids';
import { selectAllPlayers } from '../../state/players/selectors';
import { Button, Card, Columns, Footer, ListRow, Notice, ScrollBody } from '../common';
import { ColumnMapCard } from './ColumnMapCard';
import { PreviewRow } from './PreviewRow';

/** Enough rows to fill a tablet. The others render after the first paint. */
const INITIAL_ROW_COUNT = 20;

interface Props {
    initialTable: RosterTable;
    onCancel: () => void;
    onImport: (players: Player[]) => void;
}

export function ImportPreview({ initialTable, onCancel, onImport }: Props): ReactElement {
    const { t } = useTranslation();
    const teamId = useActiveTeam().id;
    const teamPlayers = useTeamSelector(selectAllPlayers);
    const scrollViewRef = useRef<ScrollView>(null);
    const [table, setTable] = useState(initialTable);
    const [edits, setEdits] = useState<Record<number, RowEdit>>({});
    const { playerRows, skippedRows } = useMemo(() => extractPlayers(table), [table]);
    const plannedRows = planImport(playerRows, teamPlayers, edits);
    const renderedRowCount = useDeferredValue(plannedRows.length, INITIAL_ROW_COUNT);
    const errorCount = plannedRows.filter((row) => row.numberError).length;
    const importCount = plannedRows.filter(shouldSaveRow).length;

    const editRow = (rowIndex: number, edit: RowEdit): void => {
        setEdits((previous) => ({ ...previous, [rowIndex]: { ...previous[rowIndex], ...edit } }));
    };
    const changeColumnMap = (columnMap: ColumnMap): void => {
        if (columnMap.number !== table.columnMap.number) setEdits({});
        setTable({ ...table, columnMap });
    };
    const confirmImport = (): void => {
        if (errorCount === 0) {
            onImport(buildImportedPlayers(plannedRows, teamId, newId));
        } else {
            haptics.warn();
            scrollViewRef.current?.scrollTo({ y: 0 });
        }
    };

    const playersColumn = (
        <Card title={t('data.import.players', { count: plannedRows.length })} rows>
            {plannedRows.slice(0, renderedRowCount).map((row) => (
                // The number input is uncontrolled, so it must remount when the number column changes.
                <PreviewRow
                    key={`${table.columnMap.number} ${row.rowIndex}`}
                    row={row}
                    onEdit={(edit) => editRow(row.rowIndex, edit)}
                />
            ))}
        </Card>
    );
    const detailsColumn = (
        <>
            <ColumnMapCard table={table} onChange={changeColumnMap} />
            {skippedRows.length > 0 && (
                <Card title={t('data.import.skipped', { count: skippedRows.length })} rows>
                    {skippedRows.map(({ text, reason }, index) => (
                        <ListRow key={index} title={text} detail={t(`data.import.skipReason.${reason}`)} />
                    ))}
                </Card>
            )}
        </>
    );

    return (
        <>
            <ScrollBody ref={scrollViewRef}>
                {errorCount > 0 && <Notice tone="out" message={t('data.import.fixNumbers', { count: errorCount })} />}
                {importCount === 0 && <Notice message={t('data.import.nothingNew')} />}
                <Columns left={playersColumn} right={detailsColumn} />
            </ScrollBody>
            <Footer>
                <Button kind="secondary" compact label={t('data.import.startOver')} onPress={onCancel} />
                <Button
                    compact
                    label={t('data.import.confirm', { count: importCount })}
                    disabled={importCount === 0}
                    onPress={confirmImport}
                />
            </Footer>
        </>
    );
}

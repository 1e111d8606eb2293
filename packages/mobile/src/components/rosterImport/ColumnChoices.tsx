import { SHEET_FIELDS, type RosterSheet, type SheetField } from '@rosinbook/shared/rosterImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, RadioRow, Sheet } from '../common';

const MAX_LABEL_LENGTH = 28;
const SAMPLE_CELLS = 3;

/** The guessed column for each field. A tap picks another. */
export function ColumnChoices({ sheet, onChange }: { sheet: RosterSheet; onChange: (sheet: RosterSheet) => void }): ReactElement {
    const { t } = useTranslation();
    const [field, setField] = useState<SheetField>();
    const { headings, rows, columns } = sheet;
    const width = Math.max(headings.length, ...rows.map((row) => row.length));
    const titleOf = (column: number): string =>
        headings[column]?.slice(0, MAX_LABEL_LENGTH) || t('data.import.column', { number: column + 1 });
    const samplesOf = (column: number): string =>
        rows
            .flatMap((row) => row[column]?.slice(0, MAX_LABEL_LENGTH) || [])
            .slice(0, SAMPLE_CELLS)
            .join(' · ');

    const choose = (chosen: SheetField, column: number | undefined): void => {
        setField(undefined);
        onChange({ ...sheet, columns: { ...columns, [chosen]: column } });
    };

    return (
        <Card title={t('data.import.columns')}>
            <ChipRow label={t('data.import.columns')}>
                {SHEET_FIELDS.map((name) => {
                    const [label, column] = [t(`data.import.field.${name}`), columns[name]];
                    const look =
                        column === undefined
                            ? { label, icon: 'plus' as const }
                            : { label: `${label}: ${titleOf(column)}`, icon: 'check' as const };
                    return <Chip key={name} {...look} onPress={() => setField(name)} />;
                })}
            </ChipRow>
            {field && (
                <Sheet title={t(`data.import.field.${field}`)} onClose={() => setField(undefined)}>
                    <Card rows>
                        <RadioRow
                            title={t('data.import.noColumn')}
                            selected={columns[field] === undefined}
                            onPress={() => choose(field, undefined)}
                        />
                        {Array.from({ length: width }, (_, column) => (
                            <RadioRow
                                key={column}
                                title={titleOf(column)}
                                detail={samplesOf(column)}
                                selected={columns[field] === column}
                                onPress={() => choose(field, column)}
                            />
                        ))}
                    </Card>
                </Sheet>
            )}
        </Card>
    );
}

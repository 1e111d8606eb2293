import {
    countColumns,
    getColumnValues,
    MAPPABLE_FIELDS,
    type ColumnMap,
    type MappableField,
    type RosterTable,
} from '@rosinbook/shared/rosterImport';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, RadioRow, Sheet } from '../common';

const MAX_LABEL_LENGTH = 28;
const SAMPLE_COUNT = 3;

interface Props {
    table: RosterTable;
    onChange: (columnMap: ColumnMap) => void;
}

const truncateLabel = (text = ''): string => text.slice(0, MAX_LABEL_LENGTH);

/** Shows one chip per field. A chip opens a sheet that selects the field's column. */
export function ColumnMapCard({ table: { headers, rows, columnMap }, onChange }: Props): ReactElement {
    const { t } = useTranslation();
    const [editedField, setEditedField] = useState<MappableField>();

    const getColumnTitle = (columnIndex: number): string =>
        truncateLabel(headers[columnIndex]) || t('data.import.column', { number: columnIndex + 1 });
    const formatSamples = (columnIndex: number): string =>
        getColumnValues(rows, columnIndex).slice(0, SAMPLE_COUNT).map(truncateLabel).join(' · ');
    const selectColumn = (field: MappableField, columnIndex: number | undefined): void => {
        setEditedField(undefined);
        onChange({ ...columnMap, [field]: columnIndex });
    };

    return (
        <Card title={t('data.import.columns')}>
            <ChipRow label={t('data.import.columns')}>
                {MAPPABLE_FIELDS.map((field) => {
                    const fieldLabel = t(`data.import.field.${field}`);
                    const columnIndex = columnMap[field];
                    const isMapped = columnIndex !== undefined;
                    return (
                        <Chip
                            key={field}
                            icon={isMapped ? 'check' : 'plus'}
                            label={isMapped ? `${fieldLabel}: ${getColumnTitle(columnIndex)}` : fieldLabel}
                            onPress={() => setEditedField(field)}
                        />
                    );
                })}
            </ChipRow>
            {editedField && (
                <Sheet title={t(`data.import.field.${editedField}`)} onClose={() => setEditedField(undefined)}>
                    <Card rows>
                        <RadioRow
                            title={t('data.import.noColumn')}
                            selected={columnMap[editedField] === undefined}
                            onPress={() => selectColumn(editedField, undefined)}
                        />
                        {Array.from({ length: countColumns([headers, ...rows]) }, (_, columnIndex) => (
                            <RadioRow
                                key={columnIndex}
                                title={getColumnTitle(columnIndex)}
                                detail={formatSamples(columnIndex)}
                                selected={columnMap[editedField] === columnIndex}
                                onPress={() => selectColumn(editedField, columnIndex)}
                            />
                        ))}
                    </Card>
                </Sheet>
            )}
        </Card>
    );
}

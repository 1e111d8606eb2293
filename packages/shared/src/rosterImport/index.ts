export * from './extractPlayers';
export { MAX_IMPORT_BYTES } from './limits';
export * from './parseRoster';
export * from './planImport';
export {
    countColumns,
    getColumnValues,
    MAPPABLE_FIELDS,
    type ColumnMap,
    type MappableField,
    type RosterTable,
} from './rosterTable';

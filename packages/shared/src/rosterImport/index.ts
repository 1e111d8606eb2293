export { SHEET_FIELDS, type SheetField } from './headings';
export * from './planImport';
export * from './readPlayers';
export * from './readSheet';

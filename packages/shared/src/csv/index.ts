export * from './rosterCsv';
export * from './statsCsv';

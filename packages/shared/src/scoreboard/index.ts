export * from './shortTeamNames';

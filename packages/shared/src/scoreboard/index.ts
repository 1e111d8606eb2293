export * from './badgeTones';
export * from './opponentUniform';
export * from './shortTeamNames';

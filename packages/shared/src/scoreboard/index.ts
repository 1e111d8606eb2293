export * from './badgeTones';
export * from './formatPlayerCounts';
export * from './opponentUniform';
export * from './shortTeamNames';

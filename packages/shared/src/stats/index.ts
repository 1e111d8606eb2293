export * from './columns';
export * from './gameLog';
export * from './inningsPlayed';
export * from './leaders';
export * from './rates';
export * from './season';
export * from './teamRecord';
export * from './trends';

export * from './columns';
export * from './inningsPlayed';
export * from './rates';
export * from './season';

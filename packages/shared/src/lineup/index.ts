export * from './formations';
export * from './lineupSchema';

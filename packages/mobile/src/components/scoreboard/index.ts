export * from './LineScoreTable';

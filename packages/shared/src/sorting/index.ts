export * from './compareText';

export * from './formats';
export * from './records';
export * from './settings';

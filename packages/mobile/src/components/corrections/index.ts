export * from './CatchUpSheet';
export * from './PlayList';
export * from './PlayLog';

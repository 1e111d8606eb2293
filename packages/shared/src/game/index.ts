export * from './gameSchema';

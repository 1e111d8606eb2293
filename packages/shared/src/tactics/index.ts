export * from './tacticSchema';

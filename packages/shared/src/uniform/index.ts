export * from './tokenColors';
export * from './uniform';
export * from './uniformSchema';

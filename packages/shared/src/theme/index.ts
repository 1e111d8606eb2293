export * from './colors';
export * from './contrast';
export * from './metrics';

export * from './colors';
export * from './contrast';
export * from './logo';
export * from './metrics';

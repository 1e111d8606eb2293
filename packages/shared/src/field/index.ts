export * from './ballpark';
export * from './fielders';
export * from './geometry';

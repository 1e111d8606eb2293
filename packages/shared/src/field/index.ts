export * from './ballpark';
export * from './coverage';
export * from './fielders';
export * from './geometry';

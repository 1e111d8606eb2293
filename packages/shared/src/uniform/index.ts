export * from './lettering';
export * from './presets';
export * from './tokenColors';
export * from './uniform';
export * from './uniformSchema';

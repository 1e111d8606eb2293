export * from './names';
export * from './player';
export * from './positions';
export * from './ratings';
